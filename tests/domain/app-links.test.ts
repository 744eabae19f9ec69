import withSettings from "@/app.config";
import { appLinkFiles } from "@/hosting/app-links";

afterEach(() => jest.restoreAllMocks());

function configAt(webUrl) {
  jest.replaceProperty(process, "env", { EXPO_PUBLIC_WEB_URL: webUrl });
  return withSettings({ config: {} });
}

test("the iOS app claims the web admin's host", () => {
  expect(configAt("https://tools.example.com/").ios.associatedDomains).toEqual([
    "applinks:tools.example.com",
  ]);
});

test("the Android app claims only that host's links that are mailed or printed", () => {
  expect(configAt("https://tools.example.com").android.intentFilters).toMatchObject([
    {
      autoVerify: true,
      data: ["/join/", "/to-do", "/tools/", "/tags/"].map((pathPrefix) => ({
        scheme: "https",
        host: "tools.example.com",
        pathPrefix,
      })),
    },
  ]);
});

test("the host grants those links to the team's iOS app", () => {
  const file = appLinkFiles({ APPLE_TEAM_ID: "TEAM123456" }).get("apple-app-site-association");

  expect(file.applinks.details).toEqual([
    {
      appIDs: ["TEAM123456.com.toolhand.app"],
      components: [{ "/": "/join/*" }, { "/": "/to-do*" }, { "/": "/tools/*" }, { "/": "/tags/*" }],
    },
  ]);
});

test("the host trusts each Android signing certificate", () => {
  const [{ target }] = appLinkFiles({ ANDROID_CERT_SHA256: "AA:01, BB:02" }).get("assetlinks.json");

  expect(target).toMatchObject({
    package_name: "com.toolhand.app",
    sha256_cert_fingerprints: ["AA:01", "BB:02"],
  });
});

test("a platform with a blank setting gets no file", () => {
  expect(appLinkFiles({ APPLE_TEAM_ID: "" }).size).toBe(0);
});
