import fc from "fast-check";
import { without } from "lodash";
import { clearDuration, completeSession, reopenSession } from "@/store/actions/completionActions";
import { deleteHobby } from "@/store/actions/hobbyActions";
import { deleteMedia } from "@/store/actions/mediaActions";
import { deleteSession, setSessionNote } from "@/store/actions/sessionActions";
import { setTypedDuration } from "@/store/actions/timerActions";
import { selectSessionMedia } from "@/store/selectors/mediaSelectors";
import { timeZoneArbitrary } from "@dev/testing/arbitraries";
import {
	CONTENT_STEPS,
	HOBBY_STEPS,
	pickItem,
	PLACEMENT_STEPS,
	STEP_ARBITRARIES,
} from "@dev/testing/planSteps";

const HOUR_MS = 3_600_000;

// An item is something that a user recorded: a line of a note, a completion, a duration or a photo.
// Each step returns the items that it adds, and a predicate for those that its user removes.

const matchLines = (lines) => (item) => item.kind === "line" && lines.includes(item.value);
const matchMedia = (media) => (item) => media.some(({ id }) => id === item.value);
const matchReceived = (phone, kind) => (item) =>
	item.kind === kind && phone.receivedItems.has(item);

export const ITEM_STEPS = {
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

export const PLAN_STEPS = {
	...HOBBY_STEPS,
	...PLACEMENT_STEPS,
	logExtra: CONTENT_STEPS.logExtra,
	deleteHobby: (store, { hobby }) => hobby.name === "Hobby 2" && deleteHobby(store, hobby.id),
};

/** Resolves to false if the sync stopped because the phone could not store a restore's queue. */
export async function syncAndKill(phone) {
	const error = await phone.syncRecords().catch((reason) => reason);
	if (error && error.code !== "cursor_ahead") {
		throw error;
	}
	await phone.restartStore();
	return !error;
}

export const SYNC_STEPS = {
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
