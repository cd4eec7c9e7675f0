import { expect } from "@playwright/test";
import { buildLogin } from "@dev/testing/logins";
import { clickControl, test } from "./fixtures";

test("acceptance check 12: the mailed link opens Set New Password on a cold start, then Home", async ({
	page,
	request,
	server,
}) => {
	const login = buildLogin();
	await request.post(`${server.url}/auth/signup`, { data: login });
	await page.goto("/");
	await page.getByRole("textbox", { name: "E-mail" }).fill(login.email);
	await clickControl(page, "Forgot password?");
	await clickControl(page, "Send link");
	await page.getByText("Check your e-mail").waitFor();
	const [link] = /whittle:\/\/\S+/.exec((await server.waitForMail(login.email)).text);

	await page.goto("about:blank");
	await page.goto(`/#${link}`);
	await page.getByRole("textbox", { name: "New password" }).fill("another password");
	await clickControl(page, "Save password");

	await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});
