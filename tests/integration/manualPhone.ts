import { randomUUID } from "node:crypto";
import { synchronizeRecords } from "@/observers/sync/synchronizeRecords";
import { ApiError } from "@/services/api/ApiError";
import { createHttpApi } from "@/services/api/createHttpApi";
import { reconcilePlan } from "@/store/actions/reconcilePlan";
import { openUserStore } from "@/store/openUserStore";
import { createFakeStorage } from "@dev/fakes/createFakeStorage";
import { PASSWORD } from "@dev/testing/logins";
import { reportError } from "@dev/testing/reportedErrors";

export function signUpUser() {
	return createHttpApi(server.url).signUp({
		email: `${randomUUID()}@example.com`,
		password: PASSWORD,
	});
}

/** A phone with the real store and its own clock, which syncs only when a test says so. */
export async function createManualPhone({ user, token }, now: string | Date) {
	const api = createHttpApi(server.url);
	const phone = {
		now: new Date(now),
		storage: createFakeStorage(),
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
		},
		/** With `fault`, the request at `fault.index` or its response is lost. */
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
			await synchronizeRecords({ store: phone.store, api, sendAuthorized }).catch((error) => {
				if (!fault || error.status !== null) {
					throw error;
				}
			});
		},
	};
	await phone.restartStore();
	return phone;
}

/** Syncs each phone twice, so that each has seen every other's changes. */
export async function syncPhones(phones) {
	for (const phone of [...phones, ...phones]) {
		await phone.syncRecords();
	}
}
