import { writeAccount } from "@/runtime/storedAccount";
import type { Services } from "@/services/services";
import { commitChanges, type LocalChanges } from "@/store/actions/recordChanges";
import { openUserStore } from "@/store/openUserStore";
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
