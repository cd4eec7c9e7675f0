import { createFakeLifecycle } from "@dev/fakes/createFakeLifecycle";
import { reportError } from "@dev/testing/reportedErrors";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { reloadOnTimeZoneChange } from "./reloadOnTimeZoneChange";

test.each([
	["reloads in a new time zone", "Asia/Tokyo", true, 1],
	["does not reload in the same time zone", "Europe/Berlin", true, 0],
	["does not reload while changes are unwritten", "Asia/Tokyo", false, 0],
])("a return to the foreground %s", async (_description, timeZone, isWritten, expectedCount) => {
	jest.useFakeTimers();
	const lifecycle = { ...createFakeLifecycle(), reloadApp: jest.fn() };
	reloadOnTimeZoneChange({ lifecycle, reportError }, async () => isWritten);
	setTimeZone(timeZone);

	lifecycle.enterForeground();
	await jest.runAllTimersAsync();

	expect(lifecycle.reloadApp).toHaveBeenCalledTimes(expectedCount);
});
