import { fireEvent, screen } from "@testing-library/react-native";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { DARK_COLORS } from "@/theme/colors";
import { buildHobby, buildId } from "@dev/testing/builders";
import { buildApiError } from "@dev/testing/createOfflineApi";
import { NEW_PASSWORD, PASSWORD } from "@dev/testing/logins";
import {
	advanceTime,
	openTab,
	pressButton,
	pressControl,
	renderApp,
	typeText,
} from "@dev/testing/renderApp";
import { listUserKeys } from "@dev/testing/storeAccount";
import { acceptSyncRequests } from "@dev/testing/syncResponses";

async function openSettings(options = {}) {
	const app = await renderApp(options);
	await openTab("Settings");
	return app;
}

test("the chosen appearance survives a restart", async () => {
	const { restartApp } = await openSettings();

	await pressControl("radio", "Dark");
	await restartApp();

	expect(screen.getByRole("heading", { name: "Today" })).toHaveStyle({ color: DARK_COLORS.text });
});

test("signing out with everything backed up erases the local copy", async () => {
	const { services } = await openSettings();
	acceptSyncRequests(services.api);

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

test("the installed version is shown", async () => {
	await openSettings();

	expect(screen.getByText("Whittle 1.2.3 (4)")).toBeOnTheScreen();
});

test("the privacy statement opens in the browser", async () => {
	const { services } = await openSettings();
	const openWebPage = jest.spyOn(services.lifecycle, "openWebPage");

	await pressButton("Privacy statement");

	expect(openWebPage).toHaveBeenCalledWith("https://api.example.com/privacy");
});

describe("the daily reminder", () => {
	async function toggleReminder(isOn: boolean) {
		fireEvent(screen.getByLabelText("Daily reminder"), "valueChange", isOn);
		await advanceTime(0);
	}

	async function applyToAllHobbies(hobbies) {
		const app = await openSettings({ hobbies });
		await toggleReminder(true);
		await pressButton("Use it for all hobbies");
		await advanceTime(1000);
		return app;
	}

	test("is scheduled for a hobby that had no reminder, once the offer is accepted", async () => {
		const { services } = await applyToAllHobbies([buildHobby({ reminderMode: "off" })]);

		expect(services.notifications.listScheduled()[0].fireAt).toEqual(new Date("2027-03-01T18:00"));
	});

	test("leaves a hobby's own time in place", async () => {
		const piano = buildHobby({ id: buildId(), reminderMode: "custom", reminderTime: "07:15" });

		const { store } = await applyToAllHobbies([buildHobby({ reminderMode: "off" }), piano]);

		expect(selectHobby(store.getState(), piano.id)).toMatchObject({
			reminderMode: "custom",
			reminderTime: "07:15",
		});
	});

	test("is removed from those hobbies by Undo", async () => {
		await applyToAllHobbies([buildHobby({ reminderMode: "off" })]);

		await pressButton("Undo");

		expect(screen.getByText("1 hobby has no reminder.")).toBeOnTheScreen();
	});

	test("keeps its time when it is turned off, and on again after a restart", async () => {
		const { restartApp } = await openSettings();
		await toggleReminder(true);
		await typeText("Remind me at", "07:15");
		await toggleReminder(false);
		await restartApp();
		await openTab("Settings");

		await toggleReminder(true);

		expect(screen.getByLabelText("Remind me at")).toHaveDisplayValue("07:15");
	});
});

describe("Change password", () => {
	async function submitChange() {
		await pressButton("Change password");
		await typeText("Current password", PASSWORD);
		await typeText("New password", NEW_PASSWORD);
		await pressButton("Save password");
	}

	test("returns to Settings with a confirmation", async () => {
		const { services } = await openSettings();
		services.api.changePassword.mockResolvedValue(undefined);

		await submitChange();

		expect(screen.getByRole("heading", { name: "Settings" })).toBeOnTheScreen();
		expect(screen.getByText("Password changed")).toBeOnTheScreen();
	});

	test("reports a wrong current password inline", async () => {
		const { services } = await openSettings();
		services.api.changePassword.mockRejectedValue(buildApiError("wrong_password"));

		await submitChange();

		expect(screen.getByRole("alert")).toHaveTextContent("Wrong password.");
	});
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
		services.api.deleteAccount.mockRejectedValue(buildApiError("wrong_password"));

		await submitDeletion();

		expect(screen.getByRole("alert")).toHaveTextContent("Wrong password.");
	});
});
