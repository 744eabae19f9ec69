/** Adds to app.json what depends on a setting: invite links to the web admin open the app. */
module.exports = ({ config }) => {
  const webUrl = process.env.EXPO_PUBLIC_WEB_URL;
  // The app reports a missing setting when it starts.
  if (!webUrl) return config;

  const { hostname } = new URL(webUrl);
  const inviteLinks = {
    action: "VIEW",
    autoVerify: true,
    category: ["BROWSABLE", "DEFAULT"],
    data: [{ scheme: "https", host: hostname, pathPrefix: "/join/" }],
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...config.android, intentFilters: [inviteLinks] },
  };
};
