export interface DemoLogin {
  /** The person's user id, which is also their member id. */
  id: string;
  name: string;
  email: string;
  role: "Admin" | "Field crew" | "Support staff";
}

export const DEMO_LOGINS = [
  { id: "dana", name: "Dana Whitfield", email: "dana@demo.test", role: "Admin" },
  { id: "marco", name: "Marco Alvarez", email: "marco@demo.test", role: "Field crew" },
  { id: "priya", name: "Priya Nair", email: "priya@demo.test", role: "Field crew" },
  { id: "support", name: "Sam Okafor", email: "support@demo.test", role: "Support staff" },
] as const satisfies readonly DemoLogin[];
