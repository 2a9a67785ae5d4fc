import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import { configs as typescriptConfigs } from "typescript-eslint";

const MOBILE_SOURCE = "apps/mobile/src";
const API_SOURCE = "apps/api/src";

// Imports run one way. Each zone names the files (target) that may not import others (from).
const IMPORT_ZONES = [
  { target: [MOBILE_SOURCE, "apps/mobile/index.tsx", API_SOURCE], from: ["dev", "apps/api/dev"] },
  { target: "packages/core", from: "apps" },
  { target: MOBILE_SOURCE, from: "apps/api" },
  { target: MOBILE_SOURCE, from: `${MOBILE_SOURCE}/services/device` },
  { target: `${MOBILE_SOURCE}/features`, from: `${MOBILE_SOURCE}/app` },
  {
    target: ["ui", "api", "format", "services"].map((name) => `${MOBILE_SOURCE}/${name}`),
    from: [`${MOBILE_SOURCE}/app`, `${MOBILE_SOURCE}/features`],
  },
  { target: `${MOBILE_SOURCE}/api`, from: `${MOBILE_SOURCE}/ui` },
  { target: `${API_SOURCE}/!(routes)/**`, from: `${API_SOURCE}/routes/**` },
];

const BARREL_IMPORTS = ["date-fns", "lucide-react-native"].map((name) => ({
  name,
  allowTypeImports: true,
  message: "Import by path: Metro bundles everything that an index file exports.",
}));

// The browser preview and Node have these, so no test would notice that a phone does not.
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  ...["DisplayNames", "ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter"].map(
    (property) => ({ object: "Intl", property }),
  ),
].map((member) => ({ ...member, message: "Hermes does not implement it." }));

export default defineConfig(
  globalIgnores([
    "**/dist",
    "**/.expo",
    "**/expo-env.d.ts",
    "apps/mobile/{android,ios}",
    `${MOBILE_SOURCE}/api/generated`,
    "e2e/output",
  ]),
  js.configs.recommended,
  expoConfig,
  {
    files: ["**/*.{ts,tsx}"],
    extends: [typescriptConfigs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
      // TypeScript checks these, and does so faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-unresolved": "off",
    },
  },
  {
    settings: {
      "import/resolver": { typescript: { project: "apps/mobile/tsconfig.json" } },
    },
    rules: { "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }] },
  },
  {
    files: [`${MOBILE_SOURCE}/**`],
    rules: { "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }] },
  },
  {
    files: [`${MOBILE_SOURCE}/**`, "packages/core/src/**"],
    rules: { "no-restricted-properties": ["error", ...MISSING_IN_HERMES] },
  },
  {
    files: [`${MOBILE_SOURCE}/services/device/**`],
    rules: { "import/no-restricted-paths": "off" },
  },
  {
    files: ["apps/api/**", "e2e/**"],
    // These run under Node, where React's and Metro's rules do not apply.
    rules: { "expo/no-dynamic-env-var": "off", "react-hooks/rules-of-hooks": "off" },
  },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
);
