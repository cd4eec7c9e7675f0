import type { PhoneQuery } from "@whittle/contract/sync";
import type { Api } from "@/services/account";
import { setSeenRevision } from "@/store/actions/syncActions";
import type { UserStore } from "@/store/userStore";
import type { SendAuthorized } from "./createAuthorizedSender";

export type SyncContext = { store: UserStore; api: Api; sendAuthorized: SendAuthorized };

/** Sends a request as this phone, and stores the revision that the response reports. */
export async function sendAsPhone<Response extends { revision: number }>(
	{ store, sendAuthorized }: SyncContext,
	send: (token: string, query: PhoneQuery) => Promise<Response>,
): Promise<Response> {
	const { id: phoneId, seenRevision } = store.getState().phone;
	const response = await sendAuthorized((token) => send(token, { phoneId, seenRevision }));
	setSeenRevision(store, response.revision);
	return response;
}
