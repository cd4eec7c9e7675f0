import { expect } from "@playwright/test";
import { seedAccount } from "@dev/demo/seedAccount";
import { clickControl, submitLogin, test } from "./fixtures";

// Saves each screen of the preview under .cache/screenshots/, for review and for the README.

const ANIMATION_MS = 600;
const LONG_NAME = "Botanical watercolour illustration study";
const README_SCREENS = [
	"light-390/home",
	"dark-390/plan-next-week",
	"light-390/record-running",
	"dark-390/camera",
	"light-390/progress",
];
const VARIANTS = [
	{ colorScheme: "light", viewport: { width: 390, height: 844 } },
	{ colorScheme: "dark", viewport: { width: 390, height: 844 } },
	{ colorScheme: "light", viewport: { width: 320, height: 640 } },
	{ colorScheme: "dark", viewport: { width: 320, height: 640 } },
];

for (const variant of VARIANTS) {
	const variantName = `${variant.colorScheme}-${variant.viewport.width}`;

	function createTour(page) {
		const click = (name, role?) => clickControl(page, name, role);
		async function capture(name) {
			await page.waitForTimeout(ANIMATION_MS);
			await page.screenshot({ path: `.cache/screenshots/${variantName}/${name}.png` });
			if (README_SCREENS.includes(`${variantName}/${name}`)) {
				await page.screenshot({ path: `docs/images/${name}.png` });
			}
		}
		async function visit(controlName, screenName, exitName?) {
			await click(controlName);
			await capture(screenName);
			return exitName && click(exitName);
		}
		async function visitTab(tabName, screenName = tabName.toLowerCase()) {
			await click(tabName, "tab");
			await capture(screenName);
		}
		return { click, capture, visit, visitTab };
	}

	async function signInWithHistory(page, server, name, size?) {
		const login = { email: `${name}@${variantName}.example`, password: "correct horse" };
		await seedAccount(server.url, login, size);
		await page.goto("/");
		await submitLogin(page, login);
		await expect(page.getByRole("heading", { name: "Today" })).toBeVisible({ timeout: 60_000 });
	}

	test.describe(variantName, () => {
		test.use(variant);

		test("a new user", async ({ page, context }) => {
			const { click, capture, visit, visitTab } = createTour(page);
			const login = { email: `new@${variantName}.example`, password: "correct horse" };
			await page.goto("/#whittle://reset-password?token=expired");
			await page.getByRole("textbox", { name: "New password" }).fill(login.password);
			await capture("new-password");
			await visit("Save password", "link-expired");
			await visit("Get a new link", "forgot-password", "Back");
			await submitLogin(page, login);
			await capture("sign-in");
			await visit("Create an account", "sign-up");
			await submitLogin(page, login, "Create account");
			await visitTab("Home", "home-empty");
			await click("Add a hobby");
			await visit("Save", "editor-error");
			await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
			await click("Save");
			await visitTab("Progress", "progress-empty");
			await visitTab("Plan", "plan-long-name");
			await click("Home", "tab");
			await page.getByRole("checkbox").first().click();
			await capture("home-long-name");
			await click("—", "link");
			await capture("chart-untimed");
			await visit(/1 without a time/, "record-untimed", "Close");
			await click("Back");
			await visitTab("Progress", "progress-untimed");
			await visit(/^Botanical/, "detail-untimed", "Back");
			await context.setOffline(true);
			await click("Settings", "tab");
			await click("Daily reminder", "switch");
			await visit(/^Waiting to back up/, "backup-offline", "Close");
			await visit("Delete account", "delete-account");
		});

		test("planning and recording", async ({ page, server }) => {
			const { click, capture, visit, visitTab } = createTour(page);
			await signInWithHistory(page, server, "plan");
			await page
				.getByRole("button", { name: /^Actions for/ })
				.first()
				.click();
			await capture("home");
			await click("Start");
			await click("Rain", "switch");
			await page
				.getByRole("textbox", { name: "Note" })
				.fill("Slow and even. The bridge is coming together.");
			await click("Camera");
			await click("Warm", "radio");
			await click("Grid", "switch");
			await visit("Take photo", "camera");
			await click("Mono", "radio");
			await click("Video", "radio");
			await visit("Start recording", "camera-recording", "Close");
			await click("Voice memo");
			await visit("Start recording", "voice-memo", "Stop and save");
			await capture("record-running");
			await visit("Close", "home-stopwatch", /stopwatch running/);
			await click("Pause");
			await visit(/Tap the time/, "record-typing", "Close");
			await visitTab("Plan");
			await visit("Next week", "plan-next-week");
			await visit(/^Pottery, .*Planned/, "plan-day");
			await visit("Move", "move", /^Sunday/);
			await visit("Extra session", "extra-session", "Close");
			await click(/^Edit Pottery/);
			await click("Thursday", "checkbox");
			await click("Custom", "radio");
			await capture("editor");
			await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
			await page.reload();
			await visit(/missed session/, "home-missed");
			await page.goto("/#whittle://camera");
			await visit(/^Attaching to/, "camera-target");
		});

		test("progress, focus and settings", async ({ page, server }) => {
			const { click, capture, visit, visitTab } = createTour(page);
			await signInWithHistory(page, server, "you");
			await visitTab("Progress");
			await click(/Total practice/, "link");
			await visit("Previous week", "chart");
			await visit(/^Friday/, "chart-picker", "Close");
			await click("Back");
			await click(/^Pottery/);
			await visit("Previous month", "detail");
			await visit("See all", "journal");
			await visit(/^Video/, "viewer-video", "Close");
			await visit("Photo", "viewer-photo");
			await visit("Open session", "record-done");
			await page.reload();
			await click("Focus", "tab");
			await click("Lo-fi", "switch");
			await click("Start");
			await page.clock.setSystemTime(Date.now() + 378_000);
			await page.getByText(/^18:/).waitFor();
			await capture("focus");
			await visitTab("Settings");
		});

		if (variant === VARIANTS[0]) {
			test("ten years of twelve hobbies", async ({ page, server }) => {
				const { click, visit, visitTab } = createTour(page);
				// A browser's localStorage holds 5 MB, which is less than this history.
				await page.addInitScript(() => {
					const { setItem } = Storage.prototype;
					Storage.prototype.setItem = (key, value) =>
						key.includes("/sessions/") || setItem.call(localStorage, key, value);
				});
				await signInWithHistory(page, server, "large", { hobbyCount: 12, dayCount: 3685 });
				await visitTab("Progress", "large-progress");
				await page
					.getByRole("button", { name: /practised on/ })
					.last()
					.scrollIntoViewIfNeeded();
				await visit(/practised on/, "large-month-picker");
				await visit("Close", "large-calendar");
				await click(/Total practice/, "link");
				await visit("Previous week", "large-chart");
			});
		}
	});
}
