import type { Page } from "@playwright/test";
import { format, parseISO } from "date-fns";
import { addDays, getWeekStartDate, toCalendarDate } from "@/domain/calendar/calendarDate";
import { clickControl } from "../fixtures";
import { relaunchAt } from "../relaunchAt";
import { describeVariants, test } from "./harness";

const LONG_NAME = "Botanical watercolour illustration study";
const NEXT_MONDAY = addDays(getWeekStartDate(toCalendarDate(new Date())), 7);

async function clickFirst(page: Page, name: RegExp, role = "button") {
	await page.getByRole(role, { name }).first().click();
}

describeVariants(() => {
	test("home", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory({ hobbyCount: 4, dayCount: 60 });
		await saveScreenshot("home", { readmeVariant: "light" });

		await clickFirst(page, /^Start /);
		await clickControl(page, "Close");
		await clickControl(page, /, done$/, "checkbox");
		await saveScreenshot("home-running");

		await clickControl(page, /^Actions for/);
		await page.mouse.wheel(0, 2000);
		await saveScreenshot("home-coming-up");

		await relaunchAt(page, `${addDays(NEXT_MONDAY, 2)}T10:00`);
		await saveScreenshot("home-absence");

		await clickControl(page, "Review");
		await saveScreenshot("review");

		await clickControl(page, "Move");
		await saveScreenshot("move");

		await clickControl(page, "Close");
		await clickControl(page, /^Skip all/);
		await clickControl(page, "Practise something else");
		await saveScreenshot("extra-session");

		await relaunchAt(page, `${addDays(NEXT_MONDAY, 3)}T00:30`);
		await clickFirst(page, /^Actions for/);
		await saveScreenshot("home-tonight");

		await page.mouse.wheel(0, 300);
		await clickControl(page, /^Writing, .*, done$/, "checkbox");
		await saveScreenshot("home-goal-met");
	});

	test("plan", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory({ hobbyCount: 4, dayCount: 60 });
		await clickControl(page, "Plan", "tab");
		await saveScreenshot("plan", { readmeVariant: "light" });

		await clickControl(page, /^Days I'm not free/);
		await clickControl(page, "Not free on Sunday", "checkbox");
		await saveScreenshot("unavailable-days");

		await clickControl(page, "Close");
		await clickControl(page, "Next week");
		await clickControl(page, /^No Guitar on Tuesday/);
		await saveScreenshot("plan-empty-day");

		await clickControl(page, "Close");
		await clickControl(page, /^Guitar, Monday/);
		await saveScreenshot("plan-day");

		await clickControl(page, "Close");
		await clickControl(page, /^Monday/);
		await saveScreenshot("busy-day");

		await clickControl(page, "Take more days off");
		await clickControl(page, format(parseISO(addDays(NEXT_MONDAY, 2)), "EEEE d MMMM"));
		await saveScreenshot("time-off");

		await clickControl(page, /^Take .* off$/);
		await saveScreenshot("plan-time-off");

		await relaunchAt(page, `${NEXT_MONDAY}T10:00`);
		await clickControl(page, /missed session/);
		await clickControl(page, /^Skip all/);
		await saveScreenshot("home-time-off");
	});

	test("first plan", async ({ page, saveScreenshot, signInWithHistory }) => {
		await signInWithHistory({ hobbyCount: 0, dayCount: 0 });
		await clickControl(page, "Plan", "tab");
		await saveScreenshot("plan-empty");

		await clickControl(page, "Add a hobby");
		await page.getByRole("textbox", { name: "Name" }).fill(LONG_NAME);
		await clickControl(page, "Save");
		await saveScreenshot("plan-long-name");

		await clickControl(page, "Home", "tab");
		await saveScreenshot("home-long-name");

		await clickFirst(page, /^Actions for/);
		await clickControl(page, "Move");
		await clickControl(page, /^Move to/);
		await saveScreenshot("home-rest-day");
	});
});
