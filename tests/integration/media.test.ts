import { range } from "lodash";
import { attachCapture } from "@/observers/media/attachCapture";
import { completeSession } from "@/store/actions/completionActions";
import { deleteHobby } from "@/store/actions/hobbyActions";
import { deleteMedia } from "@/store/actions/mediaActions";
import { deleteSession } from "@/store/actions/sessionActions";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { buildId, buildSession } from "@dev/testing/builders";
import { getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { waitUntil } from "@dev/testing/server/waitUntil";
import { signUpUser } from "./manualPhone";
import { launchPhone, launchSignedInPhone, PHOTO } from "./runningPhone";

const sessionId = buildSession("2027-03-01").id;

async function launchPhoneWithSession() {
	const { user } = await signUpUser();
	const phone = await launchSignedInPhone(user.email);
	saveNamedHobby(phone.getStore(), "Guitar", {});
	await phone.syncRecords();
	return { phone, user };
}

function attachPhoto(phone) {
	const capture = { kind: "photo", uri: "file:///cache/capture.jpg", durationSec: null };
	return attachCapture(
		{ store: phone.getStore(), services: phone.services },
		{ sessionId, capture },
	);
}

function listMedia(phone) {
	return selectSessionMedia(phone.getStore().getState(), sessionId);
}

async function listServerFiles(user) {
	return (await server.listFileKeys()).filter((key) => key.startsWith(user.id));
}

test("a lost upload response leaves one record and one file after the retry", async () => {
	const { phone, user } = await launchPhoneWithSession();
	const { uploadFile } = phone.services.files;
	jest
		.spyOn(phone.services.files, "uploadFile")
		.mockImplementationOnce((request) =>
			uploadFile(request).then(() => Promise.reject(new Error("response lost"))),
		);

	await attachPhoto(phone);
	await phone.waitUntilSynced();

	expect(listMedia(await launchSignedInPhone(user.email))).toHaveLength(1);
	expect(await listServerFiles(user)).toHaveLength(1);
});

test("a photo attached offline opens and uploads after a restart in another documents directory", async () => {
	const { phone, user } = await launchPhoneWithSession();
	phone.isOnline = false;
	await attachPhoto(phone);
	await phone.getStore().flushWrites();

	const restartedPhone = await launchPhone(phone, "file:///updated");
	await restartedPhone.waitUntilSynced();

	const [{ id, localPath }] = listMedia(restartedPhone);
	expect(await restartedPhone.getUserRuntime().mediaTransfer.loadFile(id)).toBe(
		`file:///updated/${localPath}`,
	);
	expect(await listServerFiles(user)).toHaveLength(1);
});

test("a done session keeps its photo when another phone's schedule change deleted it", async () => {
	const { phone, user } = await launchPhoneWithSession();
	const otherPhone = await launchSignedInPhone(user.email);
	phone.isOnline = false;
	await attachPhoto(phone);
	completeSession(phone.getStore(), sessionId);
	saveNamedHobby(otherPhone.getStore(), "Guitar", { weekdays: [2] });
	await otherPhone.waitUntilSynced();

	phone.isOnline = true;
	await phone.waitUntilSynced();
	await otherPhone.syncRecords();

	expect(listMedia(otherPhone)).toHaveLength(1);
});

test.each([
	["photo", (store, mediaId) => deleteMedia(store, mediaId)],
	["session", (store) => deleteSession(store, sessionId)],
	["hobby", (store) => deleteHobby(store, buildId("Guitar"))],
])(
	"deleting the %s removes the file from both phones and the server",
	async (_name, deleteRecord) => {
		const { phone, user } = await launchPhoneWithSession();
		await attachPhoto(phone);
		await phone.waitUntilSynced();
		const otherPhone = await launchSignedInPhone(user.email);
		const [{ id }] = listMedia(otherPhone);
		await otherPhone.getUserRuntime().mediaTransfer.loadThumbnail(id);

		deleteRecord(phone.getStore(), id);
		await phone.waitUntilSynced();
		await otherPhone.syncRecords();

		await waitUntil(async () => (await listServerFiles(user)).length === 0);
		expect([phone, otherPhone].flatMap(({ services }) => [...services.blobs.keys()])).toEqual([]);
	},
);

describe("a file whose record was never written, when the next launch's sync precedes its recovery,", () => {
	/** Returns the restarted phone, after another has run `editStore` and synced. */
	async function restartAfterRemoteEdit(editStore) {
		const { phone, user } = await launchPhoneWithSession();
		await phone.getStore().flushWrites();
		phone.isOnline = false;
		phone.services.storage.remainingWriteCount = 0;
		await attachPhoto(phone);
		const otherPhone = await launchSignedInPhone(user.email);
		editStore(otherPhone.getStore());
		await otherPhone.waitUntilSynced();
		const restartedPhone = await launchPhone(phone);
		await restartedPhone.syncRecords();
		return { phone: restartedPhone, otherPhone };
	}

	test.each([
		["user", (store) => deleteSession(store, sessionId)],
		["planner", (store) => saveNamedHobby(store, "Guitar", { weekdays: [2] })],
	])("restores a session that another phone's %s deleted", async (_name, editStore) => {
		const { phone, otherPhone } = await restartAfterRemoteEdit(editStore);

		await waitUntil(() => listMedia(phone).length > 0);
		await phone.waitUntilSynced();
		await otherPhone.syncRecords();

		expect(getSession(otherPhone.getStore(), "2027-03-01").mediaIds).toEqual([
			listMedia(otherPhone)[0].id,
		]);
	});

	test("is deleted with a hobby that another phone deleted", async () => {
		const { phone } = await restartAfterRemoteEdit((store) =>
			deleteHobby(store, buildId("Guitar")),
		);

		await waitUntil(() => phone.services.blobs.size === 0);
		expect(listMedia(phone)).toEqual([]);
	});
});

test("all of 250 photos open on a new phone although one download is interrupted", async () => {
	const { phone, user } = await launchPhoneWithSession();
	await Promise.all(range(250).map(() => attachPhoto(phone)));
	await phone.waitUntilSynced();
	const newPhone = await launchSignedInPhone(user.email);
	const { loadFile } = newPhone.getUserRuntime().mediaTransfer;
	jest
		.spyOn(newPhone.services.files, "downloadFile")
		.mockRejectedValueOnce(new Error("connection reset"));
	await expect(loadFile(listMedia(newPhone)[0].id)).rejects.toThrow("no response");

	for (const { id } of listMedia(newPhone)) {
		await loadFile(id);
	}

	expect(
		listMedia(newPhone).map(({ localPath }) => newPhone.services.blobs.get(localPath).size),
	).toEqual(Array(250).fill(PHOTO.size));
});
