import { randomUUID } from "node:crypto";
import { noop } from "lodash";
import { buildMediaPath } from "@/domain/media/mediaPaths";
import { recoverUnrecordedFiles } from "@/observers/media/fileMaintenance";
import { uploadQueuedMedia } from "@/observers/media/uploadMedia";
import { synchronizeRecords } from "@/observers/sync/synchronizeRecords";
import { ApiError } from "@/services/api/ApiError";
import { createHttpApi } from "@/services/api/createHttpApi";
import { addMedia } from "@/store/actions/mediaActions";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { openUserStore } from "@/store/openUserStore";
import { createFakeFiles } from "@dev/fakes/createFakeFiles";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { buildLogin } from "@dev/testing/logins";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { reportError } from "@dev/testing/reportedErrors";
import { buildJpegFile } from "@dev/testing/server/mediaFiles";

export function signUpUser() {
	return createHttpApi(server.url).signUp(buildLogin());
}

/** A phone with the real store and its own clock, which syncs only when a test says so. */
export async function createManualPhone(
	{ user, token },
	now: string | number,
	storage = createFakeStorage(),
) {
	const api = createHttpApi(server.url);
	const blobs = new Map();
	const files = createFakeFiles({ blobs });
	const phone = {
		now: new Date(now),
		api,
		blobs,
		storage,
		store: null,
		setNow(time) {
			phone.now = new Date(time);
			reconcilePlan(phone.store);
		},
		/** Opens a new store on what has been written. */
		async restartStore() {
			await phone.store?.closeStore();
			phone.storage = createFakeStorage(phone.storage.values);
			phone.store = await openUserStore(user, {
				storage: phone.storage,
				getNow: () => phone.now,
				createId: randomUUID,
				reportError,
			});
			reconcilePlan(phone.store);
			recoverUnrecordedFiles(phone.store, files);
		},
		/** Returns the id of the new media record. */
		attachPhoto(sessionId: string, fields = {}) {
			const identity = { id: randomUUID(), sessionId, kind: "photo" };
			const localPath = buildMediaPath(user.id, identity, "");
			blobs.set(localPath, buildJpegFile());
			addMedia(phone.store, {
				...identity,
				localPath,
				durationSec: null,
				filterId: null,
				...fields,
			});
			return identity.id;
		},
		/** Syncs and then uploads. With `fault`, the request at `fault.index` or its response is lost. */
		async syncRecords(fault?: { index: number; lostPart: "request" | "response" }) {
			let requestCount = 0;
			async function sendAuthorized(send) {
				const lostPart = requestCount++ === fault?.index ? fault.lostPart : null;
				const response = lostPart === "request" ? null : await send(token);
				if (lostPart) {
					throw new ApiError(null);
				}
				return response;
			}
			const context = { store: phone.store, api, services: { api, files }, sendAuthorized };
			try {
				await synchronizeRecords(context);
				await uploadQueuedMedia(context, new AbortController().signal, noop);
			} catch (error) {
				if (!fault || error.status !== null) {
					throw error;
				}
			}
		},
	};
	await phone.restartStore();
	return phone;
}

/** Syncs each phone three times, so that each has every record and upload of the others. */
export async function syncPhones(phones) {
	for (const phone of [...phones, ...phones, ...phones]) {
		await phone.syncRecords();
	}
}

/** Returns two synced phones with Guitar, on Monday 1 March. The second's clock is an hour later. */
export async function createPhonePair(schedule = { weekdays: [1, 3, 5] }, auth?) {
	auth ??= await signUpUser();
	const phones = [
		await createManualPhone(auth, "2027-03-01T09:00"),
		await createManualPhone(auth, "2027-03-01T11:00"),
	];
	saveNamedHobby(phones[0].store, "Guitar", schedule);
	await syncPhones(phones);
	phones[0].setNow("2027-03-01T10:00");
	return phones;
}
