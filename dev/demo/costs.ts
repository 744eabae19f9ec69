import type { ToolCost } from "@/domain/tools/cost";

const DEALER = "Tri-County Tool Supply";
const STORE = "Hartley Hardware";

type Row = [toolId: string, dollars: number, purchasedOn: string, supplier: string];

/** The other tools have no cost on record, as in any real company. */
const ROWS: Row[] = [
  ["hammer-drill", 329, "2024-03-12", STORE],
  ["hammer-drill-2", 449, "2025-05-02", DEALER],
  ["hammer-drill-3", 279, "2023-09-18", STORE],
  ["impact-driver", 179, "2024-06-24", STORE],
  ["impact-driver-2", 149, "2025-01-15", STORE],
  ["circular-saw", 249, "2023-04-03", STORE],
  ["circular-saw-2", 269, "2024-10-07", STORE],
  ["mitre-saw", 649, "2022-08-22", DEALER],
  ["reciprocating-saw", 229, "2024-02-19", STORE],
  ["angle-grinder", 99.5, "2025-07-11", STORE],
  ["old-grinder", 69, "2019-05-06", STORE],
  ["generator", 2599, "2022-11-14", DEALER],
  ["generator-2", 849, "2024-12-02", DEALER],
  ["compressor", 199, "2023-06-27", STORE],
  ["framing-nailer", 289, "2023-02-08", DEALER],
  ["rotary-laser", 1349, "2023-10-30", DEALER],
  ["rotary-laser-2", 2890, "2025-03-17", DEALER],
  ["jackhammer", 3199, "2021-07-19", DEALER],
  ["plate-compactor", 2475, "2022-04-11", DEALER],
  ["concrete-mixer", 399, "2024-05-20", STORE],
  ["shop-vacuum-2", 659, "2024-08-13", DEALER],
  ["work-light", 229, "2025-09-29", STORE],
  ["stolen-generator", 2349, "2024-01-29", DEALER],
  ["stolen-saw", 619, "2023-11-06", STORE],
  ["saw-blades", 9.97, "2025-11-03", STORE],
];

export const DEMO_COSTS: ReadonlyMap<string, ToolCost> = new Map(
  ROWS.map(([toolId, dollars, purchasedOn, supplier]) => [
    toolId,
    { costCents: Math.round(dollars * 100), purchasedOn, supplier },
  ]),
);
