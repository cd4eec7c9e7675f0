import { screen } from "@testing-library/react-native";
import { ApiError } from "@/services/api/ApiError";
import { buildHobby, buildSession, TEST_USER } from "@dev/testing/builders";
import { buildApiError } from "@dev/testing/createOfflineApi";
import { PASSWORD } from "@dev/testing/logins";
import { openTab, pressButton, renderApp, typeText } from "@dev/testing/renderApp";
import { takeReportedErrors } from "@dev/testing/reportedErrors";
import { buildChangesPage } from "@dev/testing/syncResponses";

const AUTH_RESPONSE = { token: "new-token", user: TEST_USER };
const EMPTY_HOME_TEXT = "What would you like to keep up?";

async function openFromWelcome(buttonLabel: string) {
	const app = await renderApp({ isSignedIn: false });
	await pressButton(buttonLabel);
	return app;
}

const openSignIn = () => openFromWelcome("I already have an account");
const openSignUp = () => openFromWelcome("Get started");

async function submitCredentials(buttonLabel, email = "user@example.com", password = PASSWORD) {
	await typeText("E-mail", email);
	await typeText("Password", password);
	await pressButton(buttonLabel);
}

describe("Welcome", () => {
	test("opens at the first launch", async () => {
		await renderApp({ isSignedIn: false });

		expect(screen.getByRole("heading", { name: "A little practice, often." })).toBeOnTheScreen();
	});

	test("is replaced by Sign in on a phone that has had an account", async () => {
		const { restartApp } = await renderApp();
		await openTab("Settings");
		await pressButton("Sign out");

		await restartApp();

		expect(screen.getByRole("button", { name: "Sign in" })).toBeOnTheScreen();
	});
});

describe("Sign in", () => {
	test.each([
		[buildApiError("invalid_credentials"), "Wrong e-mail or password."],
		[buildApiError("rate_limited"), /^Too many tries/],
		[buildApiError("internal_error"), /^The server is having trouble/],
		[new ApiError(null), /^Network down/],
	])("shows a failed request inline (%#)", async (error, message) => {
		const { services } = await openSignIn();
		services.api.signIn.mockRejectedValue(error);

		await submitCredentials("Sign in");

		expect(screen.getByRole("alert")).toHaveTextContent(message);
	});

	test("reports an error that is not a failed request", async () => {
		const { services } = await openSignIn();
		const error = new TypeError("user is undefined");
		services.api.signIn.mockRejectedValue(error);

		await submitCredentials("Sign in");

		expect(takeReportedErrors()).toEqual([error]);
	});

	test("normalizes the e-mail address and sends the password as typed", async () => {
		const { services } = await openSignIn();

		await submitCredentials("Sign in", " User@Example.COM ", " Pass word ");

		expect(services.api.signIn).toHaveBeenCalledWith({
			email: "user@example.com",
			password: " Pass word ",
		});
	});

	test("reveals the password with the eye toggle", async () => {
		await openSignIn();
		expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

		await pressButton("Show password");

		expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
	});

	test("shows the progress of the first download in place of Home", async () => {
		const { services } = await openSignIn();
		const firstPage = buildChangesPage({
			hobbies: [buildHobby()],
			sessions: [buildSession("2027-02-01")],
			cursor: 2,
			hasMore: true,
		});
		services.api.signIn.mockResolvedValue(AUTH_RESPONSE);
		services.api.getChanges.mockResolvedValueOnce(firstPage).mockReturnValue(new Promise(() => {}));

		await submitCredentials("Sign in");

		expect(screen.getByText("1 session downloaded")).toBeOnTheScreen();
	});
});

describe("Sign up", () => {
	test("rejects a password of 7 characters before any request", async () => {
		const { services } = await openSignUp();

		await submitCredentials("Create account", "user@example.com", "1234567");

		expect(screen.getByRole("alert")).toHaveTextContent("Use 8 to 256 characters.");
		expect(services.api.signUp).not.toHaveBeenCalled();
	});

	test("opens Home without waiting for a download", async () => {
		const { services } = await openSignUp();
		services.api.signUp.mockResolvedValue(AUTH_RESPONSE);

		await submitCredentials("Create account");

		expect(screen.getByText(EMPTY_HOME_TEXT)).toBeOnTheScreen();
	});

	test("says to sign in when the address has an account", async () => {
		const { services } = await openSignUp();
		services.api.signUp.mockRejectedValue(buildApiError("email_taken"));

		await submitCredentials("Create account");

		expect(screen.getByRole("alert")).toHaveTextContent(/Sign in instead/);
	});

	test("passes the typed address to Sign in", async () => {
		const { services } = await openSignUp();
		await typeText("E-mail", "robin@example.com");

		await pressButton("I already have an account");
		await typeText("Password", PASSWORD);
		await pressButton("Sign in");

		expect(services.api.signIn.mock.lastCall[0].email).toBe("robin@example.com");
	});

	test("starts with the address that was typed on Sign in", async () => {
		await openSignIn();
		await typeText("E-mail", "robin@example.com");

		await pressButton("Create an account");

		expect(screen.getByLabelText("E-mail")).toHaveDisplayValue("robin@example.com");
	});

	test("links to the privacy statement", async () => {
		const { services } = await openSignUp();
		const openWebPage = jest.spyOn(services.lifecycle, "openWebPage");

		await pressButton("Privacy statement");

		expect(openWebPage).toHaveBeenCalledWith("https://api.example.com/privacy");
	});
});
