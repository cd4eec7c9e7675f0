import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { PASSWORD } from "@dev/testing/logins";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { waitUntil } from "@dev/testing/server/waitUntil";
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
	return (await phone.services.api.getChanges(token, 0)).hobbies.map(({ name }) => name);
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

test("a failure to erase the local copy still signs the user out for good", async () => {
	const phone = await launchSignedInPhone((await signUpUser()).user.email);
	jest.spyOn(phone.services.storage, "multiRemove").mockRejectedValue(new Error("disk I/O error"));

	await expect(phone.account.signOut()).rejects.toThrow("disk I/O error");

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

test("signing out revokes the phone's token", async () => {
	const phone = await launchSignedInPhone((await signUpUser()).user.email);
	const token = readStoredToken(phone);

	await phone.account.signOut();

	const error = await waitUntil(() =>
		listServerHobbyNames(phone, token).then(
			() => null,
			(reason) => reason,
		),
	);
	expect(error.status).toBe(401);
});

test("a phone erases its copy of an account that was deleted elsewhere", async () => {
	const { phone, token } = await launchPhoneWithQueue();
	await phone.services.api.deleteAccount(token, PASSWORD);
	phone.isOnline = true;

	await phone.syncRecords();
	await phone.account.restoreAccount();

	expect([...phone.services.storage.values.keys()]).toEqual([]);
});
