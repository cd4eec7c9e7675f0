import { HOBBY_COLORS } from "@/theme/colors";
import { buildDoneSession, buildTimeOff } from "../builders";
import { buildHobbies } from "./buildHobbies";

const FRIDAY = "2027-03-05";
const FRIDAY_MORNING = `${FRIDAY}T09:41`;
const { orange, blue, green, purple } = HOBBY_COLORS;
const COLORS = [orange, blue, green, purple];

/** Builds pinned hobbies, the second of which has a session done on Friday. */
function buildRecords(weekdaysByName, durationMin = 35) {
	const hobbies = buildHobbies(weekdaysByName).map((hobby, index) => ({
		...hobby,
		color: COLORS[index],
	}));
	const session = buildDoneSession(FRIDAY, {
		hobbyId: hobbies[1].id,
		durationSec: durationMin * 60,
	});
	return { hobbies, sessions: [session] };
}

const usualRecords = buildRecords({ Guitar: [1, 3, 5, 7], Sketching: [1, 5], Pottery: [6] });
const { hobbies } = usualRecords;

/** The states in which `npm run screenshots` draws the widgets. */
export const SCENARIOS = [
	{ name: "usual-day", now: FRIDAY_MORNING, records: usualRecords },
	{
		name: "full-day",
		now: FRIDAY_MORNING,
		records: buildRecords({
			Guitar: [1, 5, 7],
			Sketching: [1, 5],
			Pottery: [5, 6],
			Writing: [2, 5],
		}),
	},
	{ name: "rest-day", now: "2027-03-04T09:41", records: { hobbies } },
	{ name: "tonight", now: "2027-03-06T00:30", records: usualRecords },
	{
		name: "short-time-off",
		now: FRIDAY_MORNING,
		records: { hobbies, timeOff: [buildTimeOff(FRIDAY, "2027-03-07")] },
	},
	{
		name: "long-time-off",
		now: FRIDAY_MORNING,
		records: { hobbies, timeOff: [buildTimeOff(FRIDAY, "2027-03-17")] },
	},
	{
		name: "long-names",
		now: FRIDAY_MORNING,
		records: buildRecords(
			{
				"Fingerstyle guitar arrangements of Bach!": [1, 3, 5],
				"Watercolour landscapes and town sketches": [5, 7],
				"Wheel-thrown stoneware and glaze testing": [2, 6],
			},
			85,
		),
	},
	{ name: "no-hobbies", now: FRIDAY_MORNING, records: {} },
];
