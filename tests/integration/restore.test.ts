import { attachCapture } from "@/observers/media/attachCapture";
import { completeSession } from "@/store/actions/completionActions";
import { deleteSession, setSessionNote } from "@/store/actions/sessionActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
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

describe("after a restore that dropped an account", () => {
	const sessionId = buildSession(MONDAY).id;
	let credentials;
	let first;
	let second;

	const listHobbyNames = (phone) =>
		selectHobbies(phone.getStore().getState())
			.map(({ name }) => name)
			.sort();

	async function signUpAgain(phone) {
		await phone.account.signUp(credentials);
		await phone.waitUntilSynced();
	}

	// Both phones have Guitar and a photo's record. Only the second has its file, and Pottery.
	beforeEach(async () => {
		await backUpServer(server);
		credentials = { email: (await signUpUser()).user.email, password: PASSWORD };
		second = await launchSignedInPhone(credentials.email);
		const context = { store: second.getStore(), services: second.services };
		saveNamedHobby(context.store, "Guitar", {});
		const capture = { kind: "photo", uri: "file:///cache/capture.jpg", durationSec: null };
		await attachCapture(context, { sessionId, capture });
		await second.waitUntilSynced();
		first = await launchSignedInPhone(credentials.email);
		saveNamedHobby(context.store, "Pottery", {});
		await second.waitUntilSynced();

		await restoreServer(server);
		for (const phone of [first, second]) {
			phone.services.emitReconnect();
			await waitUntil(() => phone.account.getState().retainedCopies.length === 1);
		}
	});

	test("signing up again sends that phone's records", async () => {
		await signUpAgain(first);

		expect(listHobbyNames(await launchSignedInPhone(credentials.email))).toEqual(["Guitar"]);
	});

	describe("a second phone that then signs in", () => {
		beforeEach(async () => {
			await signUpAgain(first);
			await second.signIn(credentials.email);
			await second.waitUntilSynced();
			await first.syncRecords();
		});

		test("sends the records that the first lacked", () => {
			expect(listHobbyNames(first)).toEqual(["Guitar", "Pottery"]);
		});

		test("uploads the file that the first lacked", async () => {
			const [{ id }] = selectSessionMedia(first.getStore().getState(), sessionId);

			await expect(first.getUserRuntime().mediaTransfer.loadFile(id)).resolves.toContain(id);
		});
	});

	test("a second phone's sign-up does not revive it once the first has deleted it", async () => {
		await signUpAgain(first);
		const { api } = first.services;
		await first.getUserRuntime().sendAuthorized((token) => api.deleteAccount(token, PASSWORD));

		await signUpAgain(second);

		expect(listHobbyNames(second)).toEqual([]);
	});
});
