import { indexCodes, lookUpCode } from "@/domain/code-lookup";
import { certainSerial } from "@/domain/scanning/plate";
import { likelySerials } from "@/domain/scanning/plate-text";
import { aTool } from "@/tests/support/builders";

const textsOf = (...blocks) => likelySerials(blocks).map(({ text }) => text);

describe("likely serials", () => {
  test.each([
    "S/N DW-4471",
    "S/N:DW-4471",
    "SN: DW-4471",
    "S.N. DW-4471",
    "SER. DW-4471",
    "Ser.No. DW-4471",
    "Serial # DW-4471",
    "Serial Number: DW-4471",
    "Serien-Nr. DW-4471",
    "No. de série DW-4471",
    "SERIAL NO.\nDW-4471",
    "PIN DW-4471",
    "P.I.N.: *DW-4471*",
    "PIN >DW-4471<",
    "VIN DW-4471",
    "Chassis No. DW-4471",
    "Product Identification Number DW-4471",
    "Product Identification\nNumber (PIN)\nDW-4471",
    "SERIAL NO. / NO DE SERIE\nDW-4471",
    "S/N DW-4471 CE",
    "MODEL DCD996 S/N DW-4471 20V 2021",
  ])("%j names its serial", (plate) => {
    expect(likelySerials([plate])).toEqual([{ text: "DW-4471", isHeaded: true }]);
  });

  test.each([
    "20V MAX",
    "120 V~ 50/60 Hz 15A 1800W",
    "110-240VAC",
    "AC120V",
    "0-2000 RPM 38250 BPM",
    "5.0Ah 5000mAh 100Wh",
    "5800/min 184 mm",
    "2021-06-14",
    "06/2021",
    "14.06.21",
    "2021",
    "DATE CODE 202114",
    "MODEL DCD996",
    "Model No.: 2804-20",
    "CAT. NO. 2804-20",
    "P/N 123456",
    "MODEL\nDCD996",
    "MADE IN MEXICO",
  ])("%j holds no serial", (plate) => {
    expect(textsOf(plate)).toEqual([]);
  });

  test.each(["G73AD 1712 03456", "123456 Y", "AB 123456", "EKRT 1048821"])(
    "%s, printed in groups, is read whole",
    (serial) => {
      expect(textsOf(`SER. ${serial}`)[0]).toBe(serial);
    },
  );

  test.each(["12345W", "2017"])("%s is a serial when the plate says so", (serial) => {
    expect(textsOf(`S/N ${serial}`)).toEqual([serial]);
  });

  test("a serial's letters and digits are joined when they are read as two blocks", () => {
    expect(textsOf("SERIAL NO. EKRT", "1048821")[0]).toBe("EKRT 1048821");
  });

  test("a serial that ends in A is not taken for amperes", () => {
    expect(textsOf("S/N 44712A")).toEqual(["44712A"]);
  });

  test("the named serial comes first, then numbers by length", () => {
    expect(textsOf("DCD996", "00918273", "S/N 4471")).toEqual(["4471", "00918273", "DCD996"]);
  });

  test.each(["ENGINE SERIAL NO. 7HC918273645", "Engine S/N\n7HC918273645"])(
    "the machine's own number comes before %j",
    (engine) => {
      expect(textsOf(engine, "PIN CAT0259DVFTL12345")[0]).toBe("CAT0259DVFTL12345");
    },
  );

  test("no value under a stack of headings is taken for the serial", () => {
    const serials = likelySerials(["MODEL\nSERIAL", "DCD996\n918273"]);

    expect(serials.map(({ isHeaded }) => isHeaded)).toEqual([false, false]);
  });
});

describe("a plate", () => {
  const serialToOpen = (tools, ...blocks) =>
    certainSerial(likelySerials(blocks), (text) => lookUpCode(indexCodes(tools), text));

  test("opens the tool whose serial it names", () => {
    const tools = [aTool({ serialNumber: "DW-4471" })];

    expect(serialToOpen(tools, "DCD996 20V", "S/N DW-4471")).toBe("DW-4471");
  });

  test("opens a machine by its PIN, though the engine's serial stands first", () => {
    const tools = [aTool({ serialNumber: "1T0333GMCJF123456" })];

    expect(serialToOpen(tools, "Engine Serial No. 4471", "PIN 1T0333GMCJF123456")).toBe(
      "1T0333GMCJF123456",
    );
  });

  test.each(["EKRT 1048821", "EKRT1048821", "EKRT-1048821"])(
    "with a serial in groups opens the tool that stores it as %s",
    (serialNumber) => {
      expect(serialToOpen([aTool({ serialNumber })], "SERIAL NO. EKRT 1048821")).toBe(serialNumber);
    },
  );

  test.each(["120", "2021", "DCD996"])(
    "does not open a tool whose code happens to be %s",
    (code) => {
      const tools = [aTool({ serialNumber: code })];

      expect(serialToOpen(tools, "DCD996", "120 V 2021", "S/N 918273")).toBeNull();
    },
  );

  test("does not open a tool whose internal number is the serial", () => {
    expect(serialToOpen([aTool({ internalNumber: "4217" })], "S/N 4217")).toBeNull();
  });

  test("does not open a tool by a model number that sits under an unreadable serial", () => {
    const tools = [aTool({ model: "DCD996", serialNumber: "DCD996" })];

    expect(serialToOpen(tools, "SERIAL", "DCD996")).toBeNull();
  });

  test("does not open a tool by a misread serial", () => {
    expect(serialToOpen([aTool({ serialNumber: "S0185B" })], "S/N 5O1858")).toBeNull();
  });

  test("that names the serials of two tools opens neither", () => {
    const tools = ["4471", "9182"].map((id) => aTool({ id, serialNumber: id }));

    expect(serialToOpen(tools, "S/N 4471", "Engine S/N 9182")).toBeNull();
  });
});
