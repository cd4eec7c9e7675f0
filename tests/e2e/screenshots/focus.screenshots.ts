import { clickControl, signUpWithHobby } from "../fixtures";
import { describeVariants, test } from "./harness";

describeVariants(() => {
	test("focus", async ({ page, saveScreenshot }) => {
		await signUpWithHobby(page);
		await page.getByRole("status").click();
		await clickControl(page, "Focus", "tab");
		await saveScreenshot("focus");

		await clickControl(page, "Lo-fi", "switch");
		await clickControl(page, "Start");
		await page.clock.setSystemTime(Date.now() + 378_000);
		await page.getByText(/^18:/).waitFor();
		await saveScreenshot("focus-running");
	});
});
