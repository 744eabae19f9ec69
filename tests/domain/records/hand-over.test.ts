import {
  alreadyThereNoteOf,
  handOverSchema,
  lineUp,
  MAX_GROUP_PHOTOS,
  transferOf,
  whyLeftOut,
} from "@/domain/records/hand-over";
import { NO_COORDINATES, coordinatesOf, latestUsableFix } from "@/domain/records/location";
import { recordEntrySchema } from "@/domain/records/records";
import { aPhotoKey, aRetiredTool, at, aTool } from "@/tests/support/builders";

const CLINIC = { type: "project", id: "clinic" };
const stamp = { formId: "form", place: NO_COORDINATES };
const atClinic = (name) => aTool({ name, holderType: "project", holderId: "clinic" });
const aHandOver = (fields = {}) => ({
  to: CLINIC,
  photoKeys: [aPhotoKey("group")],
  toolPhotos: {},
  comment: null,
  ...fields,
});

test("a hand-over needs a destination", () => {
  const { error } = handOverSchema.safeParse(aHandOver({ to: null }));

  expect(error.issues.map(({ message }) => message)).toEqual(["Choose who or where it goes to."]);
});

test("only retired tools stay behind", () => {
  const inUse = [atClinic("Ladder"), aTool(), aTool({ inServiceSince: at("07:00") })];

  expect(lineUp([...inUse, aRetiredTool()]).going).toEqual(inUse);
});

test("one tool that is left out is named", () => {
  expect(whyLeftOut(lineUp([aRetiredTool({ name: "Grinder" })]))).toBe("Grinder is retired.");
});

test("tools that are on record at the destination are counted", () => {
  expect(alreadyThereNoteOf(lineUp([atClinic("Ladder"), atClinic("Level"), aTool()]), CLINIC)).toBe(
    "2 tools are on record there already. They still get this transfer.",
  );
});

test("a close-up goes only with its own tool", () => {
  const handOver = aHandOver({ toolPhotos: { saw: [aPhotoKey("close-up")] } });

  expect(transferOf("drill", handOver, stamp).photoKeys).toEqual([aPhotoKey("group")]);
});

test("a close-up still fits beside the most group photos allowed", () => {
  const photoKeys = Array.from({ length: MAX_GROUP_PHOTOS }, (_, n) => aPhotoKey(`group-${n}`));
  const handOver = aHandOver({ photoKeys, toolPhotos: { saw: [aPhotoKey("close-up")] } });

  const transfer = recordEntrySchema.parse(transferOf("saw", handOver, stamp));

  expect(transfer.photoKeys).toEqual([aPhotoKey("close-up"), ...photoKeys]);
});

describe("the place", () => {
  const aFix = ({ timestamp = at("09:00"), accuracy = 20 } = {}) => ({
    timestamp,
    coords: { latitude: 47.6, longitude: -122.3, accuracy },
  });

  test("comes from a fix a minute old", () => {
    expect(coordinatesOf(aFix(), at("09:01"))).toEqual({ lat: 47.6, lng: -122.3 });
  });

  test("never comes from a fix old enough to be from another site", () => {
    expect(coordinatesOf(aFix(), at("09:03"))).toEqual(NO_COORDINATES);
  });

  test("is not lost to a later fix that is too vague", () => {
    const vague = { ...aFix({ accuracy: 1000 }), timestamp: at("09:01") };

    expect(latestUsableFix(aFix(), vague, at("09:01"))).toEqual(aFix());
  });

  test("never comes from a fix that may be a kilometre off", () => {
    expect(coordinatesOf(aFix({ accuracy: 1000 }), at("09:00"))).toEqual(NO_COORDINATES);
  });
});
