import js from "@eslint/js";
import { defineConfig } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import importSort from "eslint-plugin-simple-import-sort";
import globals from "globals";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}"];

/** Each directory of src/lib may import only itself and those after it. */
const LAYERS = [
  ["components"],
  ["hooks"],
  ["stores"],
  ["data"],
  ["services", "lexicon"],
  ["text"],
];

const SOURCE_IMPORT_RULES = [
  {
    group: ["@/dev/*", "@/tests/*", "@/scripts/*", "@/src/app/*"],
    message: "The app's source imports neither tooling nor routes.",
  },
  { regex: "^\\.", message: 'Import by the "@/" alias.' },
  { regex: "^expo-constants", message: "Only expo-router needs it." },
];

const DEVICE_IMPORT_RULE = {
  regex:
    "^(axios|@sentry/|@react-native-async-storage/|@react-native-community/netinfo|expo-(?!router|font|status-bar)|@/src/lib/services/adapters/)",
  message:
    "Only adapters import these, and only an entry point imports adapters.",
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [...SOURCE_IMPORT_RULES, ...patterns] },
      ],
    },
  };
}

function createLayerRule(directory) {
  const layerIndex = LAYERS.findIndex((layer) => layer.includes(directory));
  const forbiddenDirectories = LAYERS.slice(0, layerIndex + 1)
    .flat()
    .filter((name) => name !== directory);
  return {
    group: [
      "@/src/app/*",
      ...forbiddenDirectories.map((name) => `@/src/lib/${name}/*`),
    ],
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  };
}

const HERMES_MESSAGE = "Hermes lacks this at run time.";
const MISSING_IN_HERMES = [
  { property: "toSorted" },
  { object: "Object", property: "groupBy" },
  { object: "Map", property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  ...[
    "RelativeTimeFormat",
    "PluralRules",
    "Segmenter",
    "ListFormat",
    "DisplayNames",
    "Locale",
  ].map((property) => ({ object: "Intl", property })),
];
const ITERATOR_HELPER_CALL =
  "CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|find|some|every|forEach|take|drop|toArray)$/]" +
  "[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]" +
  ":not([callee.object.callee.object.name='Object'])";

export default defineConfig(
  {
    ignores: [
      "**/.expo",
      "dist",
      "android",
      "ios",
      "server",
      "src/lib/services/api-schema.ts",
      "**/expo-env.d.ts",
    ],
  },
  js.configs.recommended,
  {
    plugins: { "import-sort": importSort },
    rules: { eqeqeq: "error", "import-sort/imports": "error" },
  },
  { files: ["**/*.{js,mjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    languageOptions: {
      parserOptions: {
        project: "./tsconfig.json",
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
      "@typescript-eslint/switch-exhaustiveness-check": [
        "error",
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: TEST_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        "window",
        "document",
        "localStorage",
        "navigator",
        "location",
        "Iterator",
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((api) => ({
          ...api,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(["src/**"], [DEVICE_IMPORT_RULE]),
  restrictImports(["src/entry.ts"], []),
  LAYERS.flat().map((directory) =>
    restrictImports(
      [`src/lib/${directory}/**`],
      [DEVICE_IMPORT_RULE, createLayerRule(directory)],
    ),
  ),
  restrictImports(
    ["src/lib/services/adapters/**"],
    [createLayerRule("services")],
  ),
);
