import { createContext, type ReactNode } from "react";

/** What an entry adds under the sign-in form. */
export const SignInExtrasContext = createContext<ReactNode>(null);
