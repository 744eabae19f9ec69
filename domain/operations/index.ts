import { z } from "zod";

import { idField } from "@/domain/fields";
import { DEFAULT_LOCALE, localeSchema } from "@/domain/language/locale";
import { t } from "@/domain/language/words";

import { versionedCallSchema } from "./app-version";
import { companyOperations } from "./company";
import { countOperations } from "./counts";
import { importOperations } from "./import";
import { labelOperations } from "./labels";
import { photoOperations } from "./photos";
import { planOperations } from "./plan";
import { reminderOperations } from "./reminders";
import { reportOperations } from "./reports";
import { signInOperations } from "./sign-in";
import { supportOperations } from "./support";
import { toolOperations } from "./tools";

export const operations = {
  ...signInOperations,
  ...toolOperations,
  ...photoOperations,
  ...companyOperations,
  ...countOperations,
  ...importOperations,
  ...labelOperations,
  ...planOperations,
  ...supportOperations,
  ...reminderOperations,
  ...reportOperations,
};

type All = typeof operations;
export type OperationName = keyof All;
export type AccessOf<Name extends OperationName> = All[Name]["access"];
export type InputOf<Name extends OperationName> = z.input<All[Name]["input"]>;
export type ParsedInputOf<Name extends OperationName> = z.output<All[Name]["input"]>;
export type OutputOf<Name extends OperationName> = z.output<All[Name]["output"]>;

/** One callable serves every operation, so a rarely used one never meets a cold start. */
export const API_FUNCTION = "api";

export const callSchema = versionedCallSchema.extend({
  operation: z.custom<OperationName>(
    (name) => typeof name === "string" && Object.keys(operations).includes(name),
    { error: () => t("The server can't do this yet. Try again later.") },
  ),
  companyId: idField.nullable(),
  locale: localeSchema.catch(DEFAULT_LOCALE),
  input: z.unknown(),
});
export type Call = z.infer<typeof callSchema>;
