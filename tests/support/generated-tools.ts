import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import { type Directory, type Holder, NOBODY } from "@/domain/holders/holder";
import { plusDays } from "@/domain/due/interval";
import { dayOf } from "@/domain/language/dates";
import type { Project } from "@/domain/holders/project";
import { photoKeyFor } from "@/domain/photos/photo-keys";
import type { Category } from "@/domain/tools/category";
import { buildTool, type ToolFacts } from "@/domain/tools/new-tool";
import { type Tool, withStatus } from "@/domain/tools/tool";

import { aCategory, aCompany, aMember, aProject, at } from "./builders";
import { type Random, seededRandom } from "./random";
import * as words from "./trade-words";

const MEMBER_COUNT = 60;
const PROJECT_COUNT = 40;
const TIME_BETWEEN_TOOLS_MS = 30 * 60_000;

const MODEL_SHAPES = ["@@@###", "@@@###@", "####-2#", "@@##@", "@@ ##-@##", "@@@##V-###"];
const SERIAL_SHAPES = ["@@-#####", "#########", "@##@@##########", "####-@@-######", "######@"];
const INTERNAL_NUMBER_SHAPES = ["#####", "0#####", "T-#####", "@@####"];
const TAG_SHAPES = [
  "QR-######",
  "7###########",
  "https://tags.example/t?id=#######",
  "010071234500012521@@####",
  "A########B",
];

export interface CompanyOptions {
  seed: number;
  toolCount: number;
  companyId?: string;
  /** Gives every tool all three codes. Otherwise some are missing, as in a real list. */
  everyCode?: boolean;
}

export interface GeneratedCompany {
  company: Company;
  /** The first is the admin. */
  members: Member[];
  projects: Project[];
  categories: Category[];
  tools: Tool[];
  directory: Directory & { categories: ReadonlyMap<string, Category> };
}

/** The same options always give the same company. No code occurs twice in it, in any field. */
export function generateCompany(options: CompanyOptions): GeneratedCompany {
  const { seed, toolCount, companyId = "acme", everyCode = false } = options;
  const random = seededRandom(seed);
  const members = generateMembers(random, companyId);
  const projects = generateProjects(random, members[0]);
  const categories = Object.keys(words.KINDS).map((name, position) =>
    aCategory({ id: `category-${position}`, companyId, name }),
  );
  const newCode = codeSource(random, everyCode);

  const tools = Array.from({ length: toolCount }, (_, position) => {
    const id = random.fill("@#@@#@@@#@@#@@@#@@#@").toLowerCase();
    const category = random.pickCommon(categories);
    const owner = { companyId, userId: random.pickCommon(members).id };
    const tool = buildTool(generateFacts(random, category.name, newCode), {
      id,
      owner,
      photoKeys: random.chance(0.9) ? [photoKeyFor(owner, id)] : [],
      categoryId: random.chance(0.95) ? category.id : null,
      holder: generateHolder(random, members, projects),
      at: at("06:00") - (toolCount - position) * TIME_BETWEEN_TOOLS_MS,
    });
    return withWear(random, tool.stock ? tool : withDueDates(random, tool));
  });

  return {
    company: aCompany({ id: companyId, plan: "pro", toolLimit: null }),
    members,
    projects,
    categories,
    tools,
    directory: {
      members: byId(members),
      people: byId([]),
      projects: byId(projects),
      categories: byId(categories),
    },
  };
}

function byId<Item extends { id: string }>(items: Item[]) {
  return new Map(items.map((item) => [item.id, item]));
}

function distinctPairs(random: Random, count: number, firsts: string[], seconds: string[]) {
  const pairs = new Set<string>();
  while (pairs.size < count) pairs.add(`${random.pick(firsts)} ${random.pick(seconds)}`);
  return [...pairs];
}

function generateMembers(random: Random, companyId: string): Member[] {
  const names = distinctPairs(random, MEMBER_COUNT, words.FIRST_NAMES, words.LAST_NAMES);
  return names.map((name, position) => {
    const role = position === 0 ? "admin" : "field";
    return aMember({ id: `${companyId}-member-${position}`, companyId, name, role });
  });
}

function generateProjects(random: Random, admin: Member): Project[] {
  return distinctPairs(random, PROJECT_COUNT, words.PLACES, words.BUILDINGS).map((name, position) =>
    aProject({
      id: `project-${position}`,
      companyId: admin.companyId,
      name,
      address: `${random.between(10, 9000)} ${random.pick(words.LAST_NAMES)} Road`,
      createdBy: admin.id,
    }),
  );
}

type CodeSource = (shapes: string[], share: number) => string | null;

function codeSource(random: Random, everyCode: boolean): CodeSource {
  const taken = new Set<string>();
  return (shapes, share) => {
    if (!everyCode && !random.chance(share)) return null;
    let code = random.fill(random.pick(shapes));
    while (taken.has(code)) code = random.fill(random.pick(shapes));
    taken.add(code);
    return code;
  };
}

function generateFacts(random: Random, category: string, newCode: CodeSource): ToolFacts {
  const kind = random.pickCommon(words.KINDS[category]);
  const stock = { amount: random.between(0, 60), unit: "boxes", reorderLevel: 5, comesBack: false };
  return {
    name: random.chance(0.5) ? kind : `${kind} ${random.pick(words.QUALIFIERS)}`,
    description: random.chance(0.3) ? `Kept in case ${random.fill("@##")} with its manual.` : "",
    brand: random.chance(0.92) ? random.pickCommon(words.BRANDS) : null,
    model: random.chance(0.8) ? random.fill(random.pick(MODEL_SHAPES)) : null,
    serialNumber: newCode(SERIAL_SHAPES, 0.9),
    internalNumber: newCode(INTERNAL_NUMBER_SHAPES, 0.85),
    tagCode: newCode(TAG_SHAPES, 0.7),
    stock: category === "Consumables" ? stock : null,
  };
}

function generateHolder(random: Random, members: Member[], projects: Project[]): Holder {
  if (random.chance(0.2)) return NOBODY;
  return random.chance(0.5)
    ? { type: "member", id: random.pick(members).id }
    : { type: "project", id: random.pickCommon(projects).id };
}

/** One tool in ten is inspected yearly, and one in a hundred is rented. */
function withDueDates(random: Random, tool: Tool): Tool {
  const today = dayOf(at("06:00"));
  if (random.chance(0.01)) {
    const returnBy = plusDays(today, random.between(0, 60));
    return { ...tool, rental: { vendor: "Northside Rentals", returnBy } };
  }
  if (!random.chance(0.1)) return tool;
  const day = plusDays(today, -random.between(0, 380));
  return {
    ...tool,
    intervals: { inspection: { count: 12, unit: "months" } },
    passes: [{ type: "inspection", entryId: `pass-${tool.id}`, day }],
  };
}

function withWear(random: Random, tool: Tool): Tool {
  return withStatus({
    ...tool,
    revision: 1,
    inServiceSince: random.chance(0.03) ? tool.updatedAt : null,
    retirement: random.chance(0.03) ? { reason: "worn_out", at: tool.updatedAt } : null,
  });
}
