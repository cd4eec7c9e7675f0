import { writeAccount } from "@/runtime/storedAccount";
import type { Services } from "@/services/services";
import { commitChanges, type LocalChanges } from "@/store/actions/recordChanges";
import { openUserStore } from "@/store/openUserStore";
import type { FakeStorage } from "@dev/fakes/createFakeStorage";
import { TEST_USER } from "./builders";

/** Leaves the storage as an earlier launch would: TEST_USER signed in, with unsynced `records`. */
export async function storeAccount(services: Services, records: LocalChanges) {
	await writeAccount(services, { user: TEST_USER, token: "test-token" });
	const store = await openUserStore(TEST_USER, services);
	for (const { localPath } of records.media ?? []) {
		if (localPath !== null) {
			await services.files.importFile("file:///cache/capture.jpg", localPath);
		}
	}
	commitChanges(store, records);
	await store.closeStore();
}

/** Lists the storage keys that belong to `userId`. */
export function listUserKeys({ storage }: { storage: FakeStorage }, userId = TEST_USER.id) {
	return [...storage.values.keys()].filter((key) => key.includes(userId));
}
