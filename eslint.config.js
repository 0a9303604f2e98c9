import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP_FILES = ["index.js", "src/**/*.{js,jsx}"];
const NODE_FILES = [
  "*.config.{js,cjs}",
  "{benchmarks,dev,functions,scripts,test}/**/*.{js,jsx,cjs}",
];

const IMPORT_ZONES = [
  {
    target: ["./index.js", "./src", "./functions"],
    from: ["./dev", "./test", "./scripts", "./benchmarks"],
    message: "Production code must not import development code.",
  },
  {
    target: ["./index.js", "./src"],
    from: "./functions",
    except: ["./src/contracts"],
    message: "The app may import only the server's contracts.",
  },
  { target: "./functions", from: "./src", message: "functions/ is deployed without the app." },
  {
    target: "./functions/src/contracts",
    from: "./functions",
    except: ["./src/contracts", "./node_modules"],
    message: "Contracts are bundled into the app and must not import other server code.",
  },
  {
    target: ["./src/components", "./src/store", "./src/services", "./src/utils"],
    from: "./src/screens",
    message: "Shared code must not import a screen.",
  },
  {
    target: ["./src/store", "./src/services", "./src/utils"],
    from: "./src/components",
    message: "The store, services and utilities must not import a component.",
  },
];

const ENVIRONMENT_RESTRICTIONS = [
  {
    selector: "Identifier[name='__DEV__']",
    message: "Pass development behavior in through `services` from an entry point in dev/.",
  },
  {
    selector:
      "BinaryExpression:has(> MemberExpression[object.name='Platform']) > Literal[value='web'], SwitchStatement[discriminant.object.name='Platform'] > SwitchCase > Literal[value='web'], CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: "Pass browser behavior in through `services` from dev/preview.",
  },
];

const COLOR_PATTERN = String.raw`/^(#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|(rgb|hsl)a?\()/i`;
const COLOR_RESTRICTIONS = [
  `Literal[value=${COLOR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOR_PATTERN}]`,
  ":matches(Property[key.name=/color$/i], JSXAttribute[name.name=/(color|^fill|^stroke)$/i]) > Literal[value=/^(white|black|red|green|blue|yellow|orange|gr[ae]y)$/]",
].map((selector) => ({ selector, message: "Take colors from the theme." }));

export default defineConfig([
  globalIgnores(["**/.expo/", "**/dist/", ".cache/", "android/", "ios/"]),
  expoConfig,
  {
    languageOptions: { ecmaVersion: "latest" },
    // Unlike the `node` resolver, this one follows package `exports` and workspace links.
    settings: {
      "import/resolver": { typescript: { extensions: [".js", ".jsx", ".json"] } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      // With no type checker, only this rule finds the import of a name that is not exported.
      "import/named": "error",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: NODE_FILES, languageOptions: { globals: globals.node } },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
  {
    files: APP_FILES,
    rules: {
      "no-restricted-syntax": ["error", ...ENVIRONMENT_RESTRICTIONS, ...COLOR_RESTRICTIONS],
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: String.raw`^\.[./]*/functions/`,
              message: "Import from sentby-functions/contracts/.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["src/utils/theme.js"],
    rules: { "no-restricted-syntax": ["error", ...ENVIRONMENT_RESTRICTIONS] },
  },
  {
    files: ["functions/src/contracts/**"],
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(@?firebase|@google-cloud/)",
              message: "Contracts run in the app and on the server.",
            },
          ],
        },
      ],
    },
  },
]);
