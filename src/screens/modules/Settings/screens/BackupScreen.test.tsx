import { screen } from "@testing-library/react-native";
import { ApiError, IncompatibleResponseError } from "@/services/api/ApiError";
import { buildDoneSession, buildHobby, buildMedia, TEST_USER } from "@dev/testing/builders";
import { buildApiError } from "@dev/testing/createOfflineApi";
import { createTestServices, type TestServices } from "@dev/testing/createTestServices";
import { advanceTime, openTab, pressButton, renderApp } from "@dev/testing/renderApp";
import { takeReportedErrors } from "@dev/testing/reportedErrors";

const SESSION = buildDoneSession("2027-02-24");
const RECORDS = { hobbies: [buildHobby()], sessions: [SESSION], media: [buildMedia(SESSION.id)] };
const SERVER_ERROR_RESPONSE = {
	status: 500,
	body: JSON.stringify({ code: "internal_error", message: "" }),
};
/** Covers the delays between a sync, the upload that follows it and the next sync. */
const BACKUP_DURATION_MS = 5000;

let services: TestServices;

// The server accepts every record, unless a test makes it fail.
beforeEach(() => {
	services = createTestServices();
	services.api.getChanges.mockResolvedValue({
		user: TEST_USER,
		hobbies: [],
		sessions: [],
		media: [],
		cursor: 0,
		hasMore: false,
	});
	services.api.pushRecord.mockImplementation(async (_token, _collection, record) => record);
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
		"an unparsable response",
		new IncompatibleResponseError("/changes", {}),
		"Update Whittle to back up",
		/^Update Whittle/,
	],
	[
		"a TypeError",
		new TypeError("user is undefined"),
		"Backup needs attention",
		/^Something went wrong on this phone/,
	],
])("a sync that fails with %s shows that cause", async (_description, error, status, message) => {
	services.api.getChanges.mockRejectedValue(error);

	await openBackup(status);

	expect(screen.getByRole("alert")).toHaveTextContent(message);
	takeReportedErrors();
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
	services.api.pushRecord.mockRejectedValueOnce(
		buildApiError("invalid_request", "icon is unknown"),
	);

	await openBackup("Backup needs attention");

	expect(screen.getByText("icon is unknown")).toBeOnTheScreen();
});
