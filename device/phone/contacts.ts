import { Contact, requestPermissionsAsync } from "expo-contacts";

import type { PickedContact } from "@/device/device";
import { AppError } from "@/domain/app-error";
import { t } from "@/domain/language/words";

/** iOS reports the pick while its picker is still on screen, and shows no sheet until it has gone. */
const PICKER_EXIT_MS = 600;

/** iOS lets the user share only some contacts, yet its picker still offers them all. */
function notShared(): never {
  throw new AppError("not-allowed", t("Allow this contact in Settings, or type the address."));
}

export async function pickContact(): Promise<PickedContact | null> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) {
    throw new AppError("not-allowed", t("Allow Contacts in Settings, or type the address."));
  }
  const contact = await Contact.presentPicker();
  if (!contact) return null;

  const [name, emails] = await Promise.all([contact.getFullName(), contact.getEmails()]).catch(
    notShared,
  );
  await new Promise((resolve) => setTimeout(resolve, PICKER_EXIT_MS));
  return { name, emails: emails.flatMap(({ address }) => address ?? []) };
}
