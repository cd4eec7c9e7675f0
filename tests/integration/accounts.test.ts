import { setImmediate } from "node:timers/promises";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { InjectedError } from "@dev/fakes/InjectedError";
import { NEW_PASSWORD, PASSWORD } from "@dev/testing/logins";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { waitUntil } from "@dev/testing/server/waitUntil";
import { listUserKeys } from "@dev/testing/storeAccount";
import { signUpUser } from "./manualPhone";
import { launchPhone, launchSignedInPhone } from "./runningPhone";

/** Returns a phone that is offline, with one hobby in its queue. */
async function launchPhoneWithQueue() {
	const auth = await signUpUser();
	const phone = await launchSignedInPhone(auth.user.email);
	phone.isOnline = false;
	saveNamedHobby(phone.getStore(), "Guitar", {});
	return { ...auth, phone };
}

function readStoredToken(phone) {
	const [storedToken] = phone.services.secureStorage.values.values();
	return JSON.parse(storedToken).token;
}

async function listServerHobbyNames(phone, token) {
	return (await phone.services.api.getChanges(token, { cursor: 0, seenRevision: 0 })).hobbies.map(
		({ name }) => name,
	);
}

test("the queue is sent on reconnect", async () => {
	const { phone, token } = await launchPhoneWithQueue();
	await phone.syncRecords();

	phone.isOnline = true;
	phone.services.emitReconnect();

	await waitUntil(() => phone.getUserRuntime().sync.getState().status === "idle");
	expect(await listServerHobbyNames(phone, token)).toEqual(["Guitar"]);
});

test.each([
	["a writable", Infinity],
	["a full", 0],
])(
	"a 401 on %s disk signs the user out and keeps the queue for the next sign-in",
	async (_description, remainingWriteCount) => {
		const { user, token } = await signUpUser();
		const phone = await launchSignedInPhone(user.email);
		await phone.services.api.signOut(readStoredToken(phone));
		phone.services.storage.remainingWriteCount = remainingWriteCount;
		saveNamedHobby(phone.getStore(), "Guitar", {});

		await phone.syncRecords();
		expect(await phone.account.restoreAccount()).toBeNull();

		phone.services.storage.remainingWriteCount = Infinity;
		await phone.signIn(user.email);
		expect(await listServerHobbyNames(phone, token)).toEqual(["Guitar"]);
	},
);

test("a failure to erase the local copy leaves the user signed out after a restart", async () => {
	const phone = await launchSignedInPhone((await signUpUser()).user.email);
	jest
		.spyOn(phone.services.storage, "multiRemove")
		.mockRejectedValue(new InjectedError("disk I/O error"));

	await phone.account.signOut();

	expect((await launchPhone(phone)).getUserRuntime()).toBeNull();
});

test("another user on the same phone neither sees nor uploads the first one's queue", async () => {
	const { phone } = await launchPhoneWithQueue();
	const other = await signUpUser();
	await phone.account.signOut();
	phone.isOnline = true;

	await phone.signIn(other.user.email);

	expect(selectHobbies(phone.getStore().getState())).toEqual([]);
	expect(await listServerHobbyNames(phone, other.token)).toEqual([]);
});

describe("signing out revokes the token", () => {
	async function expectRevocation(phone, token) {
		await waitUntil(() => phone.services.secureStorage.values.size === 0);
		await expect(listServerHobbyNames(phone, token)).rejects.toMatchObject({
			code: "unauthorized",
		});
	}

	async function signOutPhone({ isOnline }) {
		const phone = await launchSignedInPhone((await signUpUser()).user.email);
		const token = readStoredToken(phone);
		phone.isOnline = isOnline;
		await phone.account.signOut();
		return { phone, token };
	}

	test("at once while online", async () => {
		const { phone, token } = await signOutPhone({ isOnline: true });

		await expectRevocation(phone, token);
	});

	test("on reconnect after an offline sign-out", async () => {
		const { phone, token } = await signOutPhone({ isOnline: false });
		// Lets the first attempt fail.
		await setImmediate();

		phone.isOnline = true;
		phone.services.emitReconnect();

		await expectRevocation(phone, token);
	});

	test("at the next launch after an offline sign-out", async () => {
		const { phone, token } = await signOutPhone({ isOnline: false });

		await expectRevocation(await launchPhone(phone), token);
	});
});

describe("an account's deletion on another phone", () => {
	/** A new password revokes the phone's token, as a reset does. */
	async function launchPhoneWithRevokedToken() {
		const { phone, user, token } = await launchPhoneWithQueue();
		const { api } = phone.services;
		await api.changePassword(token, { currentPassword: PASSWORD, newPassword: NEW_PASSWORD });
		return { phone, user, deleteAccount: () => api.deleteAccount(token, NEW_PASSWORD) };
	}

	async function syncUntilSignedOut(phone) {
		phone.isOnline = true;
		await phone.syncRecords();
		expect(await phone.account.restoreAccount()).toBeNull();
	}

	test("erases the copy of a signed-in phone", async () => {
		const { phone, user, token } = await launchPhoneWithQueue();
		await phone.services.api.deleteAccount(token, PASSWORD);

		await syncUntilSignedOut(phone);

		expect(listUserKeys(phone.services, user.id)).toEqual([]);
	});

	test("erases the copy of a phone whose token was revoked first", async () => {
		const { phone, user, deleteAccount } = await launchPhoneWithRevokedToken();
		await deleteAccount();

		await syncUntilSignedOut(phone);

		expect(listUserKeys(phone.services, user.id)).toEqual([]);
	});

	test("erases the copy of a phone that a 401 had signed out, at its next launch", async () => {
		const { phone, user, deleteAccount } = await launchPhoneWithRevokedToken();
		await syncUntilSignedOut(phone);
		expect(listUserKeys(phone.services, user.id)).not.toEqual([]);
		await deleteAccount();

		const { services } = await launchPhone(phone);

		await waitUntil(() => services.secureStorage.values.size === 0);
		expect(listUserKeys(services, user.id)).toEqual([]);
	});

	test("leaves a new account with the same address empty", async () => {
		const { phone, user, deleteAccount } = await launchPhoneWithRevokedToken();
		await syncUntilSignedOut(phone);
		await deleteAccount();

		await phone.account.signUp({ email: user.email, password: PASSWORD });

		expect(selectHobbies(phone.getStore().getState())).toEqual([]);
	});

	test("erases a copy without a token when its address signs up again", async () => {
		const { phone, user, deleteAccount } = await launchPhoneWithRevokedToken();
		await syncUntilSignedOut(phone);
		// The backup of a phone includes its storage but not its keychain.
		const restoredPhone = await launchPhone({
			services: { ...phone.services, secureStorage: createFakeStorage() },
		});
		await deleteAccount();

		await restoredPhone.account.signUp({ email: user.email, password: PASSWORD });

		expect(listUserKeys(restoredPhone.services, user.id)).toEqual([]);
	});

	test("erases a retained copy without signing out the phone's next user", async () => {
		const { phone, user, deleteAccount } = await launchPhoneWithRevokedToken();
		await syncUntilSignedOut(phone);
		const nextUser = (await signUpUser()).user;
		await phone.signIn(nextUser.email);
		await deleteAccount();

		phone.services.emitReconnect();

		await waitUntil(() => listUserKeys(phone.services, user.id).length === 0);
		expect(await phone.account.restoreAccount()).not.toBeNull();
		expect(listUserKeys(phone.services, nextUser.id)).not.toEqual([]);
	});
});
