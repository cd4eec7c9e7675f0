import { test as baseTest, expect, type Page } from "@playwright/test";
import { DOUBLE_TAP_INTERVAL_MS } from "@/theme/metrics";
import { buildLogin, type Login } from "@dev/testing/logins";
import { startTestServer, type TestServer } from "@dev/testing/server/startTestServer";
import { API_PORT } from "../../playwright.config";

/** A hobby name of the maximum length. */
export const LONG_NAME = "Botanical watercolour illustration study";

/** Runs the real server for every test, and fails a test whose page warns or throws. */
export const test = baseTest.extend<object, { server: TestServer }>({
	server: [
		// eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
		async ({}, runTests) => {
			const server = await startTestServer({ port: API_PORT, hasCors: true, hasInbox: true });
			await runTests(server);
			await server.stop();
		},
		{ scope: "worker", auto: true },
	],
	async page({ page }, runTest) {
		const pageErrors: string[] = [];
		page.on("pageerror", (error) => pageErrors.push(error.message));
		page.on("console", (message) => {
			// Chromium itself logs each request that a test makes fail.
			if (
				["warning", "error"].includes(message.type()) &&
				!message.text().startsWith("Failed to load resource")
			) {
				pageErrors.push(message.text());
			}
		});
		page.on("dialog", (dialog) => dialog.accept());
		await runTest(page);
		expect(pageErrors).toEqual([]);
	},
});

/** Clicks the last match, which belongs to the topmost screen. */
export async function clickControl(page: Page, name: string | RegExp, role = "button") {
	// The app ignores a second tap on the same point within this interval.
	await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
	await page.getByRole(role, { name, exact: true }).last().click();
}

export async function submitLogin(page: Page, { email, password }: Login, buttonName = "Sign in") {
	await page.getByRole("textbox", { name: "E-mail" }).last().fill(email);
	await page.getByRole("textbox", { name: "Password" }).last().fill(password);
	await clickControl(page, buttonName);
}

/** Opens the app on a phone that has never had an account, and signs in. */
export async function signIn(page: Page, login: Login) {
	await page.goto("/");
	await clickControl(page, "I already have an account");
	await submitLogin(page, login);
}

/** Signs up and adds Guitar at 3 a week, which plans a session for today. */
export async function signUpWithHobby(page: Page) {
	const login = buildLogin();
	await page.goto("/");
	await clickControl(page, "Get started");
	await submitLogin(page, login, "Create account");
	await clickControl(page, "Add a hobby");
	await page.getByRole("textbox", { name: "Name" }).fill("Guitar");
	await clickControl(page, "Save");
	return login;
}

export function openTodaySession(page: Page) {
	return page
		.getByRole("button", { name: /^Guitar, / })
		.first()
		.click({ position: { x: 30, y: 30 } });
}
