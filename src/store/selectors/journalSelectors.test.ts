import {
	buildDoneSession,
	buildHobby,
	buildId,
	buildMedia,
	buildSession,
} from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { selectJournal } from "./journalSelectors";

const GUITAR_ID = buildId("Guitar");
const DELETED_AT = "2027-02-27T00:00:00.000Z";
const augustSession = buildDoneSession("2026-08-03");
const januarySession = buildDoneSession("2027-01-04");

async function loadState(records) {
	const hobbies = [buildHobby(), buildHobby({ name: "Pottery" })];
	return (await openTestStore("2027-03-01T10:00", { hobbies, ...records })).getState();
}

function listEntryDates(state, query = {}) {
	const sections = selectJournal(state, { terms: [], minEntryCount: 30, ...query });
	return sections.flatMap(({ data }) => data).map(({ date }) => date);
}

describe("selectJournal", () => {
	test("lists the sessions that have a note or media, newest first", async () => {
		const state = await loadState({
			sessions: [augustSession, januarySession, buildDoneSession("2027-02-01", { note: "Scales" })],
			media: [buildMedia(augustSession.id)],
		});

		expect(listEntryDates(state)).toEqual(["2027-02-01", "2026-08-03"]);
	});

	test.each(["planned", "skipped"])("includes a %s session", async (status) => {
		const state = await loadState({
			sessions: [buildSession("2027-02-01", { status, note: "Ill" })],
		});

		expect(listEntryDates(state)).toEqual(["2027-02-01"]);
	});

	test("dates a done session by the day on which it was practised", async () => {
		const session = buildDoneSession("2027-01-29", { practiceDate: "2027-02-02", note: "Late" });

		expect(listEntryDates(await loadState({ sessions: [session] }))).toEqual(["2027-02-02"]);
	});

	test.each([
		["a blank note", { sessions: [{ ...augustSession, note: " \n" }] }],
		[
			"a deleted session",
			{ sessions: [{ ...augustSession, note: "Scales", deletedAt: DELETED_AT }] },
		],
		[
			"deleted media",
			{
				sessions: [augustSession],
				media: [buildMedia(augustSession.id, { deletedAt: DELETED_AT })],
			},
		],
	])("has no entry for %s", async (_description, records) => {
		expect(listEntryDates(await loadState(records))).toEqual([]);
	});

	test("reads no month beyond the one that reaches minEntryCount", async () => {
		const sessions = ["2027-01-04", "2027-02-01", "2027-02-03"].map((date) =>
			buildDoneSession(date, { note: "Scales" }),
		);
		const state = await loadState({ sessions });

		expect(listEntryDates(state, { minEntryCount: 1 })).toEqual(["2027-02-03", "2027-02-01"]);
	});

	test("searches only the notes of hobbyId", async () => {
		const state = await loadState({
			sessions: [
				buildDoneSession("2027-02-01", { note: "Slow blues" }),
				buildDoneSession("2027-02-03", { note: "Slow wheel", hobbyId: buildId("Pottery") }),
			],
		});

		expect(listEntryDates(state, { hobbyId: GUITAR_ID, terms: ["slow"] })).toEqual(["2027-02-01"]);
	});
});
