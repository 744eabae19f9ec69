import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/routes";
import { Checklist } from "@/components/onboarding/checklist";
import { LessonCard } from "@/components/onboarding/lesson-card";
import { LESSONS } from "@/components/onboarding/lessons";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/layout/screen";
import { Section } from "@/components/ui/layout/section";
import { SegmentedTabs } from "@/components/ui/segmented-tabs";
import { isAdmin } from "@/domain/company/permissions";
import { t } from "@/domain/language/words";
import { useMe } from "@/hooks/use-company-view";

/** Setting up is an admin's job, so for field crew the checklist comes after the lessons. */
export function GuideScreen({ navigation }: ScreenProps<"Guide">): ReactElement {
  const me = useMe();
  const [audience, setAudience] = useState(me.role);
  return (
    <Screen title={t("Guide")}>
      {isAdmin(me) && <Checklist />}
      <Section label={t("How Toolhand works")}>
        {isAdmin(me) && (
          <SegmentedTabs
            options={[
              { value: "admin", label: t("In the office") },
              { value: "field", label: t("On site") },
            ]}
            value={audience}
            onChange={setAudience}
          />
        )}
        {LESSONS[audience].map((lesson) => (
          <LessonCard key={lesson.illustration} {...lesson} />
        ))}
      </Section>
      {!isAdmin(me) && <Checklist />}
      <Button
        label={t("Ask support")}
        icon="support-agent"
        variant="tinted"
        onPress={() => navigation.navigate("Support")}
      />
    </Screen>
  );
}
