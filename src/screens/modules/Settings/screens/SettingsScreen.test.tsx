import { act, screen } from "@testing-library/react-native";
import { ApiError } from "@/services/api/ApiError";
import { DARK_COLORS } from "@/theme/colors";
import { buildHobby, TEST_USER } from "@dev/testing/builders";
import { PASSWORD } from "@dev/testing/logins";
import { openTab, pressButton, pressControl, renderApp, typeText } from "@dev/testing/renderApp";

async function openSettings(options = {}) {
	const app = await renderApp(options);
	await openTab("Settings");
	return app;
}

function listUserKeys({ storage }) {
	return [...storage.values.keys()].filter((key) => key.includes(TEST_USER.id));
}

test("the chosen appearance survives a restart", async () => {
	const { restartApp } = await openSettings();

	await pressControl("radio", "Dark");
	await restartApp();

	expect(screen.getByRole("heading", { name: "Today" })).toHaveStyle({ color: DARK_COLORS.text });
});

test("Export shares the sessions as a CSV file", async () => {
	const { services } = await openSettings({ hobbies: [buildHobby()] });

	await pressButton("Export my sessions");

	expect(services.shareCsvFile).toHaveBeenCalledWith(
		"whittle-sessions.csv",
		expect.stringContaining("Guitar,planned,2027-03-01"),
	);
});

test("signing out with everything backed up erases the local copy", async () => {
	const { services } = await openSettings();

	await pressButton("Sign out");

	expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
	expect(listUserKeys(services)).toEqual([]);
});

test("signing out names what is not backed up, and keeps it", async () => {
	const { services } = await openSettings({ hobbies: [buildHobby()] });

	await pressButton("Sign out");

	expect(services.requestConfirmation.mock.lastCall[0].message).toMatch(
		"Not backed up yet: 1 change.",
	);
	expect(listUserKeys(services)).toContainEqual(expect.stringMatching(/hobbies$/));
});

test("a refused record is listed with the server's reason", async () => {
	const { services } = await openSettings({ hobbies: [buildHobby({ archived: true })] });
	services.api.getChanges.mockResolvedValue({
		user: TEST_USER,
		hobbies: [],
		sessions: [],
		media: [],
		cursor: 0,
		hasMore: false,
	});
	services.api.pushRecord.mockRejectedValue(
		new ApiError(400, { code: "invalid_request", message: "icon is unknown" }),
	);
	await act(async () => services.emitReconnect());

	await pressButton(/^Backup needs attention/);

	expect(screen.getByText("icon is unknown")).toBeOnTheScreen();
});

describe("Delete account", () => {
	async function submitDeletion() {
		await pressButton("Delete account");
		await typeText("Password", PASSWORD);
		await pressButton("Delete everything");
	}

	test("erases the local copy, unsynced changes included", async () => {
		const { services } = await openSettings({ hobbies: [buildHobby()] });
		services.api.deleteAccount.mockResolvedValue(undefined);

		await submitDeletion();

		expect(listUserKeys(services)).toEqual([]);
	});

	test("reports a wrong password inline", async () => {
		const { services } = await openSettings();
		services.api.deleteAccount.mockRejectedValue(
			new ApiError(403, { code: "wrong_password", message: "" }),
		);

		await submitDeletion();

		expect(screen.getByRole("alert")).toHaveTextContent("Wrong password.");
	});
});
