import type { companyOperations } from "@/domain/operations/company";
import { deleteAccount } from "@/functions/account/delete-account";
import type { HandlersFor } from "@/functions/api/handler";
import { joinCompany } from "@/functions/invites/join-company";
import { checkInvite, listOwnInvites, previewInvite } from "@/functions/invites/offers";
import { revokeInvite } from "@/functions/invites/revoke-invite";
import { sendInvite } from "@/functions/invites/send-invite";

import { deleteCategory, saveCategory } from "./categories";
import { removeMember, setRole } from "./members";
import { saveProject, setProjectStatus } from "./projects";
import { renameCompany, renameSelf, setFieldTransfers } from "./settings";

export const companyHandlers: HandlersFor<keyof typeof companyOperations> = {
  sendInvite,
  revokeInvite,
  previewInvite,
  checkInvite,
  listOwnInvites,
  joinCompany,
  setRole,
  removeMember,
  saveProject,
  setProjectStatus,
  saveCategory,
  deleteCategory,
  renameSelf,
  renameCompany,
  setFieldTransfers,
  deleteAccount,
};
