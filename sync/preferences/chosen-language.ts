import { type Language, languageField } from "@/domain/language/locale";
import type { FileStore } from "@/services/file-store";
import { fileFormat } from "@/sync/file-format";

// It belongs to the device and not to a user, because the sign-in screen needs it too.

const PATH = "language.json";
const languageFile = fileFormat(1, languageField);

/** Null until someone overrides the device's own language. */
export function readChosenLanguage(files: FileStore): Promise<Language | null> {
  return languageFile.read(files, PATH);
}

export function keepChosenLanguage(files: FileStore, language: Language): Promise<void> {
  return languageFile.write(files, PATH, language);
}
