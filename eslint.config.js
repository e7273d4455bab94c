const { defineConfig } = require("eslint/config")
const expoConfig = require("eslint-config-expo/flat")
const typescriptEslint = require("typescript-eslint")

const SHIPPED_FILES = ["index.tsx", "{app,components,lib,platform,modules}/**/*.{ts,tsx}"]
const TEST_FILES = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"]

const IMPORT_ZONES = [
  { target: "./lib", from: ["./app", "./components", "./platform", "./modules"] },
  { target: "./components", from: ["./app", "./platform", "./modules"] },
  { target: "./app", from: ["./platform", "./modules"] },
  { target: "./components/ui", from: "./components", except: ["./ui"] },
  { target: "./platform", from: ["./app", "./components"] },
  { target: "./platform", from: "./lib", except: ["./services"] },
  { target: "./lib/!(workflows)/**", from: "./lib/workflows" },
  {
    target: ["./index.tsx", "./app", "./components", "./lib", "./platform", "./modules"],
    from: ["./dev", "./test", "./e2e", "./benchmarks", "./scripts"],
  },
]

const HERMES_MESSAGE = "Hermes does not implement this."
const MISSING_HERMES_GLOBALS = [
  "Buffer",
  "Temporal",
  "WebAssembly",
  "crypto",
  "document",
  "localStorage",
]
const MISSING_INTL_MEMBERS = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
  "supportedValuesOf",
]
const MISSING_HERMES_PROPERTIES = [
  { object: "Array", property: "fromAsync" },
  { object: "RegExp", property: "escape" },
  ...MISSING_INTL_MEMBERS.map(property => ({ object: "Intl", property })),
  ...["toSorted", "toBase64", "fromBase64", "toHex", "fromHex", "formatRange", "formatToParts"].map(
    property => ({ property }),
  ),
]
const MISSING_HERMES_SYNTAX = [
  "Literal[regex.flags=/v/]",
  "Property[key.name=/^(signDisplay|notation)$/]",
].map(selector => ({ selector, message: HERMES_MESSAGE }))

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket"]

const BARREL_IMPORTS = ["lucide-react-native", "date-fns"].map(name => ({
  name,
  allowTypeImports: true,
  message: "Import by subpath: Metro bundles the whole package otherwise.",
}))
const UI_PRIMITIVE_IMPORTS = [
  {
    name: "react-native",
    importNames: [
      "Alert",
      "Button",
      "Modal",
      "Pressable",
      "Switch",
      "Text",
      "TextInput",
      "TouchableOpacity",
    ],
  },
  { name: "@gorhom/bottom-sheet" },
].map(restriction => ({ ...restriction, message: "Use the component from components/ui." }))
const UI_LITERAL_SYNTAX = [
  {
    selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
    message: "Use a token from lib/theme.",
  },
  { selector: "JSXText[value=/[a-z]/i]", message: "Put user-facing text in the catalog." },
]

module.exports = defineConfig([
  {
    ignores: [
      "**/dist",
      "**/.expo",
      "ios",
      "android",
      "dev/public/vendor",
      "lib/database/migrations",
      "uniwind-env.d.ts",
    ],
  },
  expoConfig,
  {
    // The import rules would otherwise parse every imported package.
    settings: { "import/ignore": ["node_modules"], "import/internal-regex": "^@/" },
    rules: {
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  // Node runs these files, so no bundler has to inline their environment variables.
  { files: ["**/*.mts", "test/**"], rules: { "expo/no-env-var-destructuring": "off" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["dev/public/**"],
    rules: { "import/no-unresolved": ["error", { ignore: ["^./vendor/"] }] },
  },
  {
    files: ["**/*.{ts,tsx,mts}"],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: "./tsconfig.json", tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      "@typescript-eslint/no-non-null-assertion": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-nodejs-modules": "error",
      "import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
      "no-restricted-globals": [
        "error",
        ...MISSING_HERMES_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map(name => ({ name, message: "Sheaf makes no network request." })),
      ],
      "no-restricted-imports": ["error", { paths: BARREL_IMPORTS }],
      "no-restricted-properties": [
        "error",
        ...MISSING_HERMES_PROPERTIES.map(restriction => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
      "no-restricted-syntax": ["error", ...MISSING_HERMES_SYNTAX],
    },
  },
  {
    files: ["{app,components}/**/*.{ts,tsx}"],
    ignores: TEST_FILES,
    rules: { "no-restricted-syntax": ["error", ...MISSING_HERMES_SYNTAX, ...UI_LITERAL_SYNTAX] },
  },
  {
    files: ["{app,components}/**/*.{ts,tsx}"],
    ignores: [...TEST_FILES, "components/ui/**"],
    rules: {
      "no-restricted-imports": ["error", { paths: [...BARREL_IMPORTS, ...UI_PRIMITIVE_IMPORTS] }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // A fake is async without awaiting, and Vitest's asymmetric matchers are typed as any.
      "@typescript-eslint/require-await": "off",
      "@typescript-eslint/no-unsafe-assignment": "off",
    },
  },
])
