import { act, screen } from "@testing-library/react-native";
import { buildResetPasswordUrl } from "@whittle/contract/links";
import { buildHobby, buildId, TEST_USER } from "@dev/testing/builders";
import { buildApiError } from "@dev/testing/createOfflineApi";
import { createTestServices } from "@dev/testing/createTestServices";
import { NEW_PASSWORD } from "@dev/testing/logins";
import { pressButton, renderApp, typeText } from "@dev/testing/renderApp";

const RESET_URL = buildResetPasswordUrl("reset-token");
const OTHER_USER = { ...TEST_USER, id: buildId(), email: "other@example.com" };

/** Launches the app with a valid link of `user`. */
function openValidLink(user = TEST_USER, options = {}) {
	const services = createTestServices();
	services.api.checkResetToken.mockResolvedValue({ email: user.email });
	services.api.resetPassword.mockResolvedValue({ token: "new-token", user });
	return renderApp({ services, isSignedIn: false, launchUrl: RESET_URL, ...options });
}

async function submitPassword() {
	await typeText("New password", NEW_PASSWORD);
	await pressButton("Save password");
}

test("acceptance check 12: a reset link opens Set New Password on a cold start", async () => {
	await openValidLink();

	expect(screen.getByRole("heading", { name: "Set new password" })).toBeOnTheScreen();
});

test("the screen names the link's account", async () => {
	await openValidLink(OTHER_USER);

	expect(screen.getByText(/^For other@example\.com\./)).toBeOnTheScreen();
});

test("a used link offers a new one before anything is typed", async () => {
	const services = createTestServices();
	services.api.checkResetToken.mockRejectedValue(buildApiError("reset_token_invalid"));
	await renderApp({ services, isSignedIn: false, launchUrl: RESET_URL });

	await pressButton("Get a new link");

	expect(screen.getByRole("button", { name: "Send link" })).toBeOnTheScreen();
});

test("a link that expires while the password is typed says so", async () => {
	const { services } = await openValidLink();
	services.api.resetPassword.mockRejectedValue(buildApiError("reset_token_invalid"));

	await submitPassword();

	expect(screen.getByText("This link no longer works")).toBeOnTheScreen();
});

test("a link that was opened offline can be checked again", async () => {
	const { services } = await renderApp({ isSignedIn: false, launchUrl: RESET_URL });
	services.api.checkResetToken.mockResolvedValue({ email: TEST_USER.email });

	await pressButton("Try again");

	expect(screen.getByLabelText("New password")).toBeOnTheScreen();
});

test("a second link replaces the one that is open", async () => {
	const { services } = await openValidLink();
	services.api.checkResetToken.mockResolvedValue({ email: OTHER_USER.email });

	await act(async () => services.openUrl(buildResetPasswordUrl("second-token")));

	expect(screen.getByText(/^For other@example\.com\./)).toBeOnTheScreen();
});

describe("a link of the signed-in user", () => {
	test("leads to Home and keeps unsynced changes", async () => {
		await openValidLink(TEST_USER, { isSignedIn: true, hobbies: [buildHobby()] });

		await submitPassword();

		expect(screen.getAllByText("Guitar")).not.toHaveLength(0);
	});

	test("asks for no confirmation", async () => {
		const { services } = await openValidLink(TEST_USER, { isSignedIn: true });

		await submitPassword();

		expect(services.requestConfirmation).not.toHaveBeenCalled();
	});
});

describe("a link of another user", () => {
	test("replaces the signed-in user after a confirmation that names them", async () => {
		const { services, runtime } = await openValidLink(OTHER_USER, { isSignedIn: true });

		await submitPassword();

		expect(services.requestConfirmation.mock.lastCall[0].title).toBe(
			"Sign out of user@example.com?",
		);
		expect(runtime.account.getState().userRuntime.store.getState().user.id).toBe(OTHER_USER.id);
	});

	test("is not consumed when the confirmation is cancelled", async () => {
		const { services } = await openValidLink(OTHER_USER, { isSignedIn: true });
		services.requestConfirmation.mockResolvedValue(false);

		await submitPassword();

		expect(services.api.resetPassword).not.toHaveBeenCalled();
	});
});
