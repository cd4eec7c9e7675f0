import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { backUpServer, restoreServer } from "@dev/testing/server/backups";
import { waitUntil } from "@dev/testing/server/waitUntil";
import { listUserKeys } from "@dev/testing/storeAccount";
import { signUpUser } from "./manualPhone";
import { launchPhone, launchSignedInPhone } from "./runningPhone";

const listHobbyNames = (phone) =>
	selectHobbies(phone.getStore().getState()).map(({ name }) => name);
const countRetainedCopies = (phone) => phone.account.getState().retainedCopies.length;

async function addSyncedHobby(phone) {
	saveNamedHobby(phone.getStore(), "Guitar", {});
	await phone.waitUntilSynced();
}

/** Resolves once the phone has processed its queued token up to the logout request. */
async function reconnectPhone(phone) {
	const signOut = jest.spyOn(phone.services.api, "signOut");
	phone.isOnline = true;
	phone.services.emitReconnect();
	await waitUntil(() => signOut.mock.calls.length > 0);
}

describe("a copy that the server has in full", () => {
	let user;
	let phone;

	beforeEach(async () => {
		({ user } = await signUpUser());
		phone = await launchSignedInPhone(user.email);
		await addSyncedHobby(phone);
	});

	async function signOutOffline() {
		phone.isOnline = false;
		await phone.account.signOut();
		await waitUntil(() => countRetainedCopies(phone) === 1);
	}

	async function expectErasure({ services }) {
		await waitUntil(() => services.secureStorage.values.size === 0);
		expect(listUserKeys(services, user.id)).toEqual([]);
	}

	test("is erased by an online sign-out", async () => {
		await phone.account.signOut();

		await expectErasure(phone);
	});

	test("is never listed as retained during an online sign-out", async () => {
		const counts = [];
		phone.account.subscribe(() => counts.push(countRetainedCopies(phone)));

		await phone.account.signOut();
		await expectErasure(phone);

		expect(counts).not.toContain(1);
	});

	test("is erased on reconnect after an offline sign-out", async () => {
		await signOutOffline();

		await reconnectPhone(phone);

		await expectErasure(phone);
	});

	test("is erased at the next launch after an offline sign-out", async () => {
		await signOutOffline();

		await expectErasure(await launchPhone(phone));
	});

	test("is retained if a second sign-in edits it before the confirmation arrives", async () => {
		await signOutOffline();
		const { api } = phone.services;
		const { getChanges } = api;
		jest.spyOn(api, "getChanges").mockImplementationOnce(async (...parameters) => {
			const response = await getChanges(...parameters);
			await phone.signIn(user.email);
			saveNamedHobby(phone.getStore(), "Pottery", {});
			await phone.account.signOut();
			return response;
		});

		await reconnectPhone(phone);

		expect(listUserKeys(phone.services, user.id)).not.toEqual([]);
	});
});

describe("a hobby that a restore dropped survives a sign-out", () => {
	async function expectHobbyAfterSignOut(phone, { email }) {
		await phone.account.signOut();
		await reconnectPhone(phone);
		await phone.signIn(email);
		expect(listHobbyNames(await launchSignedInPhone(email))).toEqual(["Guitar"]);
	}

	test.each([
		["offline", false],
		["before the next sync", true],
	])("%s", async (_description, isOnline) => {
		const { user } = await signUpUser();
		const phone = await launchSignedInPhone(user.email);
		await backUpServer(server);
		await addSyncedHobby(phone);
		phone.getUserRuntime().sync.stop();
		await restoreServer(server);
		phone.isOnline = isOnline;

		await expectHobbyAfterSignOut(phone, user);
	});

	test("whose token the restore dropped too", async () => {
		const { user } = await signUpUser();
		await backUpServer(server);
		const phone = await launchSignedInPhone(user.email);
		await addSyncedHobby(phone);
		phone.isOnline = false;
		await restoreServer(server);

		await expectHobbyAfterSignOut(phone, user);
	});
});
