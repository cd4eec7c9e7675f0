import { attachCapture } from "@/observers/media/attachCapture";
import { commitChanges } from "@/store/actions/recordChanges";
import { setSessionNote } from "@/store/actions/sessionActions";
import { getStorageKey } from "@/store/persistence/storageKeys";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { getShardKey } from "@/store/tables/shards";
import { buildSession } from "@dev/testing/builders";
import { getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { createPhonePair, signUpUser } from "./manualPhone";
import { launchPhone, launchSignedInPhone } from "./runningPhone";

const sessionId = buildSession("2027-03-01").id;

const listMedia = (phone) => selectSessionMedia(phone.getStore().getState(), sessionId);

/** Returns a phone that has synced one media record and then found its shard corrupt at launch. */
async function launchWithCorruptMediaShard({ id, email }) {
	const phone = await launchSignedInPhone(email);
	const store = phone.getStore();
	saveNamedHobby(store, "Guitar", {});
	const capture = { kind: "photo", uri: "file:///cache/capture.jpg", durationSec: null };
	await attachCapture({ store, services: phone.services }, { sessionId, capture });
	const [media] = listMedia(phone);
	commitChanges(store, { media: [{ ...media, durationSec: 12, filterId: "mono" }] });
	await phone.waitUntilSynced();
	await store.flushWrites();
	phone.services.storage.values.set(getStorageKey(id, `media/${getShardKey(media)}`), "[{");
	return launchPhone(phone);
}

test("a note typed in a session from a corrupt shard is merged with the server's", async () => {
	const [phone] = await createPhonePair();
	setSessionNote(phone.store, sessionId, "Scales");
	await phone.syncRecords();
	await phone.store.flushWrites();
	const shardName = `sessions/${getShardKey({ id: sessionId })}`;
	phone.storage.values.set(getStorageKey(phone.store.getState().user.id, shardName), "[{");
	await phone.restartStore();
	phone.setNow("2027-03-01T12:00");

	setSessionNote(phone.store, sessionId, "Chords");
	await phone.syncRecords();

	expect(getSession(phone.store, "2027-03-01").note).toBe("Scales\nChords");
});

test("a record from a corrupt media shard gets its filter and duration back", async () => {
	const { user } = await signUpUser();
	const phone = await launchWithCorruptMediaShard(user);

	await phone.waitUntilSynced();

	expect(listMedia(phone)).toMatchObject([{ durationSec: 12, filterId: "mono" }]);
});

test("the file of a record from a corrupt media shard is not uploaded again", async () => {
	const { user } = await signUpUser();
	const phone = await launchWithCorruptMediaShard(user);
	const uploadFile = jest.spyOn(phone.services.files, "uploadFile");

	await phone.waitUntilSynced();

	expect(uploadFile).not.toHaveBeenCalled();
});
