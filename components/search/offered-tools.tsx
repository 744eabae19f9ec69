import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FoundToolRow } from "@/components/scan/code-row";
import { Button } from "@/components/ui/button";
import { Section } from "@/components/ui/layout/section";
import { RowGroup } from "@/components/ui/row-group";
import { MAX_SUGGESTIONS } from "@/domain/code-lookup";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";

interface OfferedToolsProps {
  tools: readonly Tool[];
  query: string;
  onShowRetired: () => void;
}

/** Tools that a search may have meant. They stand apart, so Select all and Export leave them out. */
export function OfferedTools({ tools, query, onShowRetired }: OfferedToolsProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Section label={tools.length === 1 ? t("Is it this one?") : t("Is it one of these?")}>
      <RowGroup>
        {tools.slice(0, MAX_SUGGESTIONS).map((tool) => (
          <FoundToolRow
            key={tool.id}
            tool={tool}
            text={query}
            onPress={() => navigation.navigate("ToolDetail", { toolId: tool.id })}
          />
        ))}
      </RowGroup>
      {tools.slice(MAX_SUGGESTIONS).some(({ status }) => status === "retired") && (
        <Button
          label={t("Show all retired matches")}
          variant="tinted"
          size="medium"
          onPress={onShowRetired}
        />
      )}
    </Section>
  );
}
