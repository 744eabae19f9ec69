import type { Place } from "@/components/navigation/places";
import { t } from "@/domain/language/words";

import type { StackParams, TabParams } from "./routes";

type PageName = Exclude<keyof StackParams, "Tabs"> | keyof TabParams;

interface Page {
  title: () => string;
  /** The place in the sidebar that it belongs to. */
  under?: Place;
  /** It also opens for someone who is in no company, and so has no tabs. */
  needsNoCompany?: boolean;
}

export const PAGES: Record<PageName, Page> = {
  SignIn: { title: () => t("Sign in") },
  Connecting: { title: () => t("Connecting") },
  Start: { title: () => t("Get started") },
  LeftoverWork: { title: () => t("Unsent work"), needsNoCompany: true },
  Join: { title: () => t("Join a company") },
  StopMail: { title: () => t("Morning email"), needsNoCompany: true },
  Activity: { title: () => t("Activity") },
  ToDo: { title: () => t("To do") },
  Approvals: { title: () => t("Approvals"), under: "ToDo" },
  Inventory: { title: () => t("Inventory") },
  Scan: { title: () => t("Scan"), under: "Inventory" },
  Tagging: { title: () => t("Tag and photograph"), under: "Inventory" },
  AddTool: { title: () => t("Add tool"), under: "Inventory" },
  ToolDetail: { title: () => t("Tool"), under: "Inventory" },
  EditTool: { title: () => t("Edit tool"), under: "Inventory" },
  ServiceEntry: { title: () => t("Log service"), under: "Inventory" },
  Inspect: { title: () => t("Log service"), under: "Inventory" },
  Note: { title: () => t("Add note"), under: "Inventory" },
  Transfer: { title: () => t("Transfer", { context: "noun" }), under: "Inventory" },
  CorrectHolder: { title: () => t("Correct holder"), under: "Inventory" },
  Count: { title: () => t("Count", { context: "noun" }), under: "Inventory" },
  Crew: { title: () => t("Crew") },
  Member: { title: () => t("Crew member"), under: "Crew" },
  Invite: { title: () => t("Invite crew"), under: "Crew" },
  Projects: { title: () => t("Projects") },
  Project: { title: () => t("Project"), under: "Projects" },
  ProjectForm: { title: () => t("Project details"), under: "Projects" },
  HolderHistory: { title: () => t("History"), under: "Inventory" },
  Reports: { title: () => t("Reports") },
  Import: { title: () => t("Import tools") },
  Settings: { title: () => t("Settings") },
  PendingSync: { title: () => t("Pending sync"), under: "Settings" },
  Categories: { title: () => t("Categories"), under: "Settings" },
  Labels: { title: () => t("Labels"), under: "Reports" },
  LabelLink: { title: () => t("Label"), under: "Inventory" },
  Plan: { title: () => t("Plan"), under: "Settings" },
  Guide: { title: () => t("Guide"), under: "Settings" },
  Support: { title: () => t("Support"), under: "Settings", needsNoCompany: true },
  SupportDesk: { title: () => t("Support desk"), under: "Settings", needsNoCompany: true },
  DeleteAccount: { title: () => t("Delete account"), under: "Settings", needsNoCompany: true },
};

export function pageNamed(name: string | undefined): Page | undefined {
  return Object.entries(PAGES).find(([known]) => known === name)?.[1];
}

/** What a browser's tab says. A screen can name itself more closely with usePageTitle. */
export function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? t("{{title}} · Toolhand", { title: options.title }) : "Toolhand";
}
