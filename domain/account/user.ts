import { z } from "zod";

import { DEFAULT_LOCALE, localeSchema } from "@/domain/language/locale";

/** The server's word on who a signed-in person is, and which company they are in. */
export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  companyId: z.string().nullable(),
  /** Someone else took them off their last crew. False if they left it themselves. */
  wasRemoved: z.boolean().optional(),
  isSupportStaff: z.boolean(),
  /** What they last used the app in, and so what their mail is written in. */
  locale: localeSchema.default(DEFAULT_LOCALE),
  isMorningMailOff: z.boolean().optional(),
});
export type User = z.infer<typeof userSchema>;
