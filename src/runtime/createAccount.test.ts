import { act, screen } from "@testing-library/react-native";
import version1Entries from "@/store/persistence/formatVersion1.fixture.json";
import { InjectedError } from "@dev/fakes/InjectedError";
import { buildDoneSession, buildHobby, buildMedia, TEST_USER } from "@dev/testing/builders";
import { buildApiError } from "@dev/testing/createOfflineApi";
import { createTestServices, type TestServices } from "@dev/testing/createTestServices";
import { openTab, pressButton, renderApp } from "@dev/testing/renderApp";
import { takeReportedErrors } from "@dev/testing/reportedErrors";
import { listUserKeys, storeAccount } from "@dev/testing/storeAccount";

const USER_KEY = "whittle/signedInUser";
const TOKEN_KEY = "whittle.token";
const RETAINED_COPY_TEXT = /^This phone still keeps the plan and journal of user@example\.com/;
const SESSION = buildDoneSession("2027-02-24");
const RECORDS = { hobbies: [buildHobby()], sessions: [SESSION], media: [buildMedia(SESSION.id)] };

let services: TestServices;

beforeEach(() => {
	services = createTestServices();
});

/** Launches on what `services` has stored. */
function launchApp() {
	return renderApp({ services, isSignedIn: false });
}

function expectHome() {
	expect(screen.getByRole("heading", { name: "Today" })).toBeOnTheScreen();
}

describe("a launch with a stored account", () => {
	beforeEach(() => storeAccount(services, RECORDS));

	test("stays signed in when the keychain cannot be read", async () => {
		jest
			.spyOn(services.secureStorage, "getItem")
			.mockRejectedValue(new InjectedError("keychain is locked"));

		await launchApp();

		expectHome();
	});

	test("offers a retry when the storage cannot be read", async () => {
		jest
			.spyOn(services.storage, "multiGet")
			.mockRejectedValueOnce(new InjectedError("disk I/O error"));
		await launchApp();

		await pressButton("Try again");

		expectHome();
	});

	test("discards a token that outlived a reinstall", async () => {
		services.storage.values.clear();

		await launchApp();

		expect(services.secureStorage.values.size).toBe(0);
	});

	describe.each(['{"id":"6a', "", "{}", "7"])("and the corrupt value %j", (corruptValue) => {
		afterEach(() => {
			expect(takeReportedErrors()).not.toEqual([]);
		});

		test("as its user repairs that entry", async () => {
			services.storage.values.set(USER_KEY, corruptValue);

			await launchApp();

			expectHome();
			expect(JSON.parse(services.storage.values.get(USER_KEY))).toEqual(TEST_USER);
		});

		test("as its token asks for a sign-in and retains the data", async () => {
			services.secureStorage.values.set(TOKEN_KEY, corruptValue);

			await launchApp();

			expect(screen.getByText(RETAINED_COPY_TEXT)).toBeOnTheScreen();
		});

		test("in both entries asks for a sign-in and retains the data", async () => {
			services.storage.values.set(USER_KEY, corruptValue);
			services.secureStorage.values.set(TOKEN_KEY, corruptValue);

			await launchApp();

			expect(screen.getByText(RETAINED_COPY_TEXT)).toBeOnTheScreen();
		});
	});
});

describe("a launch with the entries of version 1", () => {
	const { user } = version1Entries;

	beforeEach(() => {
		for (const [name, value] of Object.entries(version1Entries)) {
			services.storage.values.set(`whittle/users/${user.id}/${name}`, JSON.stringify(value));
		}
	});

	test("keeps its user signed in", async () => {
		services.storage.values.set(USER_KEY, JSON.stringify(user));
		services.secureStorage.values.set(
			TOKEN_KEY,
			JSON.stringify({ userId: user.id, token: "token" }),
		);

		await launchApp();

		expectHome();
	});

	test("says that a signed-out user's data is retained", async () => {
		await launchApp();

		expect(screen.getByText(RETAINED_COPY_TEXT)).toBeOnTheScreen();
	});
});

describe("the data that a sign-out retains", () => {
	async function signOutWithUnsyncedData() {
		const app = await renderApp({ services, ...RECORDS });
		await openTab("Settings");
		await pressButton("Sign out");
		return app;
	}

	test("is named on the sign-in screen after a restart", async () => {
		const { restartApp } = await signOutWithUnsyncedData();

		await restartApp();

		expect(screen.getByText(RETAINED_COPY_TEXT)).toBeOnTheScreen();
	});

	test("can be removed, with its files", async () => {
		await signOutWithUnsyncedData();

		await pressButton("Remove from this phone");

		expect([...listUserKeys(services), ...services.blobs.keys()]).toEqual([]);
		expect(screen.queryByText(RETAINED_COPY_TEXT)).toBeNull();
	});

	test("stays when its removal is cancelled", async () => {
		await signOutWithUnsyncedData();
		services.requestConfirmation.mockResolvedValue(false);

		await pressButton("Remove from this phone");

		expect(listUserKeys(services)).not.toEqual([]);
	});

	test("is replaced by a notice when the account turns out to be deleted", async () => {
		await signOutWithUnsyncedData();
		services.api.signOut.mockRejectedValue(buildApiError("account_deleted"));

		await act(async () => services.lifecycle.enterForeground());

		expect(screen.getByRole("alert")).toHaveTextContent(
			"Your account and its data have been deleted.",
		);
		expect(screen.queryByText(RETAINED_COPY_TEXT)).toBeNull();
	});
});
