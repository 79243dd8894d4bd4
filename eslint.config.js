const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const DEVICE_PACKAGES = [
  "@react-native-async-storage/async-storage",
  "expo-document-picker",
  "expo-file-system",
  "expo-audio",
];
const FRAMEWORK_PACKAGES = ["react", "react-*", "expo*", "@expo/*", "@reduxjs/*", "i18next"];

/** For each directory of src/, the other directories of src/ that it may import. */
const ALLOWED_IMPORTS = {
  app: ["screens", "components", "hooks", "context", "domain", "helpers"],
  screens: ["components", "hooks", "context", "domain", "helpers"],
  components: ["hooks", "context", "domain", "helpers"],
  hooks: ["context", "domain", "helpers"],
  context: ["domain", "helpers"],
  helpers: ["domain", "locales"],
  services: ["domain"],
  domain: [],
};

const importZones = [
  { target: "./src", from: ["./dev", "./test"] },
  { target: "./src/Root.js", from: "./src/services" },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: "./src",
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "screenshots/", "android/", "ios/"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ["src/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "__DEV__", "Iterator"],
      "no-restricted-properties": [
        "error",
        { property: "toSorted", message: "Hermes does not implement Array.prototype.toSorted." },
        { property: "groupBy", message: "Hermes does not implement groupBy." },
        { object: "Dimensions", message: "Use useLayout, which follows window resizes." },
        { object: "Alert", message: "Use the Dialog component." },
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!='Object'][property.name=/^(map|filter|reduce|some|every|find|flatMap|forEach|take|drop|toArray)$/]",
          message: "Hermes does not implement iterator helpers. Spread the iterator first.",
        },
      ],
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/services/**"],
    rules: { "no-restricted-imports": ["error", { paths: DEVICE_PACKAGES }] },
  },
  {
    files: ["src/domain/**"],
    rules: {
      "no-restricted-imports": ["error", { paths: DEVICE_PACKAGES, patterns: FRAMEWORK_PACKAGES }],
    },
  },
  {
    files: ["*.config.js", "dev/**", "test/**"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
