import { expect } from "@playwright/test";
import { buildLogin, NEW_PASSWORD } from "@dev/testing/logins";
import { clickControl, signUpWithHobby, submitLogin, test } from "./fixtures";

test("acceptance check 12: the mailed link opens Set New Password on a cold start, then Home", async ({
	page,
	request,
	server,
}) => {
	const login = buildLogin();
	await request.post(`${server.url}/auth/signup`, { data: login });
	await page.goto("/");
	await clickControl(page, "I already have an account");
	await page.getByRole("textbox", { name: "E-mail" }).fill(login.email);
	await clickControl(page, "Forgot password?");
	await clickControl(page, "Send link");
	await page.getByText("Check your e-mail").waitFor();
	const [link] = /whittle:\/\/\S+/.exec((await server.waitForMail(login.email)).text);

	await page.goto("about:blank");
	await page.goto(`/#${link}`);
	await page.getByRole("textbox", { name: "New password" }).fill(NEW_PASSWORD);
	await clickControl(page, "Save password");

	await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});

test("a changed password signs in after a sign-out", async ({ page }) => {
	const login = await signUpWithHobby(page);
	await clickControl(page, "Settings", "tab");
	await clickControl(page, "Change password");
	await page.getByRole("textbox", { name: "Current password" }).fill(login.password);
	await page.getByRole("textbox", { name: "New password" }).fill(NEW_PASSWORD);
	await clickControl(page, "Save password");
	await clickControl(page, "Sign out");

	await submitLogin(page, { ...login, password: NEW_PASSWORD });

	await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});
