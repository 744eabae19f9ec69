import { execFileSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const CATALOGS = "domain/language/catalogs";
const APP_DELEGATE = "ios/Toolhand/AppDelegate.swift";
const INFO_PLIST = "ios/Toolhand/Info.plist";
const MAIN_APPLICATION = "android/app/src/main/java/com/toolhand/app/MainApplication.kt";

const copy = mkdtempSync(path.join(tmpdir(), "toolhand-prebuild-"));
const generated = (file: string) => readFileSync(path.join(copy, file), "utf8");

// Prebuild only writes source files, so it needs neither Xcode nor the Android SDK.
beforeAll(() => {
  const folders = ["assets", "hosting", "plugins", CATALOGS];
  for (const name of ["app.json", "app.config.js", "package.json", ...folders]) {
    cpSync(name, path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(copy, "node_modules"));
  const template = path.resolve("node_modules/expo/template.tgz");
  execFileSync("npx", ["expo", "prebuild", "--no-install", "--template", template], {
    cwd: copy,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
});

afterAll(() => rmSync(copy, { recursive: true }));

describe("the generated iOS project", () => {
  test("uses the scene life cycle, which iOS 27 demands at launch", () => {
    expect(generated(INFO_PLIST)).toContain("<string>EXExpoAppSceneDelegate</string>");
    expect(generated(APP_DELEGATE)).toContain("ExpoReactNativeFactoryProvider");
  });

  test("has the sentence on motion data that App Store Connect demands", () => {
    expect(generated(INFO_PLIST)).toMatch(/NSMotionUsageDescription<\/key>\s*<string>Toolhand/);
  });

  test("has every permission prompt in Spanish", () => {
    // Only a development build asks for the local network, to find Metro.
    const prompts = generated(INFO_PLIST).match(/NS(?!LocalNetwork)\w+UsageDescription/g);
    const spanish = generated("ios/Toolhand/Supporting/es.lproj/InfoPlist.strings");

    expect(spanish.match(/NS\w+UsageDescription/g)?.sort()).toEqual(prompts?.sort());
    expect(spanish).toContain("Toolhand usa la cámara");
  });

  test("offers each language in the system's settings", () => {
    expect(generated(INFO_PLIST)).toMatch(
      /CFBundleLocalizations<\/key>\s*<array>\s*<string>en<\/string>\s*<string>es</,
    );
  });

  test("may run the background task", () => {
    expect(generated(INFO_PLIST)).toContain("<string>processing</string>");
    expect(generated(INFO_PLIST)).toContain("com.expo.modules.backgroundtask.processing");
  });

  test("starts JavaScript when it is launched with no window", () => {
    expect(generated(APP_DELEGATE)).toMatch(/window == nil \{\s*\S+initializeReactHost/);
  });

  test("keeps the documents folder out of iCloud backups", () => {
    expect(generated(APP_DELEGATE)).toMatch(/\.documentDirectory[^]+isExcludedFromBackup = true/);
  });

  test("needs no push capability", () => {
    expect(generated("ios/Toolhand/Toolhand.entitlements")).not.toContain("aps-environment");
  });
});

describe("the generated Android project", () => {
  test("turns on socket pings before React Native makes its HTTP client", () => {
    expect(generated(MAIN_APPLICATION)).toMatch(
      /setOkHttpClientFactory[^]+pingInterval[^]+loadReactNative\(this\)/,
    );
  });

  test("offers each language in the system's settings", () => {
    expect(generated("android/app/src/main/res/xml/locales_config.xml")).toMatch(/"en"[^]+"es"/);
  });

  test("is left out of backups", () => {
    expect(generated("android/app/src/main/AndroidManifest.xml")).toContain('allowBackup="false"');
  });

  test("has the model that reads plates built in", () => {
    expect(generated("android/app/build.gradle")).toContain("com.google.mlkit:text-recognition");
  });
});
