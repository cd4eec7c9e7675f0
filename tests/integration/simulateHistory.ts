import fc from "fast-check";
import { range, without } from "lodash";
import { clearDuration, completeSession, reopenSession } from "@/store/actions/completionActions";
import { deleteHobby } from "@/store/actions/hobbyActions";
import { deleteMedia } from "@/store/actions/mediaActions";
import { deleteSession, setSessionNote } from "@/store/actions/sessionActions";
import { setTypedDuration } from "@/store/actions/timerActions";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { timeZoneArbitrary } from "@dev/testing/arbitraries";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import {
	CONTENT_STEPS,
	HOBBY_STEPS,
	pickItem,
	PLACEMENT_STEPS,
	resolveStep,
	STEP_ARBITRARIES,
} from "@dev/testing/planSteps";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { createManualPhone, signUpUser, syncPhones } from "./manualPhone";

const HOUR_MS = 3_600_000;
/** Parents first. */
const ACCOUNT_TABLES = ["bearer_tokens", "phones", "hobbies", "time_off", "sessions", "media"];

// An item is something that a user recorded: a line of a note, a completion, a duration or a photo.
// Each step returns the items that it adds, and a predicate for those that its user removes.

const matchLines = (lines) => (item) => item.kind === "line" && lines.includes(item.value);
const matchMedia = (media) => (item) => media.some(({ id }) => id === item.value);
const matchReceived = (phone, kind) => (item) =>
	item.kind === kind && phone.receivedItems.has(item);

const ITEM_STEPS = {
	addLine({ store }, session, { stepIndex }) {
		const value = `Line ${stepIndex}`;
		setSessionNote(store, session.id, [session.note, value].filter(Boolean).join("\n"));
		return { addedItem: { kind: "line", value } };
	},
	removeLine({ store }, session, { index }) {
		const lines = session.note.split("\n");
		const line = pickItem(lines, index);
		setSessionNote(store, session.id, without(lines, line).join("\n"));
		return { removals: [matchLines([line])] };
	},
	complete({ store }, session) {
		completeSession(store, session.id);
		return { addedItem: session.status === "done" ? undefined : { kind: "completion" } };
	},
	measure({ store }, session, { stepIndex }) {
		setTypedDuration(store, session.id, 60 + stepIndex);
		completeSession(store, session.id);
		return { addedItem: { kind: "duration" } };
	},
	reopen(phone, session) {
		reopenSession(phone.store, session.id);
		return { removals: session.status === "done" ? [matchReceived(phone, "completion")] : [] };
	},
	clearDuration(phone, session) {
		clearDuration(phone.store, session.id);
		return {
			removals: session.durationSource === "typed" ? [matchReceived(phone, "duration")] : [],
		};
	},
	addPhoto: (phone, session) => ({
		addedItem: { kind: "photo", value: phone.attachPhoto(session.id) },
	}),
	deletePhoto({ store }, session) {
		const media = selectSessionMedia(store.getState(), session.id).slice(0, 1);
		media.forEach(({ id }) => deleteMedia(store, id));
		return { removals: [matchMedia(media)] };
	},
	deleteSession(phone, session) {
		const removals = [
			matchLines(session.note.split("\n")),
			matchMedia(selectSessionMedia(phone.store.getState(), session.id)),
			matchReceived(phone, "completion"),
			matchReceived(phone, "duration"),
		];
		deleteSession(phone.store, session.id);
		return { removals };
	},
};

const PLAN_STEPS = {
	...HOBBY_STEPS,
	...PLACEMENT_STEPS,
	logExtra: CONTENT_STEPS.logExtra,
	deleteHobby: (store, { hobby }) => hobby.name === "Hobby 2" && deleteHobby(store, hobby.id),
};

const SYNC_STEPS = {
	sync: (phone) => phone.syncRecords(),
	loseRequest: (phone, { index }) => phone.syncRecords({ index: index % 4, lostPart: "request" }),
	loseResponse: (phone, { index }) => phone.syncRecords({ index: index % 4, lostPart: "response" }),
	async killDuringSync(phone, { index }) {
		phone.storage.remainingWriteCount = index % 12;
		await phone.syncRecords().catch((error) => expect(error.code).toBe("cursor_ahead"));
		await phone.restartStore();
	},
};

