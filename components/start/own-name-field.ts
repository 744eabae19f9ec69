/** The same field whether someone starts a company or joins one. */
export const OWN_NAME_FIELD = {
  name: "memberName",
  label: "Your name",
  hint: "Your crew sees this on every hand-over.",
  autoCapitalize: "words",
  autoComplete: "name",
  enterKeyHint: "done",
} as const;
