import { buildDoneSession, buildHobby, buildSession } from "@dev/testing/builders";
import { buildReminders } from "./buildReminders";

const guitar = buildHobby({ reminderMode: "custom", reminderTime: "18:00" });
const session = buildSession("2027-03-01");
const input = {
	hobbies: [guitar],
	sessions: [session],
	dailyReminderTime: null,
	now: new Date("2027-03-01T10:00"),
};

test("reminders cover seven days, earliest first", () => {
	const sessions = ["2027-03-08", "2027-03-07", "2027-03-01"].map((date) => buildSession(date));

	expect(buildReminders({ ...input, sessions }).map(({ fireAt }) => fireAt)).toEqual([
		"2027-03-01T17:00:00.000Z",
		"2027-03-07T17:00:00.000Z",
	]);
});

test("a custom and a daily reminder at one time are shared", () => {
	const pottery = buildHobby({ name: "Pottery", reminderMode: "daily" });
	const sessions = [session, buildSession("2027-03-01", { hobbyId: pottery.id })];

	const reminders = buildReminders({
		...input,
		hobbies: [guitar, pottery],
		sessions,
		dailyReminderTime: "18:00",
	});

	expect(reminders).toMatchObject([{ sessionIds: sessions.map(({ id }) => id) }]);
});

test("a time that daylight saving skips fires an hour later", () => {
	const reminders = buildReminders({
		...input,
		hobbies: [{ ...guitar, reminderTime: "02:30" }],
		sessions: [buildSession("2027-03-28")],
		now: new Date("2027-03-27T10:00"),
	});

	expect(reminders).toMatchObject([{ fireAt: "2027-03-28T01:30:00.000Z" }]);
});

test.each([
	["its time has passed", { now: new Date("2027-03-01T18:00") }],
	["reminders are off", { hobbies: [buildHobby()] }],
	["no daily time is set", { hobbies: [buildHobby({ reminderMode: "daily" })] }],
	["its hobby is paused", { hobbies: [{ ...guitar, archived: true }] }],
	["it is skipped", { sessions: [{ ...session, status: "skipped" }] }],
	["it is done", { sessions: [buildDoneSession("2027-03-01")] }],
	["it is deleted", { sessions: [{ ...session, deletedAt: session.updatedAt }] }],
])("a session has no reminder when %s", (_description, overrides) => {
	expect(buildReminders({ ...input, ...overrides })).toEqual([]);
});
