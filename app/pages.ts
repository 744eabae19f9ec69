import type { Place } from "@/components/navigation/places";

import type { StackParams, TabParams } from "./routes";

type PageName = Exclude<keyof StackParams, "Tabs"> | keyof TabParams;

interface Page {
  title: string;
  /** The place in the sidebar that it belongs to. */
  under?: Place;
  /** It also opens for someone who is in no company, and so has no tabs. */
  needsNoCompany?: boolean;
}

export const PAGES: Record<PageName, Page> = {
  SignIn: { title: "Sign in" },
  Connecting: { title: "Connecting" },
  Start: { title: "Get started" },
  LeftoverWork: { title: "Unsent work", needsNoCompany: true },
  Join: { title: "Join a company" },
  Activity: { title: "Activity" },
  Approvals: { title: "Approvals", under: "Activity" },
  Inventory: { title: "Inventory" },
  Scan: { title: "Scan", under: "Inventory" },
  AddTool: { title: "Add tool", under: "Inventory" },
  ToolDetail: { title: "Tool", under: "Inventory" },
  EditTool: { title: "Edit tool", under: "Inventory" },
  ServiceEntry: { title: "Log service", under: "Inventory" },
  Note: { title: "Add note", under: "Inventory" },
  Transfer: { title: "Transfer", under: "Inventory" },
  Crew: { title: "Crew" },
  Member: { title: "Crew member", under: "Crew" },
  Invite: { title: "Invite crew", under: "Crew" },
  Projects: { title: "Projects" },
  Project: { title: "Project", under: "Projects" },
  ProjectForm: { title: "Project details", under: "Projects" },
  Import: { title: "Import tools" },
  Settings: { title: "Settings" },
  PendingSync: { title: "Pending sync", under: "Settings" },
  Categories: { title: "Categories", under: "Settings" },
  Plan: { title: "Plan", under: "Settings" },
  Guide: { title: "Guide", under: "Settings" },
  Support: { title: "Support", under: "Settings", needsNoCompany: true },
  SupportDesk: { title: "Support desk", under: "Settings", needsNoCompany: true },
  DeleteAccount: { title: "Delete account", under: "Settings", needsNoCompany: true },
};

export function pageNamed(name: string | undefined): Page | undefined {
  return Object.entries(PAGES).find(([known]) => known === name)?.[1];
}

/** What a browser's tab says. A screen can name itself more closely with usePageTitle. */
export function formatDocumentTitle(options?: { title?: string }): string {
  return options?.title ? `${options.title} · Toolhand` : "Toolhand";
}
