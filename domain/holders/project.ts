import { z } from "zod";

export const projectSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  name: z.string(),
  nameLower: z.string(),
  address: z.string().nullable(),
  status: z.enum(["active", "archived"]),
  createdBy: z.string(),
});
export type Project = z.infer<typeof projectSchema>;
