import { addHours } from "date-fns";
import fc from "fast-check";
import { listDates } from "@/domain/calendar/calendarDate";
import { skipSessions } from "@/store/actions/sessionActions";
import { selectUpcomingSessions } from "@/store/selectors/planSelectors";
import { buildExtraSession, buildHobby, buildTimeOff } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { buildHobbies } from "@dev/testing/widget/buildHobbies";
import { buildWidgetTimeline } from "./buildWidgetTimeline";
import { selectWidgetPlan } from "./selectWidgetPlan";

const MONDAY = "2027-03-01";
const hobbies = buildHobbies({ Guitar: [1, 3, 5] });

async function buildTimeline(today, records) {
	const store = await openTestStore(`${today}T10:00`, records);
	return buildWidgetTimeline(selectWidgetPlan(store.getState()));
}

function getPagesAt(timeline, time) {
	return timeline.findLast(({ startsAt }) => startsAt <= new Date(time)).pages;
}

test("entries start at local midnight and 04:00 across a daylight saving change", async () => {
	const timeline = await buildTimeline("2027-03-27", { hobbies: buildHobbies({ Guitar: [6] }) });

	expect(timeline.slice(0, 4).map(({ startsAt }) => startsAt)).toEqual([
		new Date("2027-03-27T00:00+01:00"),
		new Date("2027-03-28T00:00+01:00"),
		new Date("2027-03-28T04:00+02:00"),
		new Date("2027-03-29T00:00+02:00"),
	]);
});

test.each([
	["2027-03-03T23:59", "Today · 0 of 1"],
	["2027-03-04T00:00", "Tonight"],
	["2027-03-04T03:59", "Tonight"],
	["2027-03-04T04:00", "Today · Rest day"],
])("with a session on Wednesday, the entry at %s has the title %p", async (time, expectedTitle) => {
	const timeline = await buildTimeline(MONDAY, { hobbies });

	expect(getPagesAt(timeline, time).medium.title).toBe(expectedTitle);
});

test("the entry after the stored plan asks the user to open the app", async () => {
	const timeline = await buildTimeline(MONDAY, { hobbies });

	expect(timeline.at(-1)).toMatchObject({
		startsAt: new Date("2027-03-15T00:00"),
		pages: { medium: { message: "Open Whittle to see your next sessions." } },
	});
});

test.each([
	["2027-03-31T23:59", "Away until Wed 31 Mar"],
	["2027-04-01T00:00", "Ready for more?"],
])(
	"with time off beyond the stored plan, the entry at %s reads %p",
	async (time, expectedHeading) => {
		const timeOff = [buildTimeOff("2027-03-06", "2027-03-31")];

		const timeline = await buildTimeline(MONDAY, { hobbies, timeOff });

		expect(getPagesAt(timeline, time).medium.heading).toBe(expectedHeading);
	},
);

test("a later entry lists the unskipped sessions that Home lists at that time", async () => {
	const publishedAt = "2027-03-03T10:00";
	const dates = listDates(MONDAY, "2027-03-10");
	const weekArbitrary = fc.record({
		perWeek: fc.constantFrom(null, 3),
		extraDates: fc.subarray(dates.slice(0, 3)),
		skippedDates: fc.subarray(dates, { maxLength: 3 }),
		datesOff: fc.subarray(dates, { maxLength: 3 }),
		elapsedHours: fc.integer({ min: 0, max: 5 * 24 }),
	});

	await fc.assert(
		fc.asyncProperty(weekArbitrary, async (week) => {
			const store = await openTestStore(publishedAt, {
				hobbies: [buildHobby({ perWeek: week.perWeek, weekdays: [1, 3, 5] })],
				sessions: week.extraDates.map((date) => buildExtraSession(date)),
				timeOff: week.datesOff.map((date) => buildTimeOff(date, date)),
			});
			const sessions = selectUpcomingSessions(store.getState());
			skipSessions(
				store,
				sessions.filter(({ plannedDate }) => week.skippedDates.includes(plannedDate)),
			);
			const timeline = buildWidgetTimeline(selectWidgetPlan(store.getState()));
			const displayedAt = addHours(publishedAt, week.elapsedHours);

			store.setNow(displayedAt.getTime());

			const expectedIds = selectUpcomingSessions(store.getState())
				.filter(({ status }) => status !== "skipped")
				.map(({ id }) => id);
			const { rows = [] } = getPagesAt(timeline, displayedAt).large;
			expect(rows.map(({ sessionId }) => sessionId)).toEqual(expectedIds);
		}),
	);
});
