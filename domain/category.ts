import { z } from "zod";

export const categorySchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  nameLower: z.string(),
});
export type Category = z.infer<typeof categorySchema>;

export const STARTER_CATEGORIES = [
  "Drills",
  "Saws",
  "Hand tools",
  "Measuring",
  "Ladders",
  "Power and air",
];
