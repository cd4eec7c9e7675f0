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

/** Resolves to false if the sync stopped because the phone could not store a restore's queue. */
async function syncAndKill(phone) {
	const error = await phone.syncRecords().catch((reason) => reason);
	if (error && error.code !== "cursor_ahead") {
		throw error;
	}
	await phone.restartStore();
	return !error;
}

const SYNC_STEPS = {
	sync: (phone) => phone.syncRecords(),
	loseRequest: (phone, { index }) => phone.syncRecords({ index: index % 4, lostPart: "request" }),
	loseResponse: (phone, { index }) => phone.syncRecords({ index: index % 4, lostPart: "response" }),
	killDuringSync(phone, { index }) {
		phone.storage.remainingWriteCount = index % 12;
		return syncAndKill(phone);
	},
};

const stepArbitrary = fc.record({
	...STEP_ARBITRARIES,
	name: fc.oneof(
		{ arbitrary: fc.constantFrom("addLine", ...Object.keys(ITEM_STEPS)), weight: 10 },
		{ arbitrary: fc.constantFrom(...Object.keys(PLAN_STEPS)), weight: 5 },
		{ arbitrary: fc.constantFrom("sync", ...Object.keys(SYNC_STEPS)), weight: 6 },
		fc.constant("backUpOrRestore"),
		fc.constant("restart"),
	),
	// For an item step: its edit is pushed but not stored, and the app is then killed.
	isDiskFull: fc.oneof({ arbitrary: fc.constant(false), weight: 5 }, fc.constant(true)),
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
	// The items that may exist only on the server, so that a restore loses them.
	const unstoredItems = new Set();
	const deletedHobbyIds = new Set();
	let items = [];
	let restoreAccount;

	function exchangeItems(phone) {
		phone.receivedItems.forEach((item) => sentItems.add(item));
		phone.receivedItems = new Set(sentItems);
	}

	async function backUpOrRestore() {
		if (restoreAccount) {
			await restoreAccount();
			items = items.filter((item) => !unstoredItems.has(item));
		} else {
			restoreAccount = await backUpAccount(auth.user.id);
			unstoredItems.clear();
		}
	}

	async function runSyncStep(phone, step) {
		await SYNC_STEPS[step.name](phone, step);
		exchangeItems(phone);
		if (step.name === "sync") {
			unstoredItems.clear();
		}
	}

	async function runItemStep(phone, step) {
		const { name, session, stepIndex, isDiskFull } = step;
		phone.storage.remainingWriteCount = isDiskFull ? 0 : Infinity;
		const { addedItem, removals = [] } = ITEM_STEPS[name](phone, session, step);
		const addedItems = addedItem ? [{ ...addedItem, session, stepIndex }] : [];
		if (isDiskFull) {
			const isPushed = await syncAndKill(phone);
			if (!isPushed) {
				return;
			}
			exchangeItems(phone);
			for (const item of addedItems) {
				sentItems.add(item);
				unstoredItems.add(item);
			}
		} else {
			addedItems.forEach((item) => phone.receivedItems.add(item));
		}
		const remainingItems = items.filter(
			(item) => item.session.id !== session.id || !removals.some((isRemoved) => isRemoved(item)),
		);
		items = [...remainingItems, ...addedItems];
	}

	for (const [stepIndex, randomStep] of steps.entries()) {
		const phone = pickItem(phones, randomStep.phoneIndex);
		timeMs += randomStep.gapMs;
		setTimeZone(randomStep.timeZone);
		phone.setNow(timeMs + randomStep.skewMs);
		const step = { ...resolveStep(phone.store.getState(), randomStep, 2), stepIndex };
		const { name, session, hobby } = step;

		if (name === "backUpOrRestore") {
			await backUpOrRestore();
		} else if (name === "restart") {
			await phone.restartStore();
		} else if (name in SYNC_STEPS) {
			await runSyncStep(phone, step);
		} else if (name in PLAN_STEPS) {
			if (PLAN_STEPS[name](phone.store, step) && name === "deleteHobby") {
				deletedHobbyIds.add(hobby.id);
			}
		} else if (session) {
			await runItemStep(phone, step);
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
