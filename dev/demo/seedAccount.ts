import { randomUUID } from "node:crypto";
import { openAsBlob } from "node:fs";
import path from "node:path";
import type { LoginRequest } from "@whittle/contract/api";
import type { Session } from "@whittle/contract/records";
import axios from "axios";
import { chunk } from "lodash";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import type { Api } from "@/services/account";
import { createHttpApi } from "@/services/api/createHttpApi";
import { getAuthorizationHeaders } from "@/services/api/createRequestSender";
import { buildHistory } from "./buildHistory";

export const DEMO_LOGIN: LoginRequest = { email: "demo@example.com", password: "whittle-demo" };

const DEMO_MEDIA = [
	{ hobbyName: "Pottery", fileName: "vase.jpg", kind: "photo", durationSec: null },
	{ hobbyName: "Pottery", fileName: "bowls.jpg", kind: "photo", durationSec: null },
	{ hobbyName: "Pottery", fileName: "shelf.mp4", kind: "video", durationSec: 5 },
	{ hobbyName: "Pottery", fileName: "jug.jpg", kind: "photo", durationSec: null },
	{ hobbyName: "Guitar", fileName: "chords.m4a", kind: "audio", durationSec: 12 },
] as const;

/** Signs up `login` and uploads a history through the API, by default one year of four hobbies. */
export async function seedAccount(
	apiUrl: string,
	login: LoginRequest,
	size = { hobbyCount: 4, dayCount: 365 },
): Promise<void> {
	const api = createHttpApi(apiUrl);
	const { token, user } = await api.signUp(login);
	const { hobbies, sessions } = buildHistory({
		userId: user.id,
		today: toCalendarDate(new Date()),
		...size,
	});

	await api.pushRecords(token, { seenRevision: 0 }, "hobbies", hobbies);
	for (const batch of chunk(sessions, 500)) {
		await api.pushRecords(token, { seenRevision: 0 }, "sessions", batch);
	}
	for (const media of DEMO_MEDIA) {
		const hobby = hobbies.find(({ name }) => name === media.hobbyName);
		const session = sessions.findLast(
			({ hobbyId, status }) => hobbyId === hobby?.id && status === "done",
		);
		if (session) {
			await uploadDemoMedia(api, token, session, media);
		}
	}
}

async function uploadDemoMedia(
	api: Api,
	token: string,
	session: Session,
	{ fileName, kind, durationSec }: (typeof DEMO_MEDIA)[number],
): Promise<void> {
	const identity = { id: randomUUID(), sessionId: session.id, kind };
	const file = await openAsBlob(path.join(__dirname, "media", fileName));
	const body = new FormData();
	Object.entries({ ...identity, file }).forEach(([name, value]) => body.append(name, value));
	await axios.post(`${api.baseUrl}/media`, body, { headers: getAuthorizationHeaders(token) });

	const { updatedAt } = session;
	await api.pushRecords(token, { seenRevision: 0 }, "media", [
		{
			fieldVersions: {},
			...identity,
			durationSec,
			remoteKey: null,
			filterId: null,
			createdAt: updatedAt,
			updatedAt,
			deletedAt: null,
		},
	]);
}
