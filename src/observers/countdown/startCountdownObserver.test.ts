import { startFocus } from "@/store/actions/focusActions";
import { InjectedError } from "@dev/fakes/InjectedError";
import { createTestServices } from "@dev/testing/createTestServices";
import { openTestStore } from "@dev/testing/openTestStore";
import { takeReportedErrors } from "@dev/testing/reportedErrors";
import { startCountdownObserver } from "./startCountdownObserver";

describe("when the permission request fails", () => {
	const error = new InjectedError("native error");

	async function startCountdown() {
		const services = createTestServices();
		jest.spyOn(services.notifications, "requestPermission").mockRejectedValue(error);
		const store = await openTestStore("2027-03-01T10:00");
		const stopObserver = startCountdownObserver(store, { stopIfPreferred: jest.fn() }, services);
		startFocus(store, "countdown");
		await stopObserver();
		return services.notifications;
	}

	test("the error is reported", async () => {
		await startCountdown();

		expect(takeReportedErrors()).toEqual([error]);
	});

	test("the notification is still scheduled", async () => {
		const notifications = await startCountdown();

		expect(notifications.listScheduled()).toMatchObject([{ fireAt: new Date("2027-03-01T10:25") }]);
	});
});
