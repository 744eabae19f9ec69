import { useState, type ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { SearchBox } from "@/components/ui/fields/search-box";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { fold } from "@/domain/tool-search/fold";
import { mentions } from "@/domain/tool-search/mentions";
import { spacing, type Tone } from "@/theme";

const MOST_OPTIONS_WITHOUT_SEARCH = 6;

export interface PickerOption<Value extends string = string> {
  value: Value;
  label: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** Shows the label's initials, for a person. */
  avatar?: boolean;
}

export interface PickerListProps<Value extends string> {
  options: readonly PickerOption<Value>[];
  value?: Value | null;
  onSelect: (value: Value) => void;
  /** Offers to create what was typed, when no option has that name. */
  onCreate?: (name: string) => void;
  createLabel?: (name: string) => string;
  searchPlaceholder?: string;
  emptyText?: string;
}

function matches(option: PickerOption, typed: string): boolean {
  return mentions(`${option.label} ${option.subtitle ?? ""}`, typed);
}

export function PickerList<Value extends string>({
  options,
  value,
  onSelect,
  onCreate,
  createLabel,
  searchPlaceholder = t("Search"),
  emptyText = t("Nothing to choose from yet."),
}: PickerListProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const typed = query.trim();
  const isSearchable = Boolean(onCreate) || options.length > MOST_OPTIONS_WITHOUT_SEARCH;
  const isNewName = typed !== "" && !options.some((option) => fold(option.label) === fold(typed));
  const createRow =
    onCreate && isNewName ? (
      <ListRow
        title={createLabel?.(typed) ?? t("Create “{{typed}}”", { typed })}
        icon="add"
        titleTone="brand"
        chevron={false}
        onPress={() => onCreate(typed)}
      />
    ) : null;

  return (
    <View style={[styles.picker, isSearchable && styles.steady]}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchBox label={searchPlaceholder} value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        data={options.filter((option) => matches(option, typed))}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            subtitle={item.subtitle}
            icon={item.icon}
            tone={item.tone}
            leading={item.avatar ? <Avatar name={item.label} tone={item.tone} /> : undefined}
            checked={item.value === value}
            onPress={() => onSelect(item.value)}
          />
        )}
        ListFooterComponent={createRow}
        ListEmptyComponent={
          createRow ? null : (
            <Text tone="muted" align="center" style={styles.empty}>
              {typed === ""
                ? emptyText
                : t("Nothing matches “{{typed}}”. Try fewer letters.", { typed })}
            </Text>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, paddingBottom: spacing.md },
  // A set height keeps the search box still while the matches thin out.
  steady: { height: 480 },
  search: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  rows: { paddingHorizontal: spacing.sm },
  empty: { padding: spacing.xxl },
});
