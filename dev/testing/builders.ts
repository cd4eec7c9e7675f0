import type { Hobby, HobbyDraft, Session, TimeOff, User } from "@whittle/contract/records";
import { v5 as createUuidV5 } from "uuid";
import { createGeneratedSession } from "@/domain/planning/createSession";
import type { LocalMedia } from "@/store/storedRecords";

const CREATED_AT = "2026-01-01T00:00:00.000Z";
let idCount = 0;

/** Returns a UUID that is determined by `name`, or else by the number of earlier calls. */
export function buildId(name = String(idCount++)) {
	return createUuidV5(name, createUuidV5.URL);
}

export const TEST_USER: User = {
	id: buildId("user"),
	email: "user@example.com",
	dailyReminderTime: null,
	unavailableWeekdays: [],
	fieldVersions: {},
	createdAt: CREATED_AT,
	updatedAt: CREATED_AT,
};

/** A draft with `perWeek` is in count mode. */
export function buildDraft(overrides: Partial<HobbyDraft> = {}): HobbyDraft {
	return {
		name: "Guitar",
		color: "#E0592A",
		icon: "guitar-acoustic",
		scheduleMode: overrides.perWeek ? "count" : "weekdays",
		weekdays: overrides.perWeek ? [] : [1, 3, 5],
		perWeek: null,
		reminderMode: "off",
		reminderTime: null,
		...overrides,
	};
}

/** The hobby's id is `buildId(name)`. Without a scheduleStartDate, it is planned from 1 March 2027. */
export function buildHobby(overrides: Partial<Hobby> = {}): Hobby {
	const draft = buildDraft(overrides);
	const startDate = overrides.scheduleStartDate ?? "2027-03-01";
	return {
		id: buildId(draft.name),
		userId: TEST_USER.id,
		archived: false,
		pauses: [],
		scheduleStartDate: "2026-01-01",
		scheduleHistory: [{ startDate, weekdays: draft.weekdays, perWeek: draft.perWeek }],
		fieldVersions: {},
		scheduleUpdatedAt: CREATED_AT,
		createdAt: CREATED_AT,
		updatedAt: CREATED_AT,
		deletedAt: null,
		...draft,
	};
}

/** Builds the session that the planner generates for `date`, by default for the hobby "Guitar". */
export function buildSession(date: string, overrides: Partial<Session> = {}): Session {
	const hobbyId = overrides.hobbyId ?? buildId("Guitar");
	return { ...createGeneratedSession({ hobbyId, date }), updatedAt: CREATED_AT, ...overrides };
}

/** A session with `durationSec` is timed unless `durationSource` says otherwise. */
export function buildDoneSession(date: string, overrides: Partial<Session> = {}): Session {
	const completedAt = `${date}T07:00:00.000Z`;
	return buildSession(date, {
		status: "done",
		isUserEdited: true,
		practiceDate: date,
		completedAt,
		updatedAt: completedAt,
		durationSource: overrides.durationSec ? "timed" : null,
		...overrides,
	});
}

export function buildExtraSession(date: string, overrides: Partial<Session> = {}): Session {
	return buildDoneSession(date, {
		id: buildId(),
		originalDate: null,
		plannedDate: null,
		...overrides,
	});
}

export function buildTimeOff(startDate: string, endDate = startDate): TimeOff {
	return {
		id: buildId(),
		startDate,
		endDate,
		fieldVersions: {},
		updatedAt: CREATED_AT,
		deletedAt: null,
	};
}

export function buildMedia(sessionId: string, overrides: Partial<LocalMedia> = {}): LocalMedia {
	const id = overrides.id ?? buildId();
	return {
		id,
		sessionId,
		kind: "photo",
		localPath: `media/${TEST_USER.id}/${id}.jpg`,
		remoteKey: null,
		uploadState: "pending",
		durationSec: null,
		filterId: null,
		fieldVersions: {},
		createdAt: CREATED_AT,
		updatedAt: CREATED_AT,
		deletedAt: null,
		...overrides,
	};
}
