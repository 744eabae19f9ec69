import { SIGN_IN_CODE_LENGTH } from "@/domain/limits";

const WHOLE_CODE = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** The digits of a code that is being typed, or was pasted with spaces or words around it. */
function codeIn(text: string): string {
  return WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH);
}

/**
 * The code once its field holds this text. Typing and pasting add to the end of what is there, so a
 * whole code, or a digit past the last box, starts afresh.
 */
export function nextSignInCode(before: string, text: string): string {
  const added = text.startsWith(before) ? codeIn(text.slice(before.length)) : "";
  const overflows = before.length + added.length > SIGN_IN_CODE_LENGTH;
  return overflows ? added : codeIn(text);
}
