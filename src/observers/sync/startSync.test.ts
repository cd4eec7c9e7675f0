import { createRuntime } from "@/runtime/createRuntime";
import { ApiError } from "@/services/api/ApiError";
import { completeSession } from "@/store/actions/completionActions";
import { commitChanges } from "@/store/actions/recordChanges";
import { setSessionNote } from "@/store/actions/sessionActions";
import { buildHobby, buildMedia, buildSession } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { getSession } from "@dev/testing/openTestStore";
import { takeReportedErrors } from "@dev/testing/reportedErrors";
import { storeAccount } from "@dev/testing/storeAccount";
import { acceptSyncRequests } from "@dev/testing/syncResponses";

const MONDAY = "2027-03-01";
const SESSION_ID = buildSession(MONDAY).id;

async function launchSyncedRuntime() {
	jest.useFakeTimers({ now: new Date(`${MONDAY}T10:00`) });
	const services = createTestServices();
	acceptSyncRequests(services.api);
	await storeAccount(services, { hobbies: [buildHobby()] });
	const { store, sync } = await createRuntime(services).account.restoreAccount();
	await jest.advanceTimersByTimeAsync(5000);
	services.api.pushRecords.mockClear();
	return { store, sync, api: services.api };
}

test("a burst of typing is pushed in one request", async () => {
	const { store, api } = await launchSyncedRuntime();

	for (const note of ["S", "Sc", "Sca", "Scal"]) {
		setSessionNote(store, SESSION_ID, note);
		await jest.advanceTimersByTimeAsync(500);
	}
	await jest.advanceTimersByTimeAsync(1000);

	expect(api.pushRecords).toHaveBeenCalledTimes(1);
});

test("uploads that keep finishing do not postpone a completion", async () => {
	const { store } = await launchSyncedRuntime();
	completeSession(store, SESSION_ID);

	for (const remoteKey of ["a", "b", "c"]) {
		await jest.advanceTimersByTimeAsync(400);
		commitChanges(store, { media: [buildMedia(SESSION_ID, { remoteKey })] });
	}

	expect(getSession(store, MONDAY).isPending).toBe(false);
});

test("a 404 without the server's error code is retried", async () => {
	const { store, api } = await launchSyncedRuntime();
	api.pushRecords.mockRejectedValueOnce(new ApiError(404, "<h1>Not Found</h1>"));

	completeSession(store, SESSION_ID);
	await jest.advanceTimersByTimeAsync(5000);

	expect(getSession(store, MONDAY).isPending).toBe(false);
});

test("a programming error during a sync is reported", async () => {
	const { sync, api } = await launchSyncedRuntime();
	const error = new TypeError("undefined is not a function");
	api.getChanges.mockRejectedValueOnce(error);

	await sync.syncNow();

	expect(takeReportedErrors()).toEqual([error]);
});
