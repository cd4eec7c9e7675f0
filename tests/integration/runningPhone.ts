import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { createRuntime } from "@/runtime/createRuntime";
import { ApiError } from "@/services/api/ApiError";
import { createHttpApi } from "@/services/api/createHttpApi";
import { selectHasUnsyncedData } from "@/store/selectors/syncSelectors";
import { createFakeFiles } from "@dev/fakes/createFakeFiles";
import { createTestServices } from "@dev/testing/createTestServices";
import { PASSWORD } from "@dev/testing/logins";
import { waitUntil } from "@dev/testing/server/waitUntil";

export const PHOTO = new Blob([readFileSync("dev/demo/media/vase.jpg")]);

const phones = [];

afterEach(() => Promise.all(phones.splice(0).map((phone) => phone.getUserRuntime()?.stop())));

/** A phone with the app's whole runtime on 1 March 2027. With `previous`, it is that one restarted. */
export async function launchPhone(previous?, documentsUri = "file:///documents") {
	const api = createHttpApi(server.url);
	const testServices = createTestServices(previous?.services);
	const files = createFakeFiles({
		blobs: testServices.blobs,
		readTemporaryFile: async () => PHOTO,
		getUri: (path) => `${documentsUri}/${path}`,
	});
	const requireNetwork =
		(send) =>
		async (...args) => {
			if (!phone.isOnline) {
				throw new ApiError(null);
			}
			return send(...args);
		};
	const services = {
		...testServices,
		getNow: () => new Date("2027-03-01T10:00"),
		createId: randomUUID,
		api: {
			...api,
			signOut: requireNetwork(api.signOut),
			getChanges: requireNetwork(api.getChanges),
			pushRecords: requireNetwork(api.pushRecords),
		},
		files: { ...files, uploadFile: requireNetwork(files.uploadFile) },
	};
	const { account } = createRuntime(services);

	const phone = {
		services,
		account,
		isOnline: true,
		getUserRuntime: () => account.getState().userRuntime,
		getStore: () => phone.getUserRuntime().store,
		async signIn(email: string) {
			await account.signIn(await api.signIn({ email, password: PASSWORD }));
			await phone.syncRecords();
		},
		syncRecords: () => phone.getUserRuntime().sync.syncNow(),
		/** Syncs and uploads until the server has everything. */
		waitUntilSynced: () =>
			waitUntil(async () => {
				await phone.syncRecords();
				await phone.getUserRuntime().mediaTransfer.uploadNow();
				return !selectHasUnsyncedData(phone.getStore().getState());
			}),
	};
	phones.push(phone);
	await account.restoreAccount();
	return phone;
}

export async function launchSignedInPhone(email: string) {
	const phone = await launchPhone();
	await phone.signIn(email);
	return phone;
}
