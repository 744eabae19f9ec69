import { indexCodes, lookUpCode } from "@/domain/code-lookup";
import { attachableFieldsOf, mayAttachTo } from "@/domain/scanning/attaching";
import { freeFieldFor } from "@/domain/scanning/scanned-code";
import { trayOf, withoutTools, withScan } from "@/domain/scanning/tray";
import { aMember, aRetiredTool, aTool } from "@/tests/support/builders";

const drill = aTool({ serialNumber: "DW-4471", tagCode: "QR-0012" });

const aScan = (text, toolId = null) => ({
  code: { text, source: "barcode" as const, symbology: "qr" },
  toolId,
});
const knowing = (...tools) => ({
  toolById: (id) => tools.find((tool) => tool.id === id),
  lookUp: (text) => lookUpCode(indexCodes(tools), text),
});

describe("the tray", () => {
  const bothLabels = [aScan("DW-4471", "drill"), aScan("QR-0012", "drill")];

  test("holds a tool once when two of its labels are scanned", () => {
    expect(trayOf(bothLabels, knowing(drill)).ready).toHaveLength(1);
  });

  test("lets a tool go with all of its labels", () => {
    expect(withoutTools(bothLabels, ["drill"], knowing(drill))).toEqual([]);
  });

  test("sets an unknown code aside once", () => {
    const scans = withScan([aScan("NEW-1")], aScan("new-1"));

    expect(trayOf(scans, knowing(drill))).toMatchObject({ ready: [], setAside: [{ tool: null }] });
  });

  test("keeps a tool that was picked by hand when its code is scanned again", () => {
    const scans = withScan([aScan("4471", "drill")], aScan("4471"));

    expect(trayOf(scans, knowing(drill)).ready).toMatchObject([{ tool: drill }]);
  });

  test("sets a retired tool aside", () => {
    const tool = aRetiredTool();

    const tray = trayOf([aScan("QR-0012", tool.id)], knowing(tool));

    expect(tray).toMatchObject({ ready: [], setAside: [{ tool }] });
  });

  test("sets aside a code that two tools have", () => {
    const saw = aTool({ id: "saw", internalNumber: "DW-4471" });

    expect(trayOf([aScan("DW-4471")], knowing(drill, saw)).ready).toEqual([]);
  });

  test("takes in a code that was set aside once a tool has it", () => {
    expect(trayOf([aScan("QR-0012")], knowing(drill)).ready).toMatchObject([{ tool: drill }]);
  });
});

describe("attaching a code", () => {
  const { code } = aScan("NEW-1");

  test("proposes the tag field for a barcode", () => {
    expect(freeFieldFor(code, aTool())).toBe("tagCode");
  });

  test("proposes an empty field over replacing a tag", () => {
    expect(freeFieldFor(code, drill)).toBe("internalNumber");
  });

  test("proposes nothing when every field has a code", () => {
    expect(freeFieldFor(code, { ...drill, internalNumber: "42" })).toBeNull();
  });

  test("is for a field employee's own tool", () => {
    expect(mayAttachTo(aMember(), aTool({ tagCode: "QR-1" }))).toBe(true);
  });

  test("is not for a tagged tool that someone else added", () => {
    expect(mayAttachTo(aMember(), aTool({ tagCode: "QR-1", createdBy: "ben" }))).toBe(false);
  });

  test("gives someone else's tool only its first tag", () => {
    expect(attachableFieldsOf(aMember(), aTool({ createdBy: "ben" }))).toEqual(["tagCode"]);
  });

  test("is not for a tagged tool that is still queued", () => {
    expect(mayAttachTo(aMember(), aTool({ tagCode: "QR-1", revision: 0 }))).toBe(false);
  });
});
