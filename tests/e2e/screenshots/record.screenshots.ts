import { clickControl, LONG_NAME, openTodaySession, signUpWithHobby } from "../fixtures";
import {
	DEMO_PHOTOS,
	DEMO_VIDEO,
	pickFiles,
	recordVoiceMemo,
	swipeToNextPage,
} from "../mediaSteps";
import { MONDAY } from "../plannerSteps";
import { describeVariants, test } from "./harness";

const NOTE = "Centred the clay on the second try. The teal glaze ran less than I feared.";

describeVariants(() => {
	test("recording", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory({ hobbyCount: 4, dayCount: 28 });
		await openTodaySession(page);
		await clickControl(page, "Add 5 minutes");
		await clickControl(page, "Start");
		await clickControl(page, "Rain", "switch");
		await page
			.getByRole("textbox", { name: "Note" })
			.fill("Slow and even. The bridge is coming together.");
		await page.getByRole("textbox", { name: "Note" }).blur();
		await saveScreenshot("record-running", { readmeVariant: "light" });

		await clickControl(page, "Camera");
		await clickControl(page, "Warm", "radio");
		await clickControl(page, "Grid", "switch");
		await clickControl(page, "Take photo");
		await page
			.getByRole("button", { name: /^Photo/ })
			.locator("img")
			.waitFor();
		await saveScreenshot("camera", { readmeVariant: "dark" });
		await clickControl(page, "Close");
		await clickControl(page, "Voice memo");
		await clickControl(page, "Start recording");
		await saveScreenshot("voice-memo");
		await clickControl(page, "Stop and save");
		await saveScreenshot("record-media");

		await clickControl(page, "Pause");
		await clickControl(page, /Tap the time/);
		await page.keyboard.type("1.30\n");
		await saveScreenshot("record-typing");
		await clickControl(page, "Close");
		await saveScreenshot("record-typing-closed");
	});

	test("forgotten stopwatch", async ({ page, saveScreenshot }) => {
		await page.clock.setSystemTime(new Date(MONDAY));
		await signUpWithHobby(page);
		await openTodaySession(page);
		await clickControl(page, "Start");
		await page.clock.setSystemTime(new Date("2026-03-07T06:20"));
		await page.getByText("Over 12 hours").waitFor();
		await saveScreenshot("record-over-limit");
		await clickControl(page, "Set real length");
		await saveScreenshot("record-real-length");
	});

	test("camera link", async ({ page, context, saveScreenshot }) => {
		await signUpWithHobby(page);
		await clickControl(page, "Add a hobby");
		await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
		await clickControl(page, "Save");
		await context.clearPermissions();
		await context.grantPermissions([]);
		await page.goto("/#whittle://camera");
		await page.getByText("Whittle needs the camera").waitFor();
		await saveScreenshot("camera-denied");
		await clickControl(page, /^Attaching to/);
		await saveScreenshot("camera-target");

		await context.grantPermissions(["camera"]);
		await clickControl(page, LONG_NAME);
		await clickControl(page, "Take photo");
		await clickControl(page, /^Photo/);
		await saveScreenshot("viewer-long-name");
		await clickControl(page, "Compare");
		await saveScreenshot("compare-empty");
		await clickControl(page, "Close");
		await clickControl(page, "Session");
		await saveScreenshot("record-long-name");
	});

	test("a year's photos", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory();
		await page.route("**/media/*/file", (route) => route.abort());
		await clickControl(page, "Progress", "tab");
		await clickControl(page, "Journal");
		await clickControl(page, "Pottery", "radio");
		await page.getByRole("button", { name: "Photo" }).first().click();
		await page.getByText("Not on this phone yet").waitFor();
		await saveScreenshot("viewer-offline");

		await page.unrouteAll();
		await page.getByRole("button", { name: "Share", disabled: false }).waitFor();
		await saveScreenshot("viewer-hobby");
		await clickControl(page, "Compare");
		await saveScreenshot("compare");
	});

	test("done session", async ({ page, saveScreenshot }) => {
		await signUpWithHobby(page);
		await openTodaySession(page);
		await clickControl(page, "Done");
		await openTodaySession(page);
		await saveScreenshot("record-untimed");

		await clickControl(page, "Edit length and date");
		await clickControl(page, /Tap the time/);
		await page.keyboard.type("1h30\n");
		await saveScreenshot("record-edit");
		await clickControl(page, "Finish editing");
		await page.getByRole("textbox", { name: "Note" }).fill(NOTE);
		await recordVoiceMemo(page);
		await pickFiles(page, [DEMO_VIDEO, ...DEMO_PHOTOS]);
		await page.getByLabel("1 more").waitFor();
		await saveScreenshot("record-done");
		await clickControl(page, "More actions");
		await saveScreenshot("record-menu");
		await clickControl(page, "Close");

		await clickControl(page, /^Photo/);
		await saveScreenshot("viewer-photo");
		await swipeToNextPage(page);
		await saveScreenshot("viewer-video");
		await swipeToNextPage(page);
		await saveScreenshot("viewer-memo");
	});
});
