import { dueRemindersOf } from "@/domain/reminders/due-reminders";
import { aTool } from "@/tests/support/builders";
import { rentedUntil, viewFor } from "@/tests/support/reminders";
import { ana } from "@/tests/support/to-do";

const { companyZone, returnBy, now } = JSON.parse(process.argv[2]);
const view = viewFor(ana, [aTool(rentedUntil(returnBy, ana))], { timeZone: companyZone });

console.log(JSON.stringify(dueRemindersOf(view, Date.parse(now))[0]));
