import { initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";

import type { Backend } from "./backend";
import type { ReceiptChecker } from "./plan/receipt-checker";
import { createS3Bucket } from "./s3-bucket";
import { readSettings } from "./settings";
import { createSmtpMailer } from "./smtp-mailer";

/** The real parts, at the addresses that the environment gives. A missing setting throws. */
export function createBackend(receiptChecker: ReceiptChecker): Backend {
  const settings = readSettings(process.env);
  const app = initializeApp();
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    mailer: createSmtpMailer(settings.smtp),
    bucket: createS3Bucket(settings.bucket),
    receiptChecker,
    settings: settings.server,
    now: Date.now,
  };
}
