import { z } from "zod";

import { emailField, nameField } from "@/domain/fields";
import { LANGUAGE_CODES, regionField } from "@/domain/language/locale";
import { t } from "@/domain/language/words";
import { SIGN_IN_CODE_LENGTH } from "@/domain/limits";

import { nothing, type Operations } from "./operation";

export const signInCodeField = z.string().regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), {
  error: () => t("Enter the six digits from the email."),
});

/** A secret that a device makes up, so that the server can tell its tries from anyone else's. */
const deviceKey = z.uuid();

export const signInOperations = {
  /** For measuring a phone's clock. It reads nothing, so that the round trip is short. */
  readClock: { access: "signedIn", input: nothing, output: z.object({ serverTime: z.number() }) },
  requestSignInCode: {
    access: "anyone",
    input: z.object({ email: emailField, deviceKey }),
    output: nothing,
  },
  verifySignInCode: {
    access: "anyone",
    input: z.object({ email: emailField, code: signInCodeField, deviceKey }),
    output: z.object({ token: z.string() }),
  },
  setLocale: {
    access: "signedIn",
    input: z.object({ language: z.enum(LANGUAGE_CODES), region: regionField }),
    output: nothing,
  },
  createCompany: {
    access: "signedIn",
    input: z.object({ companyName: nameField, memberName: nameField }),
    output: z.object({ companyId: z.string() }),
  },
} as const satisfies Operations;
