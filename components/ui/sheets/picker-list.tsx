import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { SearchBox } from "@/components/ui/fields/search-box";
import type { IconName } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Text } from "@/components/ui/text";
import { t } from "@/domain/language/words";
import { fold } from "@/domain/tool-search/fold";
import { mentionTest } from "@/domain/tool-search/mentions";
import { spacing, type Tone } from "@/theme";

const MOST_OPTIONS_WITHOUT_SEARCH = 6;
/** Each keystroke draws these rows again, so a long list keeps few that are out of sight. */
const SCREENFULS_DRAWN = 3;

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
  /** Stays under the list, and is told what was typed. */
  footer?: (typed: string) => ReactNode;
}

function searchTextOf({ label, subtitle }: PickerOption): string {
  return fold(`${label} ${subtitle ?? ""}`);
}

export function PickerList<Value extends string>({
  options,
  value,
  onSelect,
  onCreate,
  createLabel,
  footer,
  searchPlaceholder = t("Search"),
}: PickerListProps<Value>): ReactElement {
  const [query, setQuery] = useState("");
  const typed = query.trim();
  const isSearchable = Boolean(onCreate ?? footer) || options.length > MOST_OPTIONS_WITHOUT_SEARCH;
  const searchTexts = useMemo(() => options.map(searchTextOf), [options]);
  const isMentionedIn = mentionTest(typed);
  const found = options.filter((_, index) => isMentionedIn(searchTexts[index] ?? ""));
  const isNewName = (): boolean =>
    typed !== "" && !found.some(({ label }) => fold(label) === fold(typed));
  const createRow =
    onCreate && isNewName() ? (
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
        data={found}
        windowSize={SCREENFULS_DRAWN}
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
                ? t("Nothing to choose from yet.")
                : t("Nothing matches “{{typed}}”. Try fewer letters.", { typed })}
            </Text>
          )
        }
      />
      {footer && <View style={styles.footer}>{footer(typed)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { flexShrink: 1, paddingBottom: spacing.md },
  // A set height keeps the search box still while the matches thin out.
  steady: { height: 480 },
  search: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  rows: { paddingHorizontal: spacing.sm },
  footer: { paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  empty: { padding: spacing.xxl },
});
