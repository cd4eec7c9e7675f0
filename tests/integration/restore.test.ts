import { completeSession } from "@/store/actions/completionActions";
import { deleteSession, setSessionNote } from "@/store/actions/sessionActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { buildSession } from "@dev/testing/builders";
import { PASSWORD } from "@dev/testing/logins";
import { getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { createHttpClient } from "@dev/testing/server/apiClient";
import { backUpServer, restoreServer } from "@dev/testing/server/backups";
import { waitUntil } from "@dev/testing/server/waitUntil";
import { createManualPhone, createPhonePair, signUpUser, syncPhones } from "./manualPhone";
import { launchSignedInPhone } from "./runningPhone";

const [MONDAY, WEDNESDAY, FRIDAY] = ["2027-03-01", "2027-03-03", "2027-03-05"];

describe("after a restore by the documented commands, once the first phone and then the second have reconnected", () => {
	let auth;
	let mediaId;
	let newPhone;

	beforeAll(async () => {
		auth = await signUpUser();
		const [first, second] = await createPhonePair({}, auth);
		setSessionNote(first.store, buildSession(MONDAY).id, "Cords");
		await syncPhones([first, second]);
		await backUpServer(server);
		setSessionNote(first.store, buildSession(MONDAY).id, "Chords");
		await first.syncRecords();
		completeSession(second.store, buildSession(WEDNESDAY).id);
		mediaId = second.attachPhoto(buildSession(WEDNESDAY).id);
		deleteSession(second.store, buildSession(FRIDAY).id);
		await syncPhones([second]);

		await restoreServer(server);
		// As after many new writes, the counter is above every cursor from before the restore.
		await server.runQuery("UPDATE users SET revision = revision + 1000");
		await syncPhones([first]);
		await syncPhones([second]);

		newPhone = await createManualPhone(auth, `${MONDAY}T12:00`);
		await newPhone.syncRecords();
	});

	test("a new phone gets a corrected note without its earlier text", () => {
		expect(getSession(newPhone.store, MONDAY).note).toBe("Chords");
	});

	test("a new phone gets a completion that only the second phone had", () => {
		expect(getSession(newPhone.store, WEDNESDAY).status).toBe("done");
	});

	test("a session that was deleted after the backup stays deleted", () => {
		expect(getSession(newPhone.store, FRIDAY)).toBeUndefined();
	});

	test("the server has a file that was uploaded after the backup", async () => {
		const client = createHttpClient(server.url).createUserClient(auth);

		expect((await client.downloadFile(mediaId)).status).toBe(200);
	});
});

test("an account that is newer than the backup gets its records back by signing up again", async () => {
	await backUpServer(server);
	const { email } = (await signUpUser()).user;
	const phone = await launchSignedInPhone(email);
	saveNamedHobby(phone.getStore(), "Guitar", {});
	await phone.waitUntilSynced();
	await restoreServer(server);
	phone.services.emitReconnect();
	await waitUntil(() => phone.getUserRuntime() === null);

	await phone.account.signUp({ email, password: PASSWORD });
	await phone.waitUntilSynced();

	const newPhone = await launchSignedInPhone(email);
	expect(selectHobbies(newPhone.getStore().getState())).toMatchObject([{ name: "Guitar" }]);
});
