import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { waitUntil } from "../server/testing/waitUntil";
import { PASSWORD, signUpUser } from "./manualPhone";
import { launchSignedInPhone } from "./runningPhone";

/** Returns a phone that is offline, with one hobby in its queue. */
async function launchPhoneWithQueue() {
	const auth = await signUpUser();
	const phone = await launchSignedInPhone(auth.user.email);
	phone.isOnline = false;
	saveNamedHobby(phone.getStore(), "Guitar", {});
	return { ...auth, phone };
}

async function listServerHobbyNames(phone, token) {
	return (await phone.services.api.getChanges(token, 0)).hobbies.map(({ name }) => name);
}

test("the queue is sent on reconnect", async () => {
	const { phone, token } = await launchPhoneWithQueue();
	await phone.sync();

	phone.isOnline = true;
	phone.services.emitReconnect();

	await waitUntil(() => phone.getUserRuntime().sync.getState().status === "idle");
	expect(await listServerHobbyNames(phone, token)).toEqual(["Guitar"]);
});

test("a 401 signs the user out and keeps the queue for the next sign-in", async () => {
	const { phone, user, token } = await launchPhoneWithQueue();
	const [storedToken] = phone.services.secureStorage.values.values();
	await phone.services.api.signOut(JSON.parse(storedToken).token);
	phone.isOnline = true;

	await phone.sync();
	await waitUntil(() => phone.account.getState().authFailure === "unauthorized");
	await phone.signIn(user.email);

	expect(await listServerHobbyNames(phone, token)).toEqual(["Guitar"]);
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
	const [storedToken] = phone.services.secureStorage.values.values();

	await phone.account.signOut();

	const error = await waitUntil(() =>
		listServerHobbyNames(phone, JSON.parse(storedToken).token).then(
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

	await phone.sync();
	await phone.account.restoreAccount();

	expect([...phone.services.storage.values.keys()]).toEqual([]);
});
