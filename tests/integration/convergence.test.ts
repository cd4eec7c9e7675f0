import fc from "fast-check";
import { maxBy, range, sortBy, uniqBy } from "lodash";
import { isNotDeleted } from "@/domain/records";
import { completeSession } from "@/store/actions/completionActions";
import { pauseHobby, resumeHobby } from "@/store/actions/hobbyActions";
import { moveSession, setSessionNote, skipSessions } from "@/store/actions/sessionActions";
import { setTypedDuration } from "@/store/actions/timerActions";
import { selectHobbies } from "@/store/selectors/hobbySelectors";
import { selectMoveDates, selectUpcomingSessions } from "@/store/selectors/planSelectors";
import { selectSession } from "@/store/selectors/sessionSelectors";
import { listRecords } from "@/utils/recordIndex";
import { scheduleArbitrary, timeZoneArbitrary } from "@dev/testing/arbitraries";
import { saveNamedHobby } from "@dev/testing/openTestStore";
import { setTimeZone } from "@dev/testing/setTimeZone";
import { createManualPhone, signUpUser, syncPhones } from "./manualPhone";

const HOUR_MS = 3_600_000;

const pickItem = (items, index) => items[index % items.length];

const SESSION_EDITS = {
	complete: (store, { id }) => completeSession(store, id),
	completeMeasured(store, { id }, index) {
		setTypedDuration(store, id, 60 + index);
		completeSession(store, id);
	},
	annotate: (store, { id }, index) => setSessionNote(store, id, `Note ${index}`),
	skip: (store, session) => skipSessions(store, [session]),
	move(store, session, index) {
		const date = pickItem(selectMoveDates(store.getState(), session), index);
		return date && moveSession(store, session, date);
	},
};

const PHONE_STEPS = {
	changeSchedule: ({ store }, { index, schedule }) =>
		saveNamedHobby(store, `Hobby ${index % 3}`, schedule),
	togglePaused({ store }, { index }) {
		const { id, archived } = pickItem(selectHobbies(store.getState()), index);
		return archived ? resumeHobby(store, id) : pauseHobby(store, id);
	},
	sync: (phone) => phone.syncRecords(),
	loseRequest: (phone, { index }) => phone.syncRecords({ index: index % 6, lostPart: "request" }),
	loseResponse: (phone, { index }) => phone.syncRecords({ index: index % 6, lostPart: "response" }),
	async killDuringSync(phone, { index }) {
		phone.storage.remainingWriteCount = index % 8;
		await phone.syncRecords();
		await phone.restartStore();
	},
};

function buildStepArbitrary(maxGapHours) {
	return fc.record({
		name: fc.constantFrom(...Object.keys({ ...SESSION_EDITS, ...PHONE_STEPS })),
		phoneIndex: fc.nat(5),
		index: fc.nat(1000),
		schedule: scheduleArbitrary,
		gapMs: fc.nat(maxGapHours * HOUR_MS),
		skewMs: fc.integer({ min: -30 * HOUR_MS, max: 30 * HOUR_MS }),
		timeZone: timeZoneArbitrary,
	});
}

/** Runs `steps`, then syncs every phone and a new one. Returns their states and each stored edit. */
async function simulateSteps(phoneCount, steps) {
	const auth = await signUpUser();
	let timeMs = Date.parse("2027-03-01T10:00Z");
	const phones = await Promise.all(range(phoneCount).map(() => createManualPhone(auth, timeMs)));
	saveNamedHobby(phones[0].store, "Hobby 0", { perWeek: 4 });
	await syncPhones(phones);

	const edits = [];
	for (const step of steps) {
		const phone = pickItem(phones, step.phoneIndex);
		timeMs += step.gapMs;
		setTimeZone(step.timeZone);
		phone.setNow(timeMs + step.skewMs);
		const session = pickItem(
			selectUpcomingSessions(phone.store.getState()).slice(0, 3),
			step.index,
		);
		if (step.name in PHONE_STEPS) {
			await PHONE_STEPS[step.name](phone, step);
		} else if (session) {
			SESSION_EDITS[step.name](phone.store, session, step.index);
			edits.push(selectSession(phone.store.getState(), session.id));
		}
		await phone.store.flushWrites();
	}

	setTimeZone();
	phones.push(await createManualPhone(auth, timeMs));
	phones.forEach((phone) => phone.setNow(timeMs));
	await syncPhones([...phones, ...phones]);
	return {
		states: phones.map(({ store }) => store.getState()),
		// A move with no free date edits nothing.
		edits: edits.filter(({ isUserEdited }) => isUserEdited),
	};
}

function sampleSteps(runCount, stepCount, maxGapHours) {
	const stepsArbitrary = fc.array(buildStepArbitrary(maxGapHours), {
		minLength: stepCount,
		maxLength: stepCount,
	});
	return fc.sample(fc.noBias(stepsArbitrary), runCount);
}

function listLiveSessions(state) {
	return sortBy(listRecords(state.sessions.byShard).filter(isNotDeleted), "id");
}

describe.each([
	["20 short runs of dense conflicts", () => sampleSteps(20, 40, 3)],
	["a year of use, with weeks between some syncs", () => sampleSteps(1, 380, 48)],
])("after %s, on phones with faults, skewed clocks and travel", (_description, getRuns) => {
	const results = [];

	beforeAll(async () => {
		for (const [runIndex, steps] of getRuns().entries()) {
			results.push(await simulateSteps(2 + (runIndex % 2), steps));
		}
	}, 300_000);

	function forEachEditedSession(checkSession) {
		for (const { states, edits } of results) {
			for (const { id } of uniqBy(edits, "id")) {
				checkSession(
					selectSession(states[0], id),
					edits.filter((edit) => edit.id === id),
				);
			}
		}
	}

	test("every phone holds the same records", () => {
		for (const [first, ...others] of results.map(({ states }) => states)) {
			for (const state of others) {
				expect(state.hobbies).toEqual(first.hobbies);
				expect(listLiveSessions(state)).toEqual(listLiveSessions(first));
			}
		}
	});

	test("no session is duplicated", () => {
		for (const sessions of results.map(({ states }) => listLiveSessions(states[0]))) {
			expect(uniqBy(sessions, ({ hobbyId, originalDate }) => hobbyId + originalDate)).toEqual(
				sessions,
			);
		}
	});

	test("no completion is lost", () => {
		forEachEditedSession((session, edits) =>
			expect(session.status === "done").toBe(edits.some(({ status }) => status === "done")),
		);
	});

	test("no measured duration is replaced by an estimate", () => {
		forEachEditedSession((session, edits) =>
			expect(session.durationSource === "typed").toBe(
				edits.some(({ durationSource }) => durationSource === "typed"),
			),
		);
	});

	test("the latest note survives", () => {
		forEachEditedSession((session, edits) =>
			expect(session.note).toBe(maxBy(edits, "noteUpdatedAt")?.note ?? ""),
		);
	});
});
