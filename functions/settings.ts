import type { ServerSettings } from "./backend";
import type { BucketSettings } from "./s3-bucket";
import type { SmtpSettings } from "./smtp-mailer";

/** Kept in Secret Manager. Firebase puts them in a running function's environment with the rest. */
export const SECRET_NAMES = ["SIGN_IN_SECRET", "SMTP_URL", "S3_SECRET_ACCESS_KEY"];

export interface Settings {
  server: ServerSettings;
  smtp: SmtpSettings;
  bucket: BucketSettings;
}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  function required(name: string): string {
    const value = environment[name]?.trim();
    if (!value) throw new Error(`The setting ${name} is missing. See functions/.env.example.`);
    return value;
  }

  return {
    server: {
      signInSecret: required("SIGN_IN_SECRET"),
      webUrl: required("WEB_URL").replace(/\/$/, ""),
      supportEmail: required("SUPPORT_EMAIL"),
    },
    smtp: { url: required("SMTP_URL"), from: required("MAIL_FROM") },
    bucket: {
      endpoint: required("S3_ENDPOINT"),
      region: required("S3_REGION"),
      name: required("S3_BUCKET"),
      accessKeyId: required("S3_ACCESS_KEY_ID"),
      secretAccessKey: required("S3_SECRET_ACCESS_KEY"),
    },
  };
}
