import { createRuntime } from "@/runtime/createRuntime";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildHobby } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { storeAccount } from "@dev/testing/storeAccount";
import { displayWidget, runWidgetTask } from "@dev/testing/widget/nativeHost.android";
import { registerWidgetHandler } from "../deviceWidget";

let services;

beforeEach(async () => {
	jest.useFakeTimers({ now: new Date("2027-03-01T09:00") });
	services = createTestServices();
	services.notifications.permission.status = "granted";
	jest.spyOn(services.lifecycle, "isInForeground").mockReturnValue(false);
	jest.spyOn(services.lifecycle, "reloadApp");
	const hobby = buildHobby({ reminderMode: "custom", reminderTime: "18:00" });
	await storeAccount(services, { hobbies: [hobby] });
});

/** Starts a process for a periodic update, and returns what that drew. */
function startProcess() {
	registerWidgetHandler(createRuntime(services));
	return displayWidget();
}

test.each([
	["is written", "storage", "setItem"],
	["has cancelled its reminder", "notifications", "cancelNotification"],
])("the task does not end before a completion %s", async (_name, serviceName, methodName) => {
	const widget = await startProcess();
	jest.spyOn(services[serviceName], methodName).mockReturnValue(new Promise(() => {}));
	const onTaskEnd = jest.fn();

	widget.pressControl("Mark Guitar done").then(onTaskEnd);
	await jest.advanceTimersByTimeAsync(1000);

	expect(onTaskEnd).not.toHaveBeenCalled();
});

test("a store that cannot be read is not shown as a sign-out", async () => {
	jest.spyOn(services.storage, "getItem").mockRejectedValue(new InjectedError("EIO"));

	const { texts } = await startProcess();

	expect(texts).toContain("Open Whittle to see your next sessions.");
});

test("deleting a widget does not load the store", async () => {
	const restoreAccount = jest.fn();
	registerWidgetHandler({ services, account: { restoreAccount } });

	await runWidgetTask("WIDGET_DELETED");

	expect(restoreAccount).not.toHaveBeenCalled();
});

test("an update in the time zone of the launch does not reload the app", async () => {
	await startProcess();

	expect(services.lifecycle.reloadApp).not.toHaveBeenCalled();
});

describe("after a change of time zone", () => {
	let widget;

	beforeEach(async () => {
		widget = await startProcess();
		setTimeZone("Asia/Tokyo");
	});

	test("the next periodic update reloads the app", async () => {
		await runWidgetTask("WIDGET_UPDATE");

		expect(services.lifecycle.reloadApp).toHaveBeenCalledTimes(1);
	});

	test("an update does not reload an app that is in use", async () => {
		services.lifecycle.isInForeground.mockReturnValue(true);

		await runWidgetTask("WIDGET_UPDATE");

		expect(services.lifecycle.reloadApp).not.toHaveBeenCalled();
	});

	test("a press does not reload the app", async () => {
		await widget.pressControl("Mark Guitar done");

		expect(services.lifecycle.reloadApp).not.toHaveBeenCalled();
	});
});
