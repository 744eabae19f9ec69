import { t } from "@/domain/language/words";

export function savedMessage(count: number, isRequest: boolean): string {
  if (isRequest) return t("Request saved. An admin has to confirm it.");
  return count > 1
    ? t("{{count}} transfers saved", { count, defaultValue_one: "{{count}} transfer saved" })
    : t("Transfer saved");
}
