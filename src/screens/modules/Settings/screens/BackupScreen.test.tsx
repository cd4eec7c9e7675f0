import { screen } from "@testing-library/react-native";
import { ApiError, IncompatibleResponseError } from "@/services/api/ApiError";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { buildApiError } from "@dev/testing/createOfflineApi";
import { createTestServices, type TestServices } from "@dev/testing/createTestServices";
import { advanceTime, openTab, pressButton, renderApp } from "@dev/testing/renderApp";
import { takeReportedErrors } from "@dev/testing/reportedErrors";
import { acceptSyncRequests } from "@dev/testing/syncResponses";

const SESSION = buildDoneSession("2027-02-24");
const RECORDS = { hobbies: [buildHobby()], sessions: [SESSION], media: [buildMedia(SESSION.id)] };
const SERVER_ERROR_RESPONSE = {
	status: 500,
	body: JSON.stringify({ code: "internal_error", message: "" }),
};
/** Covers the delays between a sync, the upload that follows it and the next sync. */
const BACKUP_DURATION_MS = 5000;

let services: TestServices;

beforeEach(() => {
	services = createTestServices();
	acceptSyncRequests(services.api);
});

async function openBackup(status: string) {
	await renderApp({ services, ...RECORDS });
	await advanceTime(BACKUP_DURATION_MS);
	await openTab("Settings");
	await pressButton(new RegExp(`^${status}`));
}

test.each([
	["no response", new ApiError(null), "Waiting to back up", /^The server can't be reached/],
	[
		"a proxy's 401",
		new ApiError(401, "<html>"),
		"Waiting to back up",
		/^The server can't be reached/,
	],
	[
		"a 500",
		buildApiError("internal_error"),
		"Backup needs attention",
		/^The server is having trouble/,
	],
	[
		"an exception in the app",
		new InjectedError("user is undefined"),
		"Backup needs attention",
		/^Something went wrong on this phone/,
	],
])("a sync that fails with %s shows that cause", async (_description, error, status, message) => {
	services.api.getChanges.mockRejectedValue(error);

	await openBackup(status);

	expect(screen.getByRole("alert")).toHaveTextContent(message);
});

test("a response that the app cannot parse says to update Whittle", async () => {
	const error = new IncompatibleResponseError("/changes", {});
	services.api.getChanges.mockRejectedValue(error);

	await openBackup("Update Whittle to back up");

	expect(screen.getByRole("alert")).toHaveTextContent(/^Update Whittle/);
	expect(takeReportedErrors()).toContain(error);
});

test.each([
	[
		"no response",
		"network",
		"Waiting to back up",
		/^Your media isn't uploading\. The server can't be reached/,
	],
	[
		"a 500",
		SERVER_ERROR_RESPONSE,
		"Backup needs attention",
		/^Your media isn't uploading\. The server is having trouble/,
	],
] as const)(
	"an upload that fails with %s shows that cause",
	async (_description, failure, status, message) => {
		services.uploader.failure = failure;

		await openBackup(status);

		expect(screen.getByRole("alert")).toHaveTextContent(message);
	},
);

test("Back up now clears the failure once the server has recovered", async () => {
	services.uploader.failure = SERVER_ERROR_RESPONSE;
	await openBackup("Backup needs attention");
	services.uploader.failure = null;

	await pressButton("Back up now");
	await advanceTime(BACKUP_DURATION_MS);

	expect(screen.getByText("Backed up")).toBeOnTheScreen();
	expect(screen.queryByRole("alert")).toBeNull();
});

test("a rejected record is listed with the server's reason", async () => {
	const error = { code: "invalid_request", message: "icon is unknown" };
	services.api.pushRecords.mockResolvedValueOnce({ results: [{ error }], revision: 0 });

	await openBackup("Backup needs attention");

	expect(screen.getByText("icon is unknown")).toBeOnTheScreen();
});
