const LINKED_PATHS = require("./hosting/linked-paths.json");

/** Adds to app.json what depends on a setting: the links in mail and on printed labels open the app. */
module.exports = ({ config }) => {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  // The app reports a missing setting when it starts.
  if (!webUrl) return config;

  const { hostname } = new URL(webUrl);
  const appLinks = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: LINKED_PATHS.map((pathPrefix) => ({ scheme: "https", host: hostname, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [appLinks] },
  };
};
