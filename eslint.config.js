const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = [
	"**/*.test.*",
	"**/testing/**",
	"e2e/**",
	"integration/**",
	"benchmarks/app/**",
];
const PHONE_FILES = ["index.ts", "App.tsx", "src/**", "contract/**"];

/** From the lowest layer to the highest. A layer imports only from itself and from lower ones. */
const LAYERS = [
	["contract"],
	["src/domain"],
	["src/store"],
	["src/audio", "src/focus", "src/media", "src/reminders", "src/sync", "src/widget"],
	["src/runtime"],
	["src/components", "src/hooks"],
	["src/screens"],
	["src/navigation"],
];
const layerZones = LAYERS.slice(0, -1).map((target, index) => ({
	target,
	from: LAYERS.slice(index + 1).flat(),
}));
const moduleZones = readdirSync(path.join(__dirname, "src/screens/modules")).map((name) => ({
	target: `src/screens/modules/${name}`,
	from: "src/screens/modules",
	except: [name],
}));
const productZones = [
	{ target: ["index.ts", "App.tsx", "src", "contract"], from: ["dev", "server"] },
	{ target: "server", from: ["dev", "src"] },
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const MISSING_HERMES_SELECTORS = [
	"MemberExpression[property.name='toSorted']",
	"MemberExpression[object.name=/^(Object|Map)$/][property.name='groupBy']",
	"MemberExpression[object.name='Array'][property.name='fromAsync']",
	"MemberExpression[object.name='Intl'][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]",
	// An iterator helper, such as map.values().filter().
	"MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!='next']",
];

module.exports = defineConfig([
	globalIgnores(["**/dist", "**/.expo", ".cache", "ios", "android", "test-results"]),
	expoConfig,
	{
		settings: { "import/resolver": { typescript: true }, "import/internal-regex": "^@(dev)?/" },
		rules: {
			// tsc reports these, and each rule would parse every imported package again.
			"import/namespace": "off",
			"import/default": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
			"import/order": [
				"error",
				{
					groups: ["builtin", "external", "internal", "parent", "sibling"],
					alphabetize: { order: "asc", caseInsensitive: true },
					"newlines-between": "never",
				},
			],
		},
	},
	{ files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
	{
		files: ["**/*.{ts,tsx}"],
		extends: [typescriptEslint.configs.recommended],
		rules: { "@typescript-eslint/consistent-type-imports": "error" },
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TEST_FILES,
		rules: {
			"@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
			"@typescript-eslint/no-non-null-assertion": "error",
			"import/no-cycle": ["error", { ignoreExternal: true }],
			"import/no-restricted-paths": [
				"error",
				{ zones: [...layerZones, ...moduleZones, ...productZones] },
			],
			"no-nested-ternary": "error",
		},
	},
	{
		files: PHONE_FILES,
		ignores: TEST_FILES,
		rules: {
			"no-restricted-globals": [
				"error",
				...["crypto", "Iterator", "Buffer"].map((name) => ({ name, message: HERMES_MESSAGE })),
			],
			"no-restricted-syntax": [
				"error",
				...MISSING_HERMES_SELECTORS.map((selector) => ({ selector, message: HERMES_MESSAGE })),
			],
			"no-restricted-imports": [
				"error",
				...["lodash", "date-fns", "@expo/vector-icons"].map((name) => ({
					name,
					message: "Import a subpath: Metro bundles all of a package's index.",
				})),
			],
		},
	},
]);
