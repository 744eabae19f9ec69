import { bundleFunctions } from "./bundle";

const folder = "dist/functions";

bundleFunctions({ entry: "functions/index.ts", folder }).then(() => console.log(`Built ${folder}`));
