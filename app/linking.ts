import { getStateFromPath, type LinkingOptions } from "@react-navigation/native";
import { createURL, getLinkingURL } from "expo-linking";
import { Linking } from "react-native";

import { isTab } from "@/components/navigation/places";

import { pageNamed } from "./pages";
import type { StackParams } from "./routes";

const TOOL_IDS = {
  parse: { toolIds: (text: string): string[] => text.split(",") },
  stringify: { toolIds: (ids: string[]): string => ids.join(",") },
};

/** Each screen's address: a link into the phone app, and a page of the web admin. */
const ADDRESSES: LinkingOptions<StackParams>["config"] = {
  // Back from a screen opened by its address leads to the tabs.
  initialRouteName: "Tabs",
  screens: {
    SignIn: "sign-in",
    Connecting: "connecting",
    Start: "start",
    LeftoverWork: "unsent-work",
    Join: "join/:code",
    StopMail: "stop-mail",
    Tabs: {
      screens: {
        Inventory: "inventory",
        ToDo: "to-do",
        Crew: "crew",
        Projects: "projects",
        Activity: "activity",
      },
    },
    Scan: "scan",
    Tagging: "tag-and-photograph",
    AddTool: "add-tool",
    ToolDetail: "tools/:toolId",
    EditTool: "tools/:toolId/edit",
    ServiceEntry: "tools/:toolId/service",
    Inspect: { path: "inspect/:toolIds", ...TOOL_IDS },
    Note: "tools/:toolId/note",
    Transfer: { path: "transfer/:toolIds", ...TOOL_IDS },
    CorrectHolder: { path: "correct-holder/:toolIds", ...TOOL_IDS },
    Count: "count/:holderId",
    PendingSync: "pending-sync",
    Approvals: "approvals",
    Member: "crew/:memberId",
    Invite: "invite",
    Project: "projects/:projectId",
    ProjectForm: "project-form",
    HolderHistory: "history/:holderId",
    Reports: { path: "reports", ...TOOL_IDS },
    Import: "import",
    Settings: "settings",
    Categories: "categories",
    Labels: "labels",
    LabelLink: "tags/:number",
    Plan: "plan",
    Guide: "guide",
    Support: "support",
    SupportDesk: "support-desk",
    DeleteAccount: "delete-account",
  },
};

interface Viewer {
  hasSidebar: boolean;
  isInCompany: boolean;
}

/** The page at an address, on top of the screens that Back should lead to. */
function screensAt(path: string, viewer: Viewer): ReturnType<typeof getStateFromPath> {
  const state = getStateFromPath(path, ADDRESSES);
  const page = state?.routes.at(-1);
  if (!page) return state;

  const { under: place, needsNoCompany } = pageNamed(page.name) ?? {};
  // An address is opened after sign-in only if all its screens exist then, which the tabs may not.
  if (needsNoCompany && !viewer.isInCompany) return { routes: [page] };
  if (!place || !viewer.hasSidebar) return state;

  const beneath = isTab(place)
    ? [{ name: "Tabs", state: { routes: [{ name: place }] } }]
    : [{ name: "Tabs" }, { name: place }];
  return { index: beneath.length, routes: [...beneath, page] };
}

export function createLinking(webUrl: string, viewer: Viewer): LinkingOptions<StackParams> {
  return {
    prefixes: [createURL("/"), webUrl],
    config: ADDRESSES,
    getStateFromPath: (path) => screensAt(path, viewer),
    // Left to itself, the navigator drops the link if a slow start takes 150 ms to report it.
    // After iOS has started the app for a background task, only Expo knows the link.
    getInitialURL: async () => (await Linking.getInitialURL()) ?? getLinkingURL(),
  };
}
