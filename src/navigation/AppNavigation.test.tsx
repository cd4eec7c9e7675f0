import { screen } from "@testing-library/react-native";
import { buildSessionUrl } from "@/domain/links";
import * as streakSelectors from "@/store/selectors/streakSelectors";
import { InjectedError } from "@dev/fakes/InjectedError";
import {
	buildDoneSession,
	buildHobby,
	buildId,
	buildSession,
	TEST_USER,
} from "@dev/testing/builders";
import { PASSWORD } from "@dev/testing/logins";
import { openTab, pressButton, renderApp, typeText } from "@dev/testing/renderApp";
import { buildChangesPage } from "@dev/testing/syncResponses";

const session = buildDoneSession("2027-02-24", { note: "Slow blues" });
const records = { hobbies: [buildHobby()], sessions: [session], media: [] };
const launchUrl = buildSessionUrl(session.id);

test("a link opens its session on a cold start", async () => {
	await renderApp({ ...records, launchUrl });
	expect(screen.getByLabelText("Note")).toHaveDisplayValue("Slow blues");
});

test("closing a session that a link opened on a cold start shows Home", async () => {
	await renderApp({ ...records, launchUrl });

	await pressButton("Close");

	expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});

test("a link that arrives while signed out opens after the sign-in and its download", async () => {
	const { services } = await renderApp({ isSignedIn: false, launchUrl });
	services.api.signIn.mockResolvedValue({ token: "new-token", user: TEST_USER });
	services.api.getChanges.mockResolvedValue(buildChangesPage(records));

	await pressButton("I already have an account");
	await typeText("E-mail", TEST_USER.email);
	await typeText("Password", PASSWORD);
	await pressButton("Sign in");

	expect(screen.getByLabelText("Note")).toHaveDisplayValue("Slow blues");
});

test("a link to a deleted session says so", async () => {
	await renderApp({ ...records, launchUrl: buildSessionUrl(buildId()) });

	expect(screen.getByText("This session is gone")).toBeOnTheScreen();
});

test("signing out counts a completion that only the widget holds as not backed up", async () => {
	const { services } = await renderApp({ hobbies: [buildHobby()] });
	await openTab("Settings");
	services.widget.recordCompletion(buildSession("2027-03-01").id);

	await pressButton("Sign out");

	expect(services.requestConfirmation.mock.lastCall[0].message).toMatch("2 changes");
});

test("signing out removes the plan from the widget", async () => {
	const { services } = await renderApp(records);
	await openTab("Settings");

	await pressButton("Sign out");

	expect(JSON.stringify(services.widget.getPages())).not.toContain("Guitar");
});

test("a render error shows a recovery screen that leads back to Home", async () => {
	// React reports the caught error on the console.
	jest.spyOn(console, "error").mockImplementationOnce(() => {});
	const selector = jest.spyOn(streakSelectors, "selectCurrentStreakDays").mockImplementation(() => {
		throw new InjectedError("render failed");
	});
	await renderApp(records);
	selector.mockRestore();

	await pressButton("Try again");

	expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
});
