import { type Holder, NOBODY } from "@/domain/holders/holder";
import type { ToolFacts } from "@/domain/tools/new-tool";

import { minutesAgo, type Moment, workdaysAgo } from "./calendar";
import { ADMIN_ID, CHUY, crew, type PersonId, site } from "./company";
import type { Brand } from "./pictures/paints";
import { TOOL_KINDS, type ToolKind } from "./tool-kinds";

export interface DemoTool extends ToolKind, ToolFacts {
  id: string;
  brand: Brand;
  startsWith: Holder;
  addedBy: PersonId;
  added: Moment;
}

type Row = [
  id: string,
  kind: keyof typeof TOOL_KINDS,
  brand: Brand,
  model: string | null,
  serialNumber: string | null,
  startsWith: Holder,
];

const YARD = site("main-yard");
const FIRST_INTERNAL_NUMBER = 117;

const ROWS: Row[] = [
  ["hammer-drill", "hammerDrill", "DeWalt", "DCD999", "DW-4471", YARD],
  ["hammer-drill-2", "hammerDrill", "Hilti", "SF 6H-22", "308841276", site("northgate-garage")],
  ["hammer-drill-3", "hammerDrill", "Bosch", "GSB18V-975", "225007913", crew("ray")],
  ["drill-driver", "drillDriver", "Ryobi", "PBLDD01", "CS21374N410", crew("jose")],
  ["impact-driver", "impactDriver", "Milwaukee", "2953-20", "M81AD2314", crew("marco")],
  ["impact-driver-2", "impactDriver", "DeWalt", "DCF850", "DW-7730", crew("priya")],
  ["impact-driver-3", "impactDriver", "Makita", "XDT19", "MK-20931", YARD],
  ["circular-saw", "circularSaw", "Makita", "XSH06", "MK-58204", YARD],
  ["circular-saw-2", "circularSaw", "Milwaukee", "2732-20", "J42AD1988", crew("tom")],
  ["mitre-saw", "mitreSaw", "DeWalt", "DWS780", "DW-9052", YARD],
  ["reciprocating-saw", "recipSaw", "Milwaukee", "2821-20", "L19BD2207", YARD],
  ["reciprocating-saw-2", "recipSaw", "Makita", "XRJ05", "MK-33167", crew("ray")],
  ["angle-grinder", "grinder", "DeWalt", "DWE402", "DW-1186", crew("keisha")],
  ["old-grinder", "grinder", "Bosch", "GWS8-45", "907114520", YARD],
  ["generator", "generator", "Honda", "EB5000", "EBPC-1042877", YARD],
  ["generator-2", "generator", "Generac", "GP5500", "3006418825", site("cedar-ridge")],
  ["compressor", "compressor", "Ridgid", "OF60150", "RG-660412", NOBODY],
  ["framing-nailer", "nailer", "Paslode", "F350-S", "PA-118240", YARD],
  ["framing-nailer-2", "nailer", "Metabo HPT", "NR90AE", "J520931", crew("tom")],
  ["cord-reel", "cordReel", "Southwire", null, null, site("lakeside-school")],
  ["rotary-laser", "laser", "Bosch", "GRL4000", "118330642", site("mill-street")],
  ["rotary-laser-2", "laser", "Hilti", "PR 30-HVS", "140227719", YARD],
  ["level", "level", "Stabila", "196", null, crew("marco")],
  ["level-2", "level", "Stabila", "196", null, crew("ray")],
  ["ladder", "ladder", "Werner", "6206", null, site("harbor-clinic")],
  ["ladder-2", "ladder", "Louisville", "FS1506", null, NOBODY],
  ["jackhammer", "jackhammer", "Hilti", "TE 2000", "220914583", YARD],
  ["plate-compactor", "compactor", "Wacker Neuson", "WP1550", "WN-3018846", YARD],
  ["concrete-mixer", "mixer", "Ryobi", "RMX001", "RY-774103", site("lakeside-school")],
  ["shop-vacuum", "vacuum", "Ridgid", "HD1200", "RG-219055", site("harbor-clinic")],
  ["shop-vacuum-2", "vacuum", "Makita", "VC4710", "MK-70418", NOBODY],
  ["work-light", "light", "DeWalt", "DCL077", "DW-3325", YARD],
  ["work-light-2", "light", "Milwaukee", "2366-20", "K07AD2141", crew("marco")],
  ["plate-compactor-2", "compactor", "Multiquip", "MVC82", "MQ-55820", NOBODY],
  ["deck-screws", "screws", "Spax", null, null, site("cedar-ridge")],
  ["saw-blades", "blades", "Diablo", "D0724A", null, YARD],
  ["caulk", "caulk", "DAP", null, null, site("harbor-clinic")],
  ["adhesive", "adhesive", "Sika", null, null, YARD],
  ["sledgehammer", "sledgehammer", "DeWalt", null, null, NOBODY],
  ["wheelbarrow", "wheelbarrow", "Ridgid", null, null, { type: "person", id: CHUY.id }],
  ["circular-saw-3", "circularSaw", "Bosch", "GKS18V-25", "331904512", crew("priya")],
  ["impact-driver-4", "impactDriver", "Ryobi", "PBLID02", "CS22918N077", crew("priya")],
  ["work-light-3", "light", "Makita", "DML811", "MK-41876", crew("priya")],
  ["reciprocating-saw-3", "recipSaw", "DeWalt", "DCS382", "DW-6618", crew("priya")],
  ["extension-cords", "cordReel", "Southwire", null, null, YARD],
  ["stolen-generator", "generator", "Honda", "EU3000", "EZGF-1180452", YARD],
  ["stolen-saw", "mitreSaw", "Makita", "LS1019", "MK-66093", YARD],
];

const PARTICULARS: Record<string, Partial<DemoTool>> = {
  "circular-saw": { tagCode: "QR-0012" },
  "mitre-saw": { tagCode: "QR-0013" },
  generator: { tagCode: "QR-0014" },
  "rotary-laser": { tagCode: "QR-0015" },
  "concrete-mixer": { tagCode: "TH-00001" },
  jackhammer: { tagCode: "https://tags.example/t?id=17" },
  "impact-driver": { addedBy: "marco", added: workdaysAgo(12, 6, 50) },
  "level-2": { subject: null },
  "impact-driver-3": { added: minutesAgo(170) },
  "deck-screws": {
    tagCode: "712345000125",
    stock: { amount: 18, unit: "boxes", reorderLevel: 5, comesBack: false },
  },
  "saw-blades": { stock: { amount: 12, unit: "blades", reorderLevel: 4, comesBack: false } },
  caulk: { stock: { amount: 20, unit: "tubes", reorderLevel: 12, comesBack: false } },
  "extension-cords": {
    name: "Cord, 50 ft",
    description: "12 gauge, on a reel.",
    stock: { amount: 14, unit: "cords", reorderLevel: 0, comesBack: true },
  },
  adhesive: { stock: { amount: 48, unit: "tubes", reorderLevel: 12, comesBack: false } },
};

export const DEMO_TOOLS: DemoTool[] = ROWS.map(
  ([id, kind, brand, model, serialNumber, startsWith], position) => ({
    ...TOOL_KINDS[kind],
    id,
    brand,
    model,
    serialNumber,
    internalNumber: String(FIRST_INTERNAL_NUMBER + position).padStart(4, "0"),
    tagCode: null,
    stock: null,
    startsWith,
    addedBy: ADMIN_ID,
    added: workdaysAgo(16, 9, position * 3),
    ...PARTICULARS[id],
  }),
);
