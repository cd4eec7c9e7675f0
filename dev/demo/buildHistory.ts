import type { CalendarDate } from "@whittle/contract/primitives";
import type { Hobby, Media, Session, TimeOff } from "@whittle/contract/records";
import range from "lodash/range";
import { v5 as createUuidV5 } from "uuid";
import { addDays, getWeekday, getWeekStartDate, listDates } from "@/domain/calendar/calendarDate";
import { type DateRange, isInRange } from "@/domain/calendar/dateRange";
import { createHobby } from "@/domain/planning/applyHobbyDraft";
import { attachMedia, distributeMedia } from "./buildMediaRecords";
import { buildSessions } from "./buildSessions";
import { HOBBY_TEMPLATES, type HobbyTemplate } from "./hobbyTemplates";

const DAYS_PER_YEAR = 365;
const LAST_HOLIDAY_AGE_DAYS = 160;

type Options = {
	userId: string;
	today: CalendarDate;
	hobbyCount: number;
	dayCount: number;
	/** The number of media records, which have no files. */
	mediaCount?: number;
};

export type History = { hobbies: Hobby[]; timeOff: TimeOff[]; sessions: Session[]; media: Media[] };

/** Builds the practice of the `dayCount` days before today. Equal options give equal records. */
export function buildHistory({
	userId,
	today,
	hobbyCount,
	dayCount,
	mediaCount = 0,
}: Options): History {
	const startDate = addDays(today, -dayCount);
	const timeOff = listTimeOffRanges(today, dayCount)
		.filter((dateRange) => dateRange.startDate > startDate)
		.map((dateRange) => createTimeOff(dateRange, startDate));
	const availableDates = listDates(startDate, addDays(today, -1)).filter(
		(date) => !timeOff.some((dateRange) => isInRange(date, dateRange)),
	);

	function buildHobbyHistory(
		template: HobbyTemplate,
		index: number,
	): { hobby: Hobby; sessions: Session[] } {
		const { draft } = template;
		const id = createUuidV5(draft.name, createUuidV5.URL);
		// Hobbies are listed by createdAt, so each is 1 ms younger than the one before it.
		const now = new Date(Date.parse(startDate) + index);
		const hobby = {
			...createHobby({ id, userId, draft, today: startDate, now }),
			weekdays: draft.weekdays,
		};
		const plannedDates = availableDates.filter((date) => draft.weekdays.includes(getWeekday(date)));
		return { hobby, sessions: buildSessions({ hobbyId: id, template, plannedDates, today }) };
	}

	const hobbyHistories = HOBBY_TEMPLATES.slice(0, hobbyCount).map(buildHobbyHistory);
	const sessions = hobbyHistories.flatMap((history) => history.sessions);
	const media = distributeMedia(sessions, mediaCount);
	return {
		hobbies: hobbyHistories.map(({ hobby }) => hobby),
		timeOff,
		sessions: attachMedia(sessions, media),
		media,
	};
}

/** Lists ten days in each past year, four days three weeks ago, and the end of next week. */
function listTimeOffRanges(today: CalendarDate, dayCount: number): DateRange[] {
	function buildRange(offsetFromMonday: number, length: number): DateRange {
		const startDate = addDays(getWeekStartDate(today), offsetFromMonday);
		return { startDate, endDate: addDays(startDate, length - 1) };
	}

	const holidayAges = range(LAST_HOLIDAY_AGE_DAYS, dayCount, DAYS_PER_YEAR);
	return [
		...holidayAges.map((ageDays) => buildRange(-ageDays, 10)),
		buildRange(-18, 4),
		buildRange(11, 3),
	];
}

function createTimeOff(dateRange: DateRange, updateDate: CalendarDate): TimeOff {
	return {
		...dateRange,
		id: createUuidV5(dateRange.startDate, createUuidV5.URL),
		fieldVersions: {},
		updatedAt: new Date(updateDate).toISOString(),
		deletedAt: null,
	};
}
