import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { holderIconOf } from "@/components/holders/holder-looks";
import { Avatar } from "@/components/ui/avatar";
import { Field, type FieldProps } from "@/components/ui/fields/field";
import { Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { RowGroup } from "@/components/ui/row-group";
import type { PickerOption } from "@/components/ui/sheets/picker-list";
import { holderOnRecord, quickDestinations, returnOffered } from "@/domain/holders/destinations";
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
import { useNamesakeDetails } from "@/hooks/use-namesake-details";
import { colors } from "@/theme";

import { DestinationSheet } from "./destination-sheet";
import { useRecentDestinations } from "./use-recent-destinations";

interface DestinationFieldProps extends Pick<FieldProps, "error" | "ref"> {
  purpose?: "handOver" | "correction";
  tools: readonly Tool[];
  value: Holder | null;
  onChange: (to: Holder) => void;
}

export function DestinationField({
  purpose = "handOver",
  tools,
  value,
  error,
  ref,
  onChange,
}: DestinationFieldProps): ReactElement {
  const directory = useDirectory();
  const me = useMe();
  const recent = useRecentDestinations();
  const namesakeDetails = useNamesakeDetails();
  const [isSearching, setSearching] = useState(false);

  const isCorrection = purpose === "correction";
  const title = isCorrection ? t("Who really has it") : t("Hand over to");
  const context = { tools, directory, myId: me.id };
  const returnTo = isCorrection ? NOBODY : returnOffered(context, recent);
  const quick = quickDestinations(context, recent, returnTo);
  const onRecord = holderOnRecord(tools);
  const isChosen = (to: Holder | null): boolean => !!to && !!value && isSameHolder(to, value);
  const searchedFor = value && ![...quick, returnTo].some(isChosen) ? [value] : [];

  function optionFor(to: Holder): PickerOption {
    const isMe = to.type === "member" && to.id === me.id;
    const kind = to.type === "none" ? undefined : HOLDER_RULES[to.type].label(to.id, directory);
    const isLastUsed = recent[0] !== undefined && isSameHolder(to, recent[0]);
    const isOnRecord = onRecord !== null && isSameHolder(to, onRecord);
    const detail = isMe ? me.name : kind;
    const description = isLastUsed ? t("{{detail}} · last used", { detail }) : detail;
    const namesakeDetail = to.id && !isMe ? namesakeDetails.get(to.id) : undefined;
    return {
      value: holderKey(to),
      label: isMe ? t("Me") : holderName(to, directory),
      subtitle: [namesakeDetail, isOnRecord ? t("Holder on record") : description]
        .filter(Boolean)
        .join(" · "),
      icon: holderIconOf(to, directory),
      avatar: isPerson(to) && !isMe,
    };
  }

  return (
    <Field label={title} error={error} ref={ref}>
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
        {returnTo && (
          <ListRow
            title={isCorrection ? t("Nobody has it") : t("Return")}
            subtitle={
              returnTo.type === "none"
                ? t("Available to anyone")
                : t("To {{destination}}", { destination: holderName(returnTo, directory) })
            }
            icon={holderIconOf(returnTo, directory)}
            tone="green"
            checked={isChosen(returnTo)}
            onPress={() => onChange(returnTo)}
          />
        )}
        <ListRow
          title={t("Someone or somewhere else")}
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
      <DestinationSheet
        visible={isSearching}
        title={title}
        optionFor={optionFor}
        value={value}
        onChange={onChange}
        onClose={() => setSearching(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  search: { width: 42, alignItems: "center" },
});
