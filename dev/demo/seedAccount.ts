import { openAsBlob } from "node:fs";
import path from "node:path";
import type { LoginRequest } from "@whittle/contract/api";
import type { Collection } from "@whittle/contract/sync";
import axios from "axios";
import { toCalendarDate } from "@/domain/calendar/calendarDate";
import { splitIntoBatches } from "@/observers/sync/splitIntoBatches";
import type { Api } from "@/services/account";
import { createHttpApi } from "@/services/api/createHttpApi";
import { getAuthorizationHeaders } from "@/services/api/createRequestSender";
import { addMilestones, type DemoUpload } from "./addMilestones";
import { buildHistory } from "./buildHistory";
import { UNAVAILABLE_WEEKDAYS } from "./hobbyTemplates";

export const DEMO_LOGIN: LoginRequest = { email: "demo@example.com", password: "whittle-demo" };

const NEW_PHONE_QUERY = { seenRevision: 0 };

type Client = { api: Api; token: string };

/** Signs up `login` and uploads a history through the API, by default one year of four hobbies. */
export async function seedAccount(
	apiUrl: string,
	login: LoginRequest,
	size = { hobbyCount: 4, dayCount: 365 },
): Promise<void> {
	const api = createHttpApi(apiUrl);
	const { token, user } = await api.signUp(login);
	const client = { api, token };
	const today = toCalendarDate(new Date());
	const history = buildHistory({ userId: user.id, today, ...size });
	const { sessions, uploads } = addMilestones(history, today);

	await api.updateAccount(token, NEW_PHONE_QUERY, {
		dailyReminderTime: null,
		unavailableWeekdays: UNAVAILABLE_WEEKDAYS,
		fieldVersions: {},
		updatedAt: new Date().toISOString(),
	});
	await pushAllRecords(client, "hobbies", history.hobbies);
	await pushAllRecords(client, "timeOff", history.timeOff);
	await pushAllRecords(client, "sessions", sessions);
	for (const upload of uploads) {
		await uploadFile(client, upload);
		await pushAllRecords(client, "media", [upload.record]);
	}
}

async function pushAllRecords(
	{ api, token }: Client,
	collection: Collection,
	records: object[],
): Promise<void> {
	for (const batch of splitIntoBatches(records)) {
		const { results } = await api.pushRecords(token, NEW_PHONE_QUERY, collection, batch);
		const failure = results.find((result) => "error" in result);
		if (failure) {
			throw new Error(`The server rejected a record of ${collection}: ${JSON.stringify(failure)}`);
		}
	}
}

async function uploadFile({ api, token }: Client, { record, fileName }: DemoUpload): Promise<void> {
	const body = new FormData();
	body.append("id", record.id);
	body.append("sessionId", record.sessionId);
	body.append("kind", record.kind);
	body.append("file", await openAsBlob(path.join(__dirname, "media", fileName)));
	await axios.post(`${api.baseUrl}/media`, body, { headers: getAuthorizationHeaders(token) });
}
