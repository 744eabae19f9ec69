const expoConfig = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");
const globals = require("globals");

const noImportCycle = require("./dev/lint/no-import-cycle");
const noLooseWords = require("./dev/lint/no-loose-words");

const REACT = ["react", "react-native", "react-native-.*", "expo", "expo-.*"];
const FIREBASE = ["firebase", "firebase-admin", "firebase-functions"];
const NOT_SHIPPED = ["@/dev", "@/tests"];
const NOT_THE_APP = [...NOT_SHIPPED, "@/functions", "@/device/phone", "@/device/browser"];
const SCREEN_SIDE = ["@/app", "@/components", "@/hooks"];
const BEHIND_HOOKS = ["@/sync", "@/stores", "@/hooks/use-workspace"];

/** Imports run one way. Each row is a layer and what it may not import. */
const LAYERS = [
  ["index*.ts", [...NOT_SHIPPED, "@/functions"]],
  ["app/**", [...NOT_THE_APP, ...FIREBASE]],
  ["{components,theme}/**", [...NOT_THE_APP, ...FIREBASE, "@/app"]],
  ["app/screens/**", [...NOT_THE_APP, ...FIREBASE, ...BEHIND_HOOKS]],
  ["components/**/*.tsx", [...NOT_THE_APP, ...FIREBASE, ...BEHIND_HOOKS, "@/app"]],
  ["hooks/**", [...NOT_THE_APP, ...FIREBASE, "@/app", "@/components"]],
  ["sync/**", [...NOT_THE_APP, ...FIREBASE, ...SCREEN_SIDE, ...REACT]],
  ["stores/**", [...NOT_THE_APP, ...FIREBASE, ...SCREEN_SIDE, ...REACT, "@/sync"]],
  ["services/**", [...NOT_THE_APP, ...SCREEN_SIDE, ...REACT, "@/sync", "@/stores"]],
  ["device/**", [...NOT_SHIPPED, ...SCREEN_SIDE, "@/functions", "@/sync", "@/stores"]],
  ["functions/**", [...REACT, "firebase", "@/(?!domain|functions|package.json).*"]],
  ["domain/**", [...REACT, ...FIREBASE, "@/(?!domain).*"]],
  ["dev/**/*.{ts,tsx}", ["@/tests"]],
];

function layerRule([files, forbidden]) {
  const patterns = [
    { regex: `^(${forbidden.join("|")})(/|$)`, message: "See the layers in docs/architecture.md." },
    { regex: "^\\.\\./", message: "Import other folders through the @/ alias." },
  ];
  return { files: [files], rules: { "no-restricted-imports": ["error", { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".scratch/", "**/android/", "**/ios/"] },
  expoConfig,
  {
    rules: {
      // TypeScript checks what these rules check, and they take most of a lint run.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/default": "off",
      "no-nested-ternary": "error",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["tests/**"],
    plugins: {
      toolhand: { rules: { "no-import-cycle": noImportCycle, "no-loose-words": noLooseWords } },
    },
    rules: {
      "toolhand/no-import-cycle": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["{app,components,device,domain,functions,hooks,services,stores,sync}/**/*.{ts,tsx}"],
    // The operator's command is in English only. The two hooks name routes, and show nothing.
    ignores: ["functions/operator/**", "app/use-{first-tab,reminders}.ts"],
    rules: { "toolhand/no-loose-words": "error" },
  },
  {
    files: ["functions/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "CallExpression[callee.property.name='update'] MemberExpression[property.name='doc'][object.property.name=/^(members|people|projects|categories|requests|tools)$/]",
          message:
            "No phone would hear of this change. Use updateMirrored, or saveTool for a tool.",
        },
      ],
    },
  },
  { files: ["**/*.js"], languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  ...LAYERS.map(layerRule),
]);
