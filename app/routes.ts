import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { FeedFilter } from "@/domain/activity/filter";
import type { BlockedWork } from "@/domain/company/company";
import type { ScheduledType } from "@/domain/due/schedule";
import type { StopLink } from "@/domain/operations/reminders";
import type { HistoryTab } from "@/domain/records/history";
import type { ReportAddress } from "@/domain/reports/request";
import type { FilterAddress } from "@/domain/tool-search";
import type { CodeField } from "@/domain/tools/codes";
import type { SortAddress } from "@/domain/tools/tool-sort";

/** Opens a form on a refused or unreadable item of the queue, to put it right. */
interface Correction {
  correctItemId?: string;
}

export type TabParams = {
  Inventory: (FilterAddress & SortAddress & { view?: "grid" | "table" }) | undefined;
  ToDo: undefined;
  Crew: undefined;
  Projects: undefined;
  Activity: FeedFilter | undefined;
};

export type StackParams = {
  SignIn: undefined;
  Connecting: undefined;
  Start: undefined;
  LeftoverWork: undefined;
  Join: { code: string };
  StopMail: Partial<StopLink> | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Scan: undefined;
  Tagging: undefined;
  ToolDetail: { toolId: string; tab?: HistoryTab };
  /** `holderId` is who the new tool starts with. */
  AddTool: (Correction & { code?: string; codeField?: CodeField; holderId?: string }) | undefined;
  EditTool: { toolId: string };
  /** `fromId` is the holder whose list the tools were picked from. Counted items are taken from there. */
  Transfer: Correction & { toolIds: string[]; fromId?: string };
  /** With `entryId`, it corrects that entry of the service log. */
  ServiceEntry: Correction & { toolId: string; entryId?: string };
  Inspect: { toolIds: string[]; type?: ScheduledType };
  Note: { toolId: string };
  Count: { holderId: string };
  PendingSync: undefined;
  Approvals: undefined;
  CorrectHolder: { toolIds: string[] };
  Member: { memberId: string };
  Invite: { removedMemberId?: string; personId?: string } | undefined;
  Project: { projectId: string };
  ProjectForm: { projectId?: string } | undefined;
  HolderHistory: { holderId: string };
  Reports: ReportAddress | undefined;
  Import: undefined;
  Settings: undefined;
  Categories: undefined;
  Labels: undefined;
  LabelLink: { number: string };
  Plan: { blocked?: BlockedWork } | undefined;
  Guide: undefined;
  Support: { topic?: "pro" | "seats" } | undefined;
  SupportDesk: { userId?: string } | undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

// This types useNavigation() everywhere, with no import from app/.
declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
