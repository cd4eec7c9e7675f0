import { expect } from "@playwright/test";
import { seedAccount } from "@dev/demo/seedAccount";
import { PASSWORD } from "@dev/testing/logins";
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

	function createScreenshotHelpers(page) {
		const clickNamedControl = (name, role?) => clickControl(page, name, role);
		async function saveScreenshot(name) {
			await page.waitForTimeout(ANIMATION_MS);
			await page.screenshot({ path: `.cache/screenshots/${variantName}/${name}.png` });
			if (README_SCREENS.includes(`${variantName}/${name}`)) {
				await page.screenshot({ path: `docs/images/${name}.png` });
			}
		}
		async function captureScreen(controlName, screenName, exitName?) {
			await clickNamedControl(controlName);
			await saveScreenshot(screenName);
			return exitName && clickNamedControl(exitName);
		}
		async function captureTab(tabName, screenName = tabName.toLowerCase()) {
			await clickNamedControl(tabName, "tab");
			await saveScreenshot(screenName);
		}
		return { clickNamedControl, saveScreenshot, captureScreen, captureTab };
	}

	async function signInWithHistory(page, server, name, size?) {
		const login = { email: `${name}@${variantName}.example`, password: PASSWORD };
		await seedAccount(server.url, login, size);
		await page.goto("/");
		await submitLogin(page, login);
		await expect(page.getByRole("heading", { name: "Today" })).toBeVisible({ timeout: 60_000 });
	}

	test.describe(variantName, () => {
		test.use(variant);

		test("a new user", async ({ page, context }) => {
			const { clickNamedControl, saveScreenshot, captureScreen, captureTab } =
				createScreenshotHelpers(page);
			const login = { email: `new@${variantName}.example`, password: PASSWORD };
			await page.goto("/#whittle://reset-password?token=expired");
			await page.getByRole("textbox", { name: "New password" }).fill(login.password);
			await saveScreenshot("new-password");
			await captureScreen("Save password", "link-expired");
			await captureScreen("Get a new link", "forgot-password", "Back");
			await submitLogin(page, login);
			await saveScreenshot("sign-in");
			await captureScreen("Create an account", "sign-up");
			await submitLogin(page, login, "Create account");
			await captureTab("Home", "home-empty");
			await clickNamedControl("Add a hobby");
			await captureScreen("Save", "editor-error");
			await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
			await clickNamedControl("Save");
			await captureTab("Progress", "progress-empty");
			await captureTab("Plan", "plan-long-name");
			await clickNamedControl("Home", "tab");
			await page.getByRole("checkbox").first().click();
			await saveScreenshot("home-long-name");
			await clickNamedControl("—", "link");
			await saveScreenshot("chart-untimed");
			await captureScreen(/1 without a time/, "record-untimed", "Close");
			await clickNamedControl("Back");
			await captureTab("Progress", "progress-untimed");
			await captureScreen(/^Botanical/, "detail-untimed", "Back");
			await clickNamedControl("Plan", "tab");
			await clickNamedControl(/^Edit Botanical/);
			await clickNamedControl("Daily time", "radio");
			await clickNamedControl("Save");
			await clickNamedControl("Settings", "tab");
			await clickNamedControl("Daily reminder", "switch");
			await clickNamedControl("Plan", "tab");
			await clickNamedControl(/^Edit Botanical/);
			await page.getByRole("button", { name: "Delete hobby" }).scrollIntoViewIfNeeded();
			await saveScreenshot("editor-reminder-off");
			await clickNamedControl("Cancel");
			await context.clearPermissions();
			await context.grantPermissions([]);
			await page.goto("/#whittle://camera");
			await clickNamedControl(LONG_NAME);
			await page.getByText("Whittle needs the camera").waitFor();
			await saveScreenshot("camera-denied");
			await clickNamedControl("Close");
			await context.setOffline(true);
			await clickNamedControl("Settings", "tab");
			await clickNamedControl("Daily reminder", "switch");
			await captureScreen(/^Waiting to back up/, "backup-offline", "Close");
			await captureScreen("Delete account", "delete-account");
		});

		test("planning and recording", async ({ page, server }) => {
			const { clickNamedControl, saveScreenshot, captureScreen, captureTab } =
				createScreenshotHelpers(page);
			await signInWithHistory(page, server, "plan");
			await page
				.getByRole("button", { name: /^Actions for/ })
				.first()
				.click();
			await saveScreenshot("home");
			await clickNamedControl("Start");
			await clickNamedControl("Rain", "switch");
			await page
				.getByRole("textbox", { name: "Note" })
				.fill("Slow and even. The bridge is coming together.");
			await clickNamedControl("Camera");
			await clickNamedControl("Warm", "radio");
			await clickNamedControl("Grid", "switch");
			await captureScreen("Take photo", "camera");
			await clickNamedControl("Mono", "radio");
			await clickNamedControl("Video", "radio");
			await captureScreen("Start recording", "camera-recording", "Close");
			await clickNamedControl("Voice memo");
			await captureScreen("Start recording", "voice-memo", "Stop and save");
			await saveScreenshot("record-running");
			await captureScreen("Close", "home-stopwatch", /stopwatch running/);
			await clickNamedControl("Pause");
			await captureScreen(/Tap the time/, "record-typing", "Close");
			await captureTab("Plan");
			await captureScreen("Next week", "plan-next-week");
			await captureScreen(/^Pottery, .*Planned/, "plan-day");
			await captureScreen("Move", "move", /^Sunday/);
			await captureScreen("Extra session", "extra-session", "Close");
			await clickNamedControl(/^Edit Pottery/);
			await clickNamedControl("Thursday", "checkbox");
			await clickNamedControl("Custom", "radio");
			await saveScreenshot("editor");
			await page.clock.setSystemTime(Date.now() + 3 * 86_400_000);
			await page.reload();
			await captureScreen(/missed session/, "home-missed");
			await page.goto("/#whittle://camera");
			await captureScreen(/^Attaching to/, "camera-target");
		});

		test("progress, focus and settings", async ({ page, server }) => {
			const { clickNamedControl, saveScreenshot, captureScreen, captureTab } =
				createScreenshotHelpers(page);
			await signInWithHistory(page, server, "you");
			await captureTab("Progress");
			await clickNamedControl(/Total practice/, "link");
			await captureScreen("Previous week", "chart");
			await captureScreen(/^Friday/, "chart-picker", "Close");
			await clickNamedControl("Back");
			await clickNamedControl(/^Pottery/);
			await captureScreen("Previous month", "detail");
			await captureScreen("See all", "journal");
			await captureScreen(/^Video/, "viewer-video", "Close");
			await captureScreen("Photo", "viewer-photo");
			await captureScreen("Open session", "record-done");
			await page.reload();
			await clickNamedControl("Focus", "tab");
			await clickNamedControl("Lo-fi", "switch");
			await clickNamedControl("Start");
			await page.clock.setSystemTime(Date.now() + 378_000);
			await page.getByText(/^18:/).waitFor();
			await saveScreenshot("focus");
			await captureTab("Settings");
		});

		if (variant === VARIANTS[0]) {
			test("ten years of twelve hobbies", async ({ page, server }) => {
				const { clickNamedControl, captureScreen, captureTab } = createScreenshotHelpers(page);
				// A browser's localStorage holds 5 MB, which is less than this history.
				await page.addInitScript(() => {
					const { setItem } = Storage.prototype;
					Storage.prototype.setItem = (key, value) =>
						key.includes("/sessions/") || setItem.call(localStorage, key, value);
				});
				await signInWithHistory(page, server, "large", { hobbyCount: 12, dayCount: 3685 });
				await captureTab("Progress", "large-progress");
				await page
					.getByRole("button", { name: /practised on/ })
					.last()
					.scrollIntoViewIfNeeded();
				await captureScreen(/practised on/, "large-month-picker");
				await captureScreen("Close", "large-calendar");
				await clickNamedControl(/Total practice/, "link");
				await captureScreen("Previous week", "large-chart");
			});
		}
	});
}
