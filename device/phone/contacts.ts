import { Contact, requestPermissionsAsync } from "expo-contacts";

import type { PickedContact } from "@/device/device";
import { AppError } from "@/domain/app-error";

export async function pickContact(): Promise<PickedContact | null> {
  const { granted } = await requestPermissionsAsync();
  if (!granted) {
    throw new AppError("not-allowed", "Allow Contacts in Settings, or type the address.");
  }
  const contact = await Contact.presentPicker();
  if (!contact) return null;

  const [name, emails] = await Promise.all([contact.getFullName(), contact.getEmails()]);
  return { name, emails: emails.flatMap(({ address }) => address ?? []) };
}
