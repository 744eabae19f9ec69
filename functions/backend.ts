import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

import type { MailOutcome } from "@/domain/account/mail-outcome";
import type { ReceiptChecker } from "@/functions/plan/receipt-checker";

export interface Mail {
  to: string;
  subject: string;
  /** Mail is plain text, so nothing that a user typed can become markup. */
  text: string;
  /** A POST to this address stops mail of this kind. Mail programs show a button for it. */
  unsubscribeUrl?: string;
}

export interface Mailer {
  /** Never rejects. If the mail is not sent, it logs why. */
  send(mail: Mail): Promise<MailOutcome>;
}

export interface Bucket {
  signUpload(key: string, bytes: number, lifetimeMs: number): Promise<string>;
  signDownload(key: string, lifetimeMs: number): Promise<string>;
  /** Rejects when the bucket can't say. */
  has(key: string): Promise<boolean>;
  /** Null if there is no such object. */
  read(key: string): Promise<Uint8Array | null>;
  deleteAllUnder(prefix: string): Promise<void>;
}

export interface ServerSettings {
  /** The key of the hash that sign-in codes are stored under. */
  signInSecret: string;
  /** Where the web admin is served. Links in mail point there. */
  webUrl: string;
  supportEmail: string;
}

/** Everything that a function is handed. Each entry builds its own. */
export interface Backend {
  db: Firestore;
  auth: Auth;
  mailer: Mailer;
  bucket: Bucket;
  receiptChecker: ReceiptChecker;
  settings: ServerSettings;
  now(): number;
}
