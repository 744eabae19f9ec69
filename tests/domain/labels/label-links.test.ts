import { indexCodes, lookUpCode, matchCode, tidyCode } from "@/domain/code-lookup";
import { blankLabelOf, toolLabelOf } from "@/domain/labels/printed-label";
import { likelyFieldOf } from "@/domain/scanning/scanned-code";
import { aTool } from "@/tests/support/builders";

const WEB_URL = "https://tools.example.com";
const drill = aTool({ id: "Drill-1", name: "Drill", internalNumber: "0117" });
const saw = aTool({ id: "saw", tagCode: "TH-00042" });
const drillLabel = toolLabelOf(WEB_URL, drill);
const blankLabel = blankLabelOf(WEB_URL, "TH-00042");

test("a label stays with its tool when the tool's name and number go to another", () => {
  const renamed = { ...drill, name: "Old drill", internalNumber: "9000" };
  const successor = { ...drill, id: "drill-2" };

  expect(matchCode(indexCodes([successor, renamed]), drillLabel.url)).toEqual([renamed]);
});

test("the label of a tool that is gone opens no other", () => {
  expect(matchCode(indexCodes([{ ...drill, id: "drill-2" }]), drillLabel.url)).toEqual([]);
});

test("a scanner's prefix does not hide a label's tool", () => {
  expect(matchCode(indexCodes([drill]), `]Q1${drillLabel.url}\r`)).toEqual([drill]);
});

test("another tracker's link of the same form still works as a tag", () => {
  const tagged = aTool({ tagCode: "https://tracker.example/tools/881" });

  expect(matchCode(indexCodes([tagged]), tagged.tagCode)).toEqual([tagged]);
});

test("a scanned blank label is stored as its number", () => {
  expect(tidyCode(blankLabel.url)).toBe("TH-00042");
});

test.each([
  [blankLabel.number, saw],
  ["th-00042", saw],
  ["0117", drill],
])("typing the printed number %s opens its tool", (typed, tool) => {
  expect(matchCode(indexCodes([drill, saw]), typed)).toEqual([tool]);
});

test.each(["00042", "TH42"])("typing %s suggests the tool with label TH-00042", (typed) => {
  expect(lookUpCode(indexCodes([drill, saw]), typed).suggestions).toEqual([saw]);
});

test("a blank label's typed number is offered as a tag, not as a serial number", () => {
  expect(likelyFieldOf({ text: "TH-00042", source: "typed" })).toBe("tagCode");
});
