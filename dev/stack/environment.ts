import { PROJECT_ID, type StackAddresses } from "./addresses";
import { LOOPBACK } from "./ports";

/** Without these, the server libraries look for a cloud host to get credentials from. */
const NO_CLOUD_HOST = {
  METADATA_SERVER_DETECTION: "none",
  AWS_EC2_METADATA_DISABLED: "true",
};

/** Points the server code of this process, and of any that it starts, at a stack. */
export function pointEnvironmentAt(stack: StackAddresses): void {
  Object.assign(process.env, {
    ...NO_CLOUD_HOST,
    TOOLHAND_STACK_PORT: String(stack.port("app")),

    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${stack.port("firestore")}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${stack.port("auth")}`,

    WEB_URL: stack.url("app"),
    SIGN_IN_SECRET: "a-secret-for-development-and-tests-only",
    SMTP_URL: `smtp://${LOOPBACK}:${stack.port("smtp")}`,
    MAIL_FROM: "Toolhand <no-reply@toolhand.test>",
    SUPPORT_EMAIL: "support@toolhand.test",
    S3_ENDPOINT: stack.url("bucket"),
    S3_REGION: "us-east-1",
    S3_BUCKET: "toolhand",
    S3_ACCESS_KEY_ID: "development",
    S3_SECRET_ACCESS_KEY: "development",
    AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: "true",
  });
}
