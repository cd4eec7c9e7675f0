const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const typescriptEslint = require("typescript-eslint");

const TEST_FILES = ["**/*.test.*", "dev/testing/**", "tests/**", "benchmarks/app/**"];
const PHONE_FILES = ["index.ts", "App.tsx", "src/**", "contract/**"];

/** From the lowest layer to the highest. A layer imports only from itself and from lower ones. */
const APP_LAYERS = [
	["theme", "utils"],
	["domain"],
	["i18n", "services", "settings", "types"],
	["store"],
	["observers"],
	["runtime"],
	["hooks"],
	["components"],
	["screens"],
	["navigation"],
	["device"],
];

/** A server directory imports only from itself and from those before it. */
const SERVER_LAYERS = [
	"config.ts",
	"database",
	"http",
	"push",
	"pages",
	"users",
	"auth",
	"records",
	"hobbies",
	"timeOff",
	"sessions",
	"media",
	"sync",
	"account",
	"password",
	"privacy",
	"health",
].map((name) => [name]);

function listDirectories(parentPath) {
	return readdirSync(path.join(__dirname, parentPath), { withFileTypes: true })
		.filter((entry) => entry.isDirectory())
		.map(({ name }) => name);
}

/** A directory of `rootPath` that is in none of `layers` can import only from itself. */
function createLayerZones(rootPath, layers) {
	return listDirectories(rootPath).map((name) => {
		const layerIndex = layers.findIndex((layer) => layer.includes(name));
		const importableNames = layerIndex === -1 ? [name] : layers.slice(0, layerIndex + 1).flat();
		return { target: `${rootPath}/${name}`, from: rootPath, except: importableNames };
	});
}

const IMPORT_ZONES = [
	...createLayerZones("src", APP_LAYERS),
	...createLayerZones("server/src", SERVER_LAYERS),
	// Screen modules have no layers: none imports another.
	...createLayerZones("src/screens/modules", []),
	{
		target: ["src/screens", "src/components", "src/hooks", "src/navigation"],
		from: ["src/store/tables", "src/store/persistence"],
		message: "Read the store through a selector.",
	},
	{ target: ["index.ts", "App.tsx", "src", "contract"], from: "server" },
	{ target: ["contract", "server"], from: "src" },
	{
		target: ["index.ts", "App.tsx", "src", "contract", "server"],
		from: ["benchmarks", "dev", "scripts", "tests"],
	},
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
			"import/no-restricted-paths": ["error", { zones: IMPORT_ZONES }],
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
