import type { User } from "@/domain/account/user";
import type { Company } from "@/domain/company/company";
import type { Member } from "@/domain/company/member";
import type { Holder } from "@/domain/holders/holder";
import { buildPerson, type Person } from "@/domain/holders/person";
import type { Project } from "@/domain/holders/project";
import { DEFAULT_LOCALE } from "@/domain/language/locale";
import type { Owner } from "@/domain/photos/photo-keys";
import { type Category, starterCategories } from "@/domain/tools/category";

import { workdaysAgo } from "./calendar";
import { CATEGORY_INTERVALS } from "./due-dates";
import { DEMO_LOGINS } from "./logins";
import type { Backdrop } from "./pictures/backdrops";

export const DEMO_COMPANY_ID = "demo-builders";
export const ADMIN_ID = "dana";

const FOUNDED = workdaysAgo(16, 8, 0);

const PEOPLE = [
  ...DEMO_LOGINS,
  { id: "tom", name: "Tom Kowalski", email: "tom@demo.test", role: "Field crew" },
  { id: "keisha", name: "Keisha Brooks", email: "keisha@demo.test", role: "Field crew" },
  { id: "jose", name: "José Muñoz", email: "jose@demo.test", role: "Field crew" },
  { id: "ray", name: "Ray Dalton", email: "ray@demo.test", role: "Removed" },
] as const;

export type PersonId = (typeof PEOPLE)[number]["id"];

interface Site extends Pick<Project, "name" | "kind" | "address" | "status"> {
  lat: number;
  lng: number;
  backdrop: Backdrop;
}

export const SITES = {
  "harbor-clinic": {
    name: "Harbor Clinic",
    kind: "job",
    address: "410 Dock Street, Tacoma",
    status: "active",
    lat: 47.2603,
    lng: -122.4389,
    backdrop: "drywall",
  },
  "mill-street": {
    name: "Mill Street",
    kind: "job",
    address: "88 Mill Street, Tacoma",
    status: "active",
    lat: 47.2412,
    lng: -122.4371,
    backdrop: "brick",
  },
  "cedar-ridge": {
    name: "Cedar Ridge Homes",
    kind: "job",
    address: "2150 Cedar Ridge Drive, Puyallup",
    status: "active",
    lat: 47.1618,
    lng: -122.2874,
    backdrop: "studs",
  },
  "northgate-garage": {
    name: "Northgate Garage",
    kind: "job",
    address: "5 Northgate Way, Federal Way",
    status: "active",
    lat: 47.3174,
    lng: -122.3122,
    backdrop: "blockwork",
  },
  "main-yard": {
    name: "Main yard",
    kind: "yard",
    address: "1720 Foundry Road, Fife",
    status: "active",
    lat: 47.2391,
    lng: -122.3626,
    backdrop: "pegboard",
  },
  "truck-4": {
    name: "Truck 4",
    kind: "vehicle",
    address: null,
    status: "active",
    lat: 47.2394,
    lng: -122.3631,
    backdrop: "container",
  },
  "lakeside-school": {
    name: "Lakeside School",
    kind: "job",
    address: "900 Lakeside Avenue, Lakewood",
    status: "archived",
    lat: 47.1665,
    lng: -122.5201,
    backdrop: "container",
  },
} satisfies Record<string, Site>;

export type SiteId = keyof typeof SITES;

export function crew(id: PersonId): Holder {
  return { type: "member", id };
}

export function site(id: SiteId): Holder {
  return { type: "project", id };
}

export function ownerOf(userId: PersonId): Owner {
  return { companyId: DEMO_COMPANY_ID, userId };
}

/** A subcontractor's labourer, who holds a tool and has no login. */
export const CHUY: Person = buildPerson(
  { id: "chuy", name: "Chuy Ortega", phone: "253 555 0142", firm: "Ruiz Drywall" },
  ownerOf(ADMIN_ID),
);

export const PROJECTS: Project[] = Object.entries(SITES).map(
  ([id, { name, kind, address, status }]) => ({
    id,
    companyId: DEMO_COMPANY_ID,
    name,
    nameLower: name.toLowerCase(),
    kind,
    sameAs: null,
    updatedAt: 0,
    address,
    status,
    createdBy: ADMIN_ID,
  }),
);

const CATEGORY_NAMES = [...starterCategories(), "Concrete", "Site gear", "Consumables"];

export const CATEGORIES: Category[] = CATEGORY_NAMES.map((name) => ({
  id: name.toLowerCase().replaceAll(" ", "-"),
  companyId: DEMO_COMPANY_ID,
  name,
  nameLower: name.toLowerCase(),
  sameAs: null,
  intervals: CATEGORY_INTERVALS[name] ?? {},
  isDeleted: false,
  updatedAt: 0,
}));

export const USERS: User[] = PEOPLE.map(({ id, email, role }) => ({
  id,
  email,
  companyId: role === "Admin" || role === "Field crew" ? DEMO_COMPANY_ID : null,
  isSupportStaff: role === "Support staff",
  locale: DEFAULT_LOCALE,
}));

export function demoMembers(now: number): Member[] {
  return PEOPLE.filter(({ role }) => role !== "Support staff").map(({ id, name, email, role }) => ({
    id,
    companyId: DEMO_COMPANY_ID,
    authUserId: id,
    name,
    email,
    role: role === "Admin" ? "admin" : "field",
    active: role !== "Removed",
    createdAt: FOUNDED(now),
    phone: null,
    updatedAt: now,
  }));
}

export function demoMember(id: PersonId, now: number): Member {
  const member = demoMembers(now).find((candidate) => candidate.id === id);
  if (!member) throw new Error(`The demo company has no member ${id}.`);
  return member;
}

export function demoCompany(now: number): Company {
  return {
    id: DEMO_COMPANY_ID,
    name: "Demo Builders",
    plan: "pro",
    fieldTransfersEnabled: true,
    currency: "USD",
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    receiptsEnabled: true,
    toolLimit: null,
    createdAt: FOUNDED(now),
  };
}
