const { readdirSync } = require("node:fs");

const CATALOGS = "domain/language/catalogs";

/** `npm run words` adds the source's new sentences to each catalog, and takes out those no longer used. */
module.exports = {
  input: [
    "{app,components,device,domain,functions,hooks,services,sync}/**/*.{ts,tsx}",
    "plugins/with-languages.js",
    "!domain/language/words.ts",
  ],
  output: `${CATALOGS}/$LOCALE.json`,
  locales: readdirSync(CATALOGS).map((file) => file.replace(".json", "")),
  keySeparator: false,
  namespaceSeparator: false,
  createOldCatalogs: false,
  sort: true,
  // Such as a call of `t` whose English is not written out, and so can't be found.
  failOnWarnings: true,
};
