import { z } from "zod";

/** Who may call: checked once, by the server, before the input is even read. */
export type Access = "anyone" | "signedIn" | "member" | "admin";

/** One thing that the app can ask of the server. Both sides are typed from this. */
export interface Operation {
  access: Access;
  input: z.ZodType;
  output: z.ZodType;
}

export type Operations = Record<string, Operation>;

export const nothing = z.object({});