const stepArbitrary = fc.record({
	...STEP_ARBITRARIES,
	name: fc.oneof(
		{ arbitrary: fc.constantFrom("addLine", ...Object.keys(ITEM_STEPS)), weight: 10 },
		{ arbitrary: fc.constantFrom(...Object.keys(PLAN_STEPS)), weight: 5 },
		{ arbitrary: fc.constantFrom("sync", ...Object.keys(SYNC_STEPS)), weight: 6 },
		fc.constant("backUpOrRestore"),
	),
	phoneIndex: fc.nat(5),
	gapMs: fc.oneof({ arbitrary: fc.nat(2 * HOUR_MS), weight: 30 }, fc.nat(500 * HOUR_MS)),
	skewMs: fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS }),
	timeZone: timeZoneArbitrary,
});

export const historyArbitrary = fc.noBias(
	fc.record({
		phoneCount: fc.constantFrom(2, 3),
		steps: fc.array(stepArbitrary, { minLength: 40, maxLength: 40 }),
	}),
);

/** Returns a function that puts the rows of one account back as they are now. */
async function backUpAccount(userId) {
	const rowsByTable = new Map();
	for (const table of ["users", ...ACCOUNT_TABLES]) {
		const column = table === "users" ? "id" : "user_id";
		const [{ rows }] = await server.runQuery(
			`SELECT coalesce(jsonb_agg(${table}), '[]')::text AS rows FROM ${table} WHERE ${column} = $1`,
			[userId],
		);
		rowsByTable.set(table, rows);
	}
	const inserts = [...rowsByTable].map(
		([table, rows]) =>
			`INSERT INTO ${table} SELECT * FROM jsonb_populate_recordset(NULL::${table}, $rows$${rows}$rows$);`,
	);
	return () =>
		server.runQuery(
			`DELETE FROM bearer_tokens WHERE user_id = '${userId}'; DELETE FROM users WHERE id = '${userId}'; ${inserts.join("")}`,
		);
}

/** Runs a history, and then syncs every phone and a new one. Returns the items that no user removed. */
export async function simulateHistory({ phoneCount, steps }) {
	const auth = await signUpUser();
	let timeMs = Date.parse("2027-03-01T10:00Z");
	const phones = await Promise.all(range(phoneCount).map(() => createManualPhone(auth, timeMs)));
	saveNamedHobby(phones[0].store, "Hobby 0", { perWeek: 4 });
	for (const phone of phones) {
		// The items that can have reached this phone.
		phone.receivedItems = new Set();
		await phone.syncRecords();
	}

	const sentItems = new Set();
	const deletedHobbyIds = new Set();
	let items = [];
	let restoreAccount;
	for (const [stepIndex, randomStep] of steps.entries()) {
		const phone = pickItem(phones, randomStep.phoneIndex);
		timeMs += randomStep.gapMs;
		setTimeZone(randomStep.timeZone);
		phone.setNow(timeMs + randomStep.skewMs);
		const step = { ...resolveStep(phone.store.getState(), randomStep, 2), stepIndex };
		const { name, session, hobby } = step;

		if (name === "backUpOrRestore") {
			await restoreAccount?.();
			restoreAccount ??= await backUpAccount(auth.user.id);
		} else if (name in SYNC_STEPS) {
			await SYNC_STEPS[name](phone, step);
			phone.receivedItems.forEach((item) => sentItems.add(item));
			phone.receivedItems = new Set(sentItems);
		} else if (name in PLAN_STEPS) {
			if (PLAN_STEPS[name](phone.store, step) && name === "deleteHobby") {
				deletedHobbyIds.add(hobby.id);
			}
		} else if (session) {
			const { addedItem, removals = [] } = ITEM_STEPS[name](phone, session, step);
			items = items.filter(
				(item) => item.session.id !== session.id || !removals.some((isRemoved) => isRemoved(item)),
			);
			if (addedItem) {
				items.push({ ...addedItem, session, stepIndex });
				phone.receivedItems.add(items.at(-1));
			}
		}
		await phone.store.flushWrites();
	}

	setTimeZone();
	phones.forEach((phone) => phone.setNow(timeMs));
	await syncPhones(phones);
	phones.push(await createManualPhone(auth, timeMs));
	return {
		auth,
		phones,
		items: items.filter(({ session }) => !deletedHobbyIds.has(session.hobbyId)),
	};
}
