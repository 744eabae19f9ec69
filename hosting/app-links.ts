import appConfig from "@/app.json";

import LINKED_PATHS from "./linked-paths.json";

const { ios, android } = appConfig.expo;

/**
 * The files, by name, with which the web admin's host lets the phone apps open links in mail and on labels.
 * A platform whose signing identity is not set has no released app, and gets no file.
 */
export function appLinkFiles(settings: Record<string, string | undefined>): Map<string, unknown> {
  const { APPLE_TEAM_ID, ANDROID_CERT_SHA256 } = settings;
  const files = new Map<string, unknown>();

  if (APPLE_TEAM_ID) {
    const app = {
      appIDs: [`${APPLE_TEAM_ID}.${ios.bundleIdentifier}`],
      components: LINKED_PATHS.map((prefix) => ({ "/": `${prefix}*` })),
    };
    files.set("apple-app-site-association", { applinks: { details: [app] } });
  }
  if (ANDROID_CERT_SHA256) {
    const target = {
      namespace: "android_app",
      package_name: android.package,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256.split(",").map((print) => print.trim()),
    };
    files.set("assetlinks.json", [
      { relation: ["delegate_permission/common.handle_all_urls"], target },
    ]);
  }
  return files;
}
