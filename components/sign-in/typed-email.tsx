import { createContext, type ReactElement, type ReactNode, use, useState } from "react";

type TypedEmail = [email: string, setEmail: (email: string) => void];

const TypedEmailContext = createContext<TypedEmail | null>(null);

/** Holds the address being typed. It sits above the screens, which a change of language remounts. */
export function TypedEmailProvider({ children }: { children: ReactNode }): ReactElement {
  const typedEmail = useState("");
  return <TypedEmailContext value={typedEmail}>{children}</TypedEmailContext>;
}

export function useTypedEmail(): TypedEmail {
  const typedEmail = use(TypedEmailContext);
  if (!typedEmail) throw new Error("useTypedEmail needs <App> above it.");
  return typedEmail;
}
