import type { companyOperations } from "@/domain/operations/company";
import { deleteAccount } from "@/functions/account/delete-account";
import type { HandlersFor } from "@/functions/api/handler";
import { joinCompany } from "@/functions/invites/join-company";
import { checkInvite, listOwnInvites, previewInvite } from "@/functions/invites/offers";
import { revokeInvite } from "@/functions/invites/revoke-invite";
import { sendInvite } from "@/functions/invites/send-invite";
import { setCategoryInterval } from "@/functions/tools/schedules";

import { addCategory, deleteCategory, mergeCategories, renameCategory } from "./categories";
import { removeMember, setOwnPhone, setRole } from "./members";
import { mergeHolders } from "./merge-holders";
import { addPerson, editPerson, setPersonActive } from "./people";
import { addProject, editProject, setProjectStatus } from "./projects";
import {
  renameCompany,
  renameSelf,
  setCurrency,
  setTimeZone,
  setFieldTransfers,
  setReceipts,
} from "./settings";

export const companyHandlers: HandlersFor<keyof typeof companyOperations> = {
  sendInvite,
  revokeInvite,
  previewInvite,
  checkInvite,
  listOwnInvites,
  joinCompany,
  setRole,
  setOwnPhone,
  removeMember,
  addPerson,
  editPerson,
  setPersonActive,
  addProject,
  editProject,
  setProjectStatus,
  mergeHolders,
  addCategory,
  mergeCategories,
  renameCategory,
  setCategoryInterval,
  deleteCategory,
  renameSelf,
  renameCompany,
  setCurrency,
  setTimeZone,
  setFieldTransfers,
  setReceipts,
  deleteAccount,
};
