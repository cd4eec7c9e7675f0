const { execSync } = require("node:child_process");
const { existsSync } = require("node:fs");

// Every patch is for a package of the app, and a server-only install has none of those.
if (existsSync("node_modules/expo")) {
	execSync("patch-package --error-on-fail", { stdio: "inherit" });
}
