import type { ChangesResponse } from "@whittle/contract/sync";
import sumBy from "lodash/sumBy";
import { isNotDeleted } from "@/domain/records";
import { applyPages } from "./applyPages";
import { sendAsPhone, type SyncContext } from "./syncContext";

/** Downloads every change after the stored cursor. What has arrived is applied even if it fails. */
export async function pullChanges(context: SyncContext): Promise<void> {
	const { store, api } = context;
	const pages: ChangesResponse[] = [];
	try {
		do {
			const { cursor } = pages.at(-1) ?? store.getState().syncCheckpoint;
			pages.push(
				await sendAsPhone(context, (token, query) => api.getChanges(token, { ...query, cursor })),
			);
			if (store.getState().syncCheckpoint.isAwaitingDownload) {
				store.setState({
					downloadedSessionCount: sumBy(
						pages,
						({ sessions }) => sessions.filter(isNotDeleted).length,
					),
				});
			}
		} while (pages.at(-1)?.hasMore);
	} finally {
		// A page has records of every shard, so applying each on its own would rewrite the whole store.
		applyPages(store, pages);
	}
}
