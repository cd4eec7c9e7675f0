import { act, screen } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { buildSessionUrl } from "@/domain/links";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildHobby, buildSession } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { getSession } from "@dev/testing/openTestStore";
import {
	advanceTime,
	openTab,
	pressButton,
	pressControl,
	renderApp,
	typeText,
} from "@dev/testing/renderApp";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { createNotificationService } from "./createNotificationService";

jest.mock("expo-notifications", () => jest.requireActual("@dev/testing/fakeExpoNotifications"));

const { system, MAX_DENIAL_COUNT } = Notifications;
const hobbies = [buildHobby({ weekdays: [2, 6], reminderMode: "custom", reminderTime: "18:00" })];

beforeEach(() => system.reset());

function renderWithAdapter(options = {}, services = createTestServices()) {
	const notifications = createNotificationService(services.storage);
	return renderApp({ hobbies, services: { ...services, notifications }, ...options });
}

test("acceptance check 7: a reminder 1 min ahead reads Session reminder on the lock screen, without the hobby", async () => {
	await renderWithAdapter({ now: "2027-03-01T10:00", hobbies: [] });
	await pressButton("Add a hobby");
	await typeText("Name", "Guitar");
	await pressControl("radio", "Custom");
	await typeText("Remind me at", "10:01");

	await pressButton("Save");

	const [request] = system.listRequests();
	expect(system.listFireDates()[0]).toEqual(new Date("2027-03-01T10:01"));
	expect(system.readLockScreen(request)).toEqual({
		title: "Session reminder",
		body: expect.not.stringContaining("Guitar"),
	});
});

test("the body names the hobby on iOS, which hides it until unlock, and not on Android", async () => {
	await renderWithAdapter();

	expect(system.listRequests()[0].content.body).toBe(
		Platform.select({ ios: "Time for Guitar", android: "You have a session planned." }),
	);
});

test("a phone that starts to show previews when locked gets its reminders again without the name", async () => {
	const { services } = await renderWithAdapter();
	system.allowsPreviews = Notifications.IosAllowsPreviews.ALWAYS;

	await act(async () => services.lifecycle.enterForeground());

	expect(system.listRequests().map(({ content }) => content.body)).toEqual([
		"You have a session planned.",
		"You have a session planned.",
	]);
});

test("permission is not requested while no reminder is on", async () => {
	await renderWithAdapter({ hobbies: [buildHobby()] });

	expect(system.promptCount).toBe(0);
});

test("Settings shows a banner when permission is denied", async () => {
	system.denialCount = MAX_DENIAL_COUNT;
	await renderWithAdapter();

	await openTab("Settings");

	expect(screen.getByRole("alert")).toHaveTextContent(/^Notifications are off/);
});

describe("after the user denies the first prompt", () => {
	beforeEach(() => {
		system.willGrant = false;
	});

	test("the next launch does not prompt again", async () => {
		const { services } = await renderWithAdapter();
		screen.unmount();

		await renderWithAdapter({}, createTestServices(services));

		expect(system.promptCount).toBe(1);
	});

	test("Settings shows a banner", async () => {
		await renderWithAdapter();

		await openTab("Settings");

		expect(screen.getByRole("alert")).toHaveTextContent(/^Notifications are off/);
	});
});

test("after Tuesday's session is done, the next reminder is Saturday's", async () => {
	await renderWithAdapter({ now: "2027-03-02T10:00" });

	await pressControl("checkbox", "Guitar, Tuesday 2 March, done");

	expect(system.listFireDates()).toEqual([new Date("2027-03-06T18:00")]);
});

test("a launch in Tokyo replaces the reminders with ones at 18:00 local time", async () => {
	await renderWithAdapter({ now: "2027-03-22T10:00" });
	screen.unmount();
	setTimeZone("Asia/Tokyo");

	await renderWithAdapter({ now: "2027-03-23T08:00" });

	expect(system.listFireDates()).toEqual([
		new Date("2027-03-23T09:00Z"),
		new Date("2027-03-27T09:00Z"),
	]);
});

test("Monday's reminder tapped on Tuesday opens Monday's session on a cold start", async () => {
	const monday = buildSession("2027-03-01");
	system.lastResponse = {
		notification: { request: { content: { data: { url: buildSessionUrl(monday.id) } } } },
	};
	const { store } = await renderWithAdapter({
		now: "2027-03-02T00:10",
		hobbies: [buildHobby({ weekdays: [1, 2] })],
	});

	await pressButton("Done");

	expect(["2027-03-01", "2027-03-02"].map((date) => getSession(store, date).status)).toEqual([
		"done",
		"planned",
	]);
});

test("in the foreground a reminder is a quiet banner of the app that names the hobby", async () => {
	await renderWithAdapter();

	const behavior = await act(() => system.deliverInForeground(system.listRequests()[0]));

	expect(behavior).toMatchObject({ shouldPlaySound: false, shouldShowBanner: false });
	expect(screen.getByText("Time for Guitar")).toBeOnTheScreen();
});

test("signing out cancels every reminder", async () => {
	await renderWithAdapter();
	await openTab("Settings");

	await pressButton("Sign out");

	expect(system.listRequests()).toEqual([]);
});

test("reminders are scheduled on the retry after a channel or category fails to register", async () => {
	const methodName = Platform.select({
		ios: "setNotificationCategoryAsync",
		android: "setNotificationChannelAsync",
	});
	await Notifications.requestPermissionsAsync();
	jest.spyOn(Notifications, methodName).mockRejectedValueOnce(new InjectedError("native error"));
	await renderWithAdapter();

	await advanceTime(10_000);

	expect(system.listRequests()).toHaveLength(2);
});
