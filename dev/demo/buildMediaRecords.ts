import type { Media, Session } from "@whittle/contract/records";
import groupBy from "lodash/groupBy";
import range from "lodash/range";
import { v5 as createUuidV5 } from "uuid";

type MediaContent = Pick<Media, "kind" | "durationSec">;

const PHOTO: MediaContent = { kind: "photo", durationSec: null };
const VOICE_MEMO: MediaContent = { kind: "audio", durationSec: 42 };
const VOICE_MEMO_INTERVAL = 5;

/** Records of one session need distinct values of `index`, which also orders them by createdAt. */
export function createMediaRecord(
	session: Session,
	index: number,
	{ kind, durationSec }: MediaContent,
): Media {
	const createdAt = new Date(Date.parse(session.updatedAt) + index).toISOString();
	return {
		id: createUuidV5(String(index), session.id),
		sessionId: session.id,
		kind,
		durationSec,
		remoteKey: null,
		filterId: null,
		fieldVersions: {},
		createdAt,
		updatedAt: createdAt,
		deletedAt: null,
	};
}

/** Returns `mediaCount` photos and voice memos, distributed evenly over the done `sessions`. */
export function distributeMedia(sessions: readonly Session[], mediaCount: number): Media[] {
	const doneSessions = sessions.filter(({ status }) => status === "done");
	return range(mediaCount).flatMap((index) => {
		const session = doneSessions[Math.floor((index * doneSessions.length) / mediaCount)];
		const content = index % VOICE_MEMO_INTERVAL === 0 ? VOICE_MEMO : PHOTO;
		return session ? createMediaRecord(session, index, content) : [];
	});
}

/** Returns `sessions` with the ids of their `media` in mediaIds. */
export function attachMedia(sessions: readonly Session[], media: readonly Media[]): Session[] {
	const mediaBySessionId = groupBy(media, "sessionId");
	return sessions.map((session) => ({
		...session,
		mediaIds: (mediaBySessionId[session.id] ?? []).map(({ id }) => id),
	}));
}
