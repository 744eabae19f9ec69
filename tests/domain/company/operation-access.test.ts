import { operations } from "@/domain/operations";

const openTo = (access) =>
  Object.keys(operations)
    .filter((name) => operations[name].access === access)
    .sort();

// Every operation that is not named here is for admins.

test("someone signed out can only sign in, see an invite or stop the morning mail", () => {
  expect(openTo("anyone")).toEqual([
    "previewInvite",
    "requestSignInCode",
    "stopMorningMail",
    "verifySignInCode",
  ]);
});

test("someone with no company can only get one, or see to their own account", () => {
  expect(openTo("signedIn")).toEqual([
    "checkInvite",
    "createCompany",
    "deleteAccount",
    "joinCompany",
    "listOwnInvites",
    "markSupportRead",
    "readClock",
    "setLocale",
    "setMorningMail",
  ]);
});

test("a field employee can do field work, and nothing of the office's", () => {
  expect(openTo("member")).toEqual([
    "addCategory",
    "addPerson",
    "addProject",
    "addTool",
    "editPerson",
    "editProject",
    "editTool",
    "findStoredPhotos",
    "judgeRecords",
    "renameSelf",
    "saveCount",
    "setOwnPhone",
    "setProjectStatus",
    "signDownloads",
    "signUploads",
    "withdrawRequest",
  ]);
});
