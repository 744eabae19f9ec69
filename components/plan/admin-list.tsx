import type { ReactElement } from "react";

import { Avatar } from "@/components/ui/avatar";
import { Section } from "@/components/ui/layout/section";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { Member } from "@/domain/company/member";
import { t } from "@/domain/language/words";

export function AdminList({ admins }: { admins: readonly Member[] }): ReactElement {
  return (
    <Section label={t("Who can change the plan")}>
      <RowGroup>
        {admins.map(({ id, name, email }) => (
          <ListRow key={id} title={name} subtitle={email} leading={<Avatar name={name} />} />
        ))}
      </RowGroup>
    </Section>
  );
}
