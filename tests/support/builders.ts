import { correctionLinkTo } from "@/domain/records/service-log";
import { NOTHING_KNOWN } from "@/domain/tools/condition";
import { withStatus } from "@/domain/tools/tool";

/** A time of day on one fixed date: at("09:30"). */
export const at = (time) => Date.parse(`2027-01-04T${time}Z`);

export const aPhotoKey = (id = "photo", userId = "ana") => `companies/acme/${userId}/${id}.jpg`;

export const aCompany = (fields = {}) => ({
  id: "acme",
  name: "Acme Builders",
  plan: "free",
  fieldTransfersEnabled: true,
  currency: "USD",
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  receiptsEnabled: true,
  toolLimit: 25,
  createdAt: at("06:00"),
  ...fields,
});

export const aMember = ({ id = "ana", ...fields } = {}) => ({
  id,
  companyId: "acme",
  authUserId: id,
  name: "Ana Reyes",
  email: `${id}@example.com`,
  phone: null,
  role: "field",
  active: true,
  createdAt: at("06:00"),
  updatedAt: at("06:00"),
  ...fields,
});

export const aPerson = (fields = {}) => ({
  id: "chuy",
  companyId: "acme",
  name: "Chuy Hernández",
  phone: null,
  firm: null,
  active: true,
  createdBy: "ana",
  sameAs: null,
  sameAsType: null,
  updatedAt: at("06:00"),
  ...fields,
});

export const aProject = ({ name = "Harbor Clinic", ...fields } = {}) => ({
  id: "clinic",
  companyId: "acme",
  name,
  nameLower: name.toLowerCase(),
  kind: "job",
  address: null,
  status: "active",
  createdBy: "ana",
  sameAs: null,
  updatedAt: at("06:00"),
  ...fields,
});

export const aCategory = ({ name = "Drills", ...fields } = {}) => ({
  id: "drills",
  companyId: "acme",
  name,
  nameLower: name.toLowerCase(),
  sameAs: null,
  isDeleted: false,
  updatedAt: at("06:00"),
  ...fields,
});

export const aStock = (fields = {}) => ({
  amount: 10,
  unit: "boxes",
  reorderLevel: 2,
  comesBack: false,
  recentChangeIds: [],
  ...fields,
});

/** Status follows from the fields, as it does in the product. */
export const aTool = ({ name = "Hammer drill", ...fields } = {}) =>
  withStatus({
    id: "drill",
    companyId: "acme",
    name,
    nameLower: name.toLowerCase(),
    categoryId: null,
    description: "",
    brand: null,
    model: null,
    serialNumber: null,
    internalNumber: null,
    tagCode: null,
    photoKeys: [],
    holderType: "none",
    holderId: null,
    atId: null,
    lastTransfer: null,
    condition: NOTHING_KNOWN,
    inServiceSince: null,
    retirement: null,
    stock: null,
    createdBy: "ana",
    createdAt: at("06:00"),
    updatedAt: at("06:00"),
    revision: 1,
    ...fields,
  });

export const aRetiredTool = (fields = {}) =>
  aTool({ retirement: { reason: "worn_out", at: at("07:00") }, ...fields });

/** An applied record from a phone with a good clock and a good link. */
const aRecord = ({ capturedAt = at("08:00"), ...fields }) => ({
  id: `${fields.kind}-${capturedAt}`,
  companyId: "acme",
  toolId: "drill",
  byMemberId: "ana",
  capturedAt,
  followsAt: null,
  batchId: null,
  leadsBatch: true,
  clockErrorMs: 0,
  createdAt: capturedAt,
  orderedAt: capturedAt,
  state: "applied",
  reason: null,
  decidedBy: null,
  toolRevision: 1,
  ...fields,
});

export const aTransfer = (fields = {}) =>
  aRecord({
    kind: "transfer",
    fromType: "none",
    fromId: null,
    toType: "project",
    toId: "clinic",
    atId: null,
    fromAtId: null,
    amount: null,
    isCorrection: false,
    asksReceipt: false,
    backBy: null,
    photoKeys: [aPhotoKey()],
    comment: null,
    lat: null,
    lng: null,
    ...fields,
  });

export const aServiceEntry = (fields = {}) =>
  aRecord({
    kind: "service",
    date: "2027-01-04",
    dayEndedAt: null,
    type: "inspection",
    costCents: null,
    text: "Guard and cord checked.",
    photoKey: null,
    setsInService: false,
    outcome: null,
    corrects: null,
    ...fields,
  });

export const aRepair = (fields = {}) =>
  aServiceEntry({ type: "repair", setsInService: true, ...fields });

/** A new version of a service entry, made an hour after it unless told otherwise. */
export const aCorrectionOf = (entry, fields = {}) =>
  aServiceEntry({
    toolId: entry.toolId,
    date: entry.date,
    type: entry.type,
    setsInService: entry.setsInService,
    capturedAt: entry.orderedAt + 60 * 60_000,
    ...correctionLinkTo(entry),
    ...fields,
  });

export const aNote = (fields = {}) => aRecord({ kind: "note", text: "Chuck sticks.", ...fields });

export const aStockChange = (fields = {}) =>
  aRecord({ kind: "stock", type: "used", holder: null, change: -1, ...fields });

export const aCheck = (fields = {}) =>
  aRecord({
    kind: "check",
    result: "here",
    whereType: "none",
    whereId: null,
    transferId: null,
    countId: null,
    photoKeys: [],
    comment: null,
    lat: null,
    lng: null,
    ...fields,
  });

export const aReturnUpdate = (fields = {}) =>
  aRecord({
    kind: "returnUpdate",
    update: { type: "rented", vendor: "Valley Rentals", day: "2027-01-15" },
    ...fields,
  });

export const aTagging = (fields = {}) =>
  aRecord({ kind: "tagging", tagCode: "QR-0099", photoKey: null, ...fields });

export const anActivity = ({ at: arrivedAt = at("08:00"), ...fields } = {}) => ({
  id: `note-${arrivedAt}`,
  atIds: [],
  companyId: "acme",
  kind: "note",
  toolId: "drill",
  byMemberId: "ana",
  at: arrivedAt,
  happenedAt: arrivedAt,
  photoKeys: [],
  text: null,
  ...fields,
});
