import { screen } from "@testing-library/react-native";
import { buildResetPasswordUrl } from "@whittle/contract/links";
import { ApiError } from "@/services/api/ApiError";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildHobby, buildSession, TEST_USER } from "@dev/testing/builders";
import { createTestServices } from "@dev/testing/createTestServices";
import { PASSWORD } from "@dev/testing/logins";
import { pressButton, renderApp, typeText } from "@dev/testing/renderApp";

const AUTH_RESPONSE = { token: "new-token", user: TEST_USER };
const EMPTY_HOME_TEXT = "What would you like to keep up?";
const RESET_URL = buildResetPasswordUrl("reset-token");

async function submitCredentials(buttonLabel, email = "user@example.com", password = PASSWORD) {
	await typeText("E-mail", email);
	await typeText("Password", password);
	await pressButton(buttonLabel);
}

describe("Sign in", () => {
	test.each([
		[new ApiError(401, { code: "invalid_credentials", message: "" }), "Wrong e-mail or password."],
		[new ApiError(429, { code: "rate_limited", message: "" }), /^Too many tries/],
		[new ApiError(null), /^Network down/],
	])("shows a failed request inline (%#)", async (error, message) => {
		const { services } = await renderApp({ isSignedIn: false });
		services.api.signIn.mockRejectedValue(error);

		await submitCredentials("Sign in");

		expect(screen.getByRole("alert")).toHaveTextContent(message);
	});

	test("normalizes the e-mail address and sends the password as typed", async () => {
		const { services } = await renderApp({ isSignedIn: false });

		await submitCredentials("Sign in", " User@Example.COM ", " Pass word ");

		expect(services.api.signIn).toHaveBeenCalledWith({
			email: "user@example.com",
			password: " Pass word ",
		});
	});

	test("reveals the password with the eye toggle", async () => {
		await renderApp({ isSignedIn: false });
		expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

		await pressButton("Show password");

		expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
	});

	test("shows the progress of the first download in place of Home", async () => {
		const { services } = await renderApp({ isSignedIn: false });
		const firstPage = {
			user: TEST_USER,
			hobbies: [buildHobby()],
			sessions: [buildSession("2027-02-01")],
			media: [],
			cursor: 2,
			hasMore: true,
		};
		services.api.signIn.mockResolvedValue(AUTH_RESPONSE);
		services.api.getChanges.mockResolvedValueOnce(firstPage).mockReturnValue(new Promise(() => {}));

		await submitCredentials("Sign in");

		expect(screen.getByText("1 session downloaded")).toBeOnTheScreen();
	});
});

describe("Sign up", () => {
	test("refuses a password of 7 characters before any request", async () => {
		const { services } = await renderApp({ isSignedIn: false });
		await pressButton("Create an account");

		await submitCredentials("Create account", "user@example.com", "1234567");

		expect(screen.getByRole("alert")).toHaveTextContent("Use 8 to 256 characters.");
		expect(services.api.signUp).not.toHaveBeenCalled();
	});

	test("opens Home without waiting for a download", async () => {
		const { services } = await renderApp({ isSignedIn: false });
		services.api.signUp.mockResolvedValue(AUTH_RESPONSE);
		await pressButton("Create an account");

		await submitCredentials("Create account");

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});
});

describe("a reset link", () => {
	test("acceptance check 12: opens Set New Password on a cold start", async () => {
		await renderApp({ isSignedIn: false, launchUrl: RESET_URL });

		expect(screen.getByRole("heading", { name: "Set new password" })).toBeOnTheScreen();
	});

	test("leads to Home and keeps unsynced changes when its user was signed in", async () => {
		const { services } = await renderApp({ hobbies: [buildHobby()], launchUrl: RESET_URL });
		services.api.resetPassword.mockResolvedValue(AUTH_RESPONSE);

		await typeText("New password", PASSWORD);
		await pressButton("Save password");

		expect(screen.getByLabelText("Guitar, Monday 1 March, Planned")).toBeOnTheScreen();
	});

	test("offers a new link when it is used or expired", async () => {
		const { services } = await renderApp({ isSignedIn: false, launchUrl: RESET_URL });
		services.api.resetPassword.mockRejectedValue(
			new ApiError(410, { code: "reset_token_invalid", message: "" }),
		);
		await typeText("New password", PASSWORD);
		await pressButton("Save password");

		await pressButton("Get a new link");

		expect(screen.getByRole("button", { name: "Send link" })).toBeOnTheScreen();
	});
});

describe("launch", () => {
	test("stays signed in when the keychain cannot be read", async () => {
		const services = createTestServices();
		jest
			.spyOn(services.secureStorage, "getItem")
			.mockRejectedValue(new InjectedError("keychain is locked"));

		await renderApp({ services });

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});

	test("discards a token that outlived a reinstall", async () => {
		const { services, restartApp } = await renderApp();
		services.storage.values.clear();

		const reinstalledApp = await restartApp();

		expect(reinstalledApp.services.secureStorage.values.size).toBe(0);
	});

	test("offers a retry when the storage cannot be read", async () => {
		const { services } = await renderApp();
		screen.unmount();
		jest
			.spyOn(services.storage, "multiGet")
			.mockRejectedValueOnce(new InjectedError("disk I/O error"));
		await renderApp({ services, isSignedIn: false });

		await pressButton("Try again");

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});
});
