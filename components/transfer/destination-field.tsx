import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { HOLDER_ICONS } from "@/components/holders/holder-looks";
import { Avatar } from "@/components/ui/avatar";
import { Field, type FieldProps } from "@/components/ui/fields/field";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import { type PickerOption, PickerSheet } from "@/components/ui/sheets/picker-sheet";
import { allDestinations, holderOnRecord, quickDestinations } from "@/domain/holders/destinations";
import {
  type Holder,
  HOLDER_RULES,
  holderKey,
  holderName,
  isPerson,
  isSameHolder,
  NOBODY,
} from "@/domain/holders/holder";
import { t } from "@/domain/language/words";
import type { Tool } from "@/domain/tools/tool";
import { useDirectory, useMe } from "@/hooks/use-company-view";
import { colors } from "@/theme";

import { useRecentDestinations } from "./use-recent-destinations";

interface DestinationFieldProps extends Pick<FieldProps, "error" | "ref"> {
  tools: readonly Tool[];
  value: Holder | null;
  onChange: (to: Holder) => void;
}

export function DestinationField({
  tools,
  value,
  error,
  ref,
  onChange,
}: DestinationFieldProps): ReactElement {
  const directory = useDirectory();
  const me = useMe();
  const recent = useRecentDestinations();
  const [isSearching, setSearching] = useState(false);

  const everywhere = new Map(allDestinations(directory).map((to) => [holderKey(to), to]));
  const quick = quickDestinations({ tools, directory, myId: me.id }, recent);
  const onRecord = holderOnRecord(tools);
  const isChosen = (to: Holder): boolean => value !== null && isSameHolder(to, value);
  const searchedFor = value && value.type !== "none" && !quick.some(isChosen) ? [value] : [];

  function optionFor(to: Holder): PickerOption {
    const isMe = to.type === "member" && to.id === me.id;
    const kind = to.type === "none" ? undefined : HOLDER_RULES[to.type].label();
    const isLastUsed = recent[0] !== undefined && isSameHolder(to, recent[0]);
    const isOnRecord = onRecord !== null && isSameHolder(to, onRecord);
    const detail = isMe ? me.name : kind;
    const description = isLastUsed ? t("{{detail}} · last used", { detail }) : detail;
    return {
      value: holderKey(to),
      label: isMe ? t("Me") : holderName(to, directory),
      subtitle: isOnRecord ? t("Holder on record") : description,
      icon: HOLDER_ICONS[to.type],
      avatar: isPerson(to) && !isMe,
    };
  }

  function choose(key: string): void {
    const to = everywhere.get(key);
    if (to) onChange(to);
  }

  return (
    <Field label={t("Hand over to")} error={error} ref={ref}>
      <RowGroup>
        {[...quick, ...searchedFor].map((to) => {
          const { value: key, label, subtitle, icon, avatar } = optionFor(to);
          return (
            <ListRow
              key={key}
              title={label}
              subtitle={subtitle}
              icon={icon}
              leading={avatar ? <Avatar name={label} /> : undefined}
              checked={isChosen(to)}
              onPress={() => onChange(to)}
            />
          );
        })}
        <ListRow
          title={t("Return")}
          subtitle={t("Available to anyone")}
          icon={HOLDER_ICONS.none}
          tone="green"
          checked={isChosen(NOBODY)}
          onPress={() => onChange(NOBODY)}
        />
        <ListRow
          title={t("All crew and projects")}
          titleTone="brand"
          leading={
            <View style={styles.search}>
              <Icon name="search" size={24} color={colors.brand} />
            </View>
          }
          chevron={false}
          onPress={() => setSearching(true)}
        />
      </RowGroup>
      <PickerSheet
        visible={isSearching}
        title={t("Hand over to")}
        searchPlaceholder={t("Search crew and projects")}
        emptyText={t("There is no other crew member or project yet.")}
        options={[...everywhere.values()].map(optionFor)}
        value={value && holderKey(value)}
        onSelect={choose}
        onClose={() => setSearching(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  search: { width: 42, alignItems: "center" },
});
