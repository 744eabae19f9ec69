import { SIGN_IN_CODE_LENGTH } from "./limits";

const WHOLE_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** The digits of a code that is being typed, or was pasted with spaces or words around it. */
export function signInCodeIn(text: string): string {
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}
