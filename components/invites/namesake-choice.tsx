import type { ReactElement } from "react";

import { Avatar } from "@/components/ui/avatar";
import { Field } from "@/components/ui/fields/field";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { describeHolding } from "@/domain/holders/holdings";
import { t } from "@/domain/language/words";
import { sideBySide } from "@/domain/to-do/kinds/row-kind";
import { useHoldings } from "@/hooks/use-holdings";
import { useNamesakeDetails } from "@/hooks/use-namesake-details";

import type { NamesakeQuestion } from "./use-namesakes";

interface NamesakeChoiceProps {
  label: string;
  question: NamesakeQuestion;
}

/** Offers to link an invite to a person with no login who has its name. */
export function NamesakeChoice({ label, question }: NamesakeChoiceProps): ReactElement {
  const { people, personId, choose } = question;
  const holdings = useHoldings("person");
  const details = useNamesakeDetails();
  const hint = personId ? t("When they join, they keep their tools and history.") : undefined;

  return (
    <Field label={label} hint={hint}>
      <RowGroup>
        {people.map(({ id, name, firm }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} />}
            title={name}
            subtitle={sideBySide(details.get(id) ?? firm, describeHolding(holdings.get(id) ?? []))}
            checked={id === personId}
            onPress={() => choose(id)}
          />
        ))}
        <ListRow
          icon="person-add"
          title={t("Someone new with the same name")}
          checked={personId === null}
          onPress={() => choose(null)}
        />
      </RowGroup>
    </Field>
  );
}
