import { plusDays } from "@/domain/due/interval";
import { t } from "@/domain/language/words";
import type { ToDoFacts } from "@/domain/to-do/kinds/row-kind";
import { SECTION_LABELS, type SectionName } from "@/domain/to-do/sections";
import {
  countToDo,
  describeRow,
  toDoOf,
  type ToDoRow,
  type ToDoSection,
} from "@/domain/to-do/to-do";
import type { Tool } from "@/domain/tools/tool";

import { isWorthReminding, weekdayAfter } from "./mornings";

/** Shared evenly between the sections, so that a long one does not crowd out the rest. */
const ROWS_TO_SHARE = 10;
const LONGEST_LINE = 120;

/** Nothing in these is due or wrong. A mail lists them, but none is sent for their sake. */
const QUIET_SECTIONS: readonly SectionName[] = ["handedToYou", "comingUp"];

export interface MailLinks {
  webUrl: string;
  /** The page that switches this reader's mail off. */
  stopUrl: string;
}

/** Friday's mail is the last before Monday, so it is also sent for what falls due at the weekend. */
function isAnythingDueOrWrong(facts: ToDoFacts): boolean {
  const eveOfNextMail = plusDays(weekdayAfter(facts.today), -1);
  const sections = toDoOf({ ...facts, today: eveOfNextMail });
  return sections.some(
    ({ name, rows }) => !QUIET_SECTIONS.includes(name) && rows.some(isWorthReminding),
  );
}

/** A row can quote a comment of many lines. */
function asOneLine(text: string): string {
  const characters = [...text.replace(/\s+/g, " ")];
  const line = characters.slice(0, LONGEST_LINE).join("");
  return characters.length > LONGEST_LINE ? `${line}…` : line;
}

function onlyToolOf(row: ToDoRow): Tool | undefined {
  if ("tool" in row) return row.tool;
  return "tools" in row && row.tools.length === 1 ? row.tools[0] : undefined;
}

function rowText(row: ToDoRow, facts: ToDoFacts, webUrl: string): string {
  const { title, detail } = describeRow(row, facts);
  const tool = onlyToolOf(row);
  const url = tool && `${webUrl}/tools/${tool.id}`;
  return `- ${[asOneLine(title), asOneLine(detail), url].filter(Boolean).join("\n  ")}`;
}

function sectionTexts(sections: ToDoSection[], facts: ToDoFacts, webUrl: string): string[] {
  const rowsEach = Math.ceil(ROWS_TO_SHARE / sections.length);
  return sections.map(({ name, rows }) => {
    const lines = rows.slice(0, rowsEach).map((row) => rowText(row, facts, webUrl));
    const more = rows.length - rowsEach;
    if (more > 0) lines.push(`- ${t("And {{more}} more", { more })}`);
    return [SECTION_LABELS[name](), ...lines].join("\n");
  });
}

/** A member's To do as a short mail, in the reader's language. Null if nothing is due or wrong. */
export function morningMailOf(
  facts: ToDoFacts,
  { webUrl, stopUrl }: MailLinks,
): { subject: string; text: string } | null {
  if (!isAnythingDueOrWrong(facts)) return null;

  const sections = toDoOf(facts);
  const count = countToDo(sections);
  const companyName = facts.company.name;
  return {
    subject:
      count === 0
        ? t("Due this weekend at {{companyName}}", { companyName })
        : t("{{count}} things to do at {{companyName}}", {
            count,
            companyName,
            defaultValue_one: "{{count}} thing to do at {{companyName}}",
          }),
    text: [
      ...sectionTexts(sections, facts, webUrl),
      t("See it all in Toolhand:\n{{webUrl}}/to-do", { webUrl }),
      t("Stop the morning email:\n{{stopUrl}}", { stopUrl }),
    ].join("\n\n"),
  };
}
