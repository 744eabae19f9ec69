import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { Checklist } from "@/components/onboarding/checklist";
import { LessonCard } from "@/components/onboarding/lesson-card";
import { LESSONS } from "@/components/onboarding/lessons";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import type { Role } from "@/domain/company/member";
import { isAdmin } from "@/domain/company/permissions";
import { useMe } from "@/hooks/use-company-view";

const AUDIENCES: { value: Role; label: string }[] = [
  { value: "admin", label: "In the office" },
  { value: "field", label: "On site" },
];

/** Setting up is an admin's job, so for field crew the checklist comes after the lessons. */
export function GuideScreen({ navigation }: ScreenProps<"Guide">): ReactElement {
  const me = useMe();
  const [audience, setAudience] = useState(me.role);
  return (
    <Screen title="Guide">
      {isAdmin(me) && <Checklist />}
      <Section label="How Toolhand works">
        {isAdmin(me) && (
          <SegmentedTabs options={AUDIENCES} value={audience} onChange={setAudience} />
        )}
        {LESSONS[audience].map((lesson) => (
          <LessonCard key={lesson.title} {...lesson} />
        ))}
      </Section>
      {!isAdmin(me) && <Checklist />}
      <Button
        label="Ask support"
        icon="support-agent"
        variant="tinted"
        onPress={() => navigation.navigate("Support")}
      />
    </Screen>
  );
}
