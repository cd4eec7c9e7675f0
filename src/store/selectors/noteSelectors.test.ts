import times from "lodash/times";
import { addMonths } from "@/domain/calendar/calendarDate";
import { buildDoneSession, buildHobby, buildId, buildSession } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { selectLatestNotedSession } from "./noteSelectors";

const TODAY = "2027-03-01";
const notedSession = buildDoneSession("2026-11-04", { note: "Expected" });

async function findLatestNote(sessions) {
	const store = await openTestStore(`${TODAY}T10:00`, {
		hobbies: [buildHobby(), buildHobby({ name: "Piano" })],
		sessions,
	});
	return selectLatestNotedSession(store.getState(), buildId("Guitar"), buildSession(TODAY).id)
		?.note;
}

test.each([
	["an earlier note of the same month", buildDoneSession("2026-11-02", { note: "Other" })],
	["a note of an earlier month", buildDoneSession("2026-10-30", { note: "Other" })],
	["a blank note", buildDoneSession("2027-02-26", { note: " \n" })],
	["the excluded session", buildSession(TODAY, { note: "Other" })],
	["a session after today", buildSession("2027-03-03", { note: "Other" })],
	["another hobby", buildDoneSession("2027-02-26", { note: "Other", hobbyId: buildId("Piano") })],
	[
		"a deleted session",
		buildDoneSession("2027-02-26", { note: "Other", deletedAt: "2027-02-27T00:00:00.000Z" }),
	],
])("ignores %s", async (_name, otherSession) => {
	expect(await findLatestNote([otherSession, notedSession])).toBe("Expected");
});

test("includes a session that is not done", async () => {
	const missedSession = buildSession("2027-02-26", { note: "String broke" });

	expect(await findLatestNote([notedSession, missedSession])).toBe("String broke");
});

test("finds a note that three years of sessions without one have followed", async () => {
	const laterSessions = times(36, (index) => buildDoneSession(`${addMonths("2024-02", index)}-10`));
	const oldSession = buildDoneSession("2024-01-10", { note: "Expected" });

	expect(await findLatestNote([oldSession, ...laterSessions])).toBe("Expected");
});

test("returns undefined for a hobby without notes", async () => {
	expect(await findLatestNote([buildDoneSession("2027-02-26")])).toBeUndefined();
});
