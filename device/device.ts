import type { Persistence } from "firebase/auth";
import type { ComponentType } from "react";

import type { DueReminder } from "@/domain/reminders/due-reminders";
import type { FileStore, LockFolder } from "@/services/file-store";
import type { Uploader } from "@/services/media-store";

export interface DayProps {
  label: string;
  /** A calendar day: "2027-01-31". */
  value: string;
  /** A browser gives "" while the day is half typed. */
  onChange: (day: string) => void;
  latest?: string;
}

/** A field to type in, a dialog that the system shows, or a calendar for the app to show. */
export type DatePicker =
  | { type: "input"; Input: ComponentType<DayProps> }
  | { type: "dialog"; open: (props: DayProps) => void }
  | { type: "calendar"; Calendar: ComponentType<DayProps> };

export interface PickedContact {
  name: string;
  emails: string[];
}

export type FileFormat = "csv" | "pdf";

export interface SharedFile {
  name: string;
  format: FileFormat;
  /** The text of a CSV, or a PDF in base64. */
  content: string;
}

/** Notifications that the system shows even while the app is closed. Each call can be repeated. */
export interface Reminders {
  /** Replaces the last reminder of unsent work. It does nothing unless notifications are allowed. */
  scheduleReminder: (time: number) => Promise<void>;
  /** Also takes away a reminder that is showing. */
  cancelReminder: () => Promise<void>;
  /** Replaces those that are scheduled. An empty list also takes away any that are showing. */
  setDueReminders: (reminders: readonly DueReminder[]) => Promise<void>;
  /** Also reports the tap that started the app. The result stops listening. */
  onDueReminderTap: (listener: () => void) => () => void;
  /** Shows the system's prompt for notifications, once in the life of an install. */
  askToRemind: () => Promise<void>;
}

/** What the system does even while the app is closed: it reminds, and it sends unsent work. */
export interface Background extends Reminders {
  scheduleSending: () => Promise<void>;
  cancelSending: () => Promise<void>;
}

/** The few things that a phone and a browser do differently. Null means this device can't. */
export interface Device {
  /** False in a browser, where a draft on disk may belong to a form that is open in another tab. */
  hasOneWindow: boolean;
  files: FileStore;
  lockFolder: LockFolder;
  /** Frees a temporary copy, such as the camera's original once it has been resized. */
  removeCached: (uri: string) => Promise<void>;
  /** Puts a transparent picture on white, since a JPEG shows it on black. Others keep their URI. */
  fillTransparency: (uri: string) => Promise<string>;
  uploader: Uploader;
  thumbnailCapBytes: number;
  sessionPersistence: Persistence;
  background: Background | null;
  datePicker: DatePicker;
  /** Reads a file that the user picked. */
  readBase64: (uri: string) => Promise<string>;
  /** The share sheet on a phone, a download in a browser. */
  shareFile: (file: SharedFile) => Promise<void>;
  /** Deletes the copies that `shareFile` made. A browser keeps none. */
  removeSharedFiles: (() => Promise<void>) | null;
  /** Offers a message to the system's share sheet. */
  shareText: ((text: string) => Promise<unknown>) | null;
  /** Resolves with null if the user backs out. */
  pickContact: (() => Promise<PickedContact | null>) | null;
  /** Opens the app's page in the system's settings, where a permission can be given. */
  openSettings: (() => Promise<void>) | null;
  /** Loads the newest version of the app. A phone gets that from its app store. */
  reload: (() => void) | null;
  /** The app's page in this phone's store. */
  storeUrl: string | null;
  /** Has a browser ask before a reload or a closed tab, until the result is called. */
  askBeforeClosing: (() => () => void) | null;
  /** Calls `focusField` whenever typing would otherwise go to no field, until the result is called. */
  claimStrayTyping: (focusField: () => void) => () => void;
  /** False in a browser, where expo-camera reports the wrong bounds for a barcode. */
  locatesBarcodes: boolean;
  /** The lines of text in a photo. */
  readPlate: ((uri: string) => Promise<string[]>) | null;
}
