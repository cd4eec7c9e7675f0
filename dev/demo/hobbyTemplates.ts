import type { Weekday } from "@whittle/contract/primitives";
import type { HobbyDraft } from "@whittle/contract/records";
import { HOBBY_COLORS } from "@/theme/colors";

export type HobbyTemplate = {
	draft: HobbyDraft;
	usualLengthMin: number;
	/** The last past session on this weekday is replaced by an unscheduled one. */
	replacedWeekday?: Weekday;
};

type Fields = Pick<HobbyDraft, "name" | "icon" | "color" | "weekdays"> &
	Partial<Omit<HobbyTemplate, "draft">> & { isPinned?: boolean };

function createTemplate({
	isPinned,
	usualLengthMin = 30,
	replacedWeekday,
	...fields
}: Fields): HobbyTemplate {
	const schedule = isPinned
		? ({ scheduleMode: "weekdays", perWeek: null } as const)
		: ({ scheduleMode: "count", perWeek: fields.weekdays.length } as const);
	return {
		draft: { ...fields, ...schedule, reminderMode: "off", reminderTime: null },
		usualLengthMin,
		replacedWeekday,
	};
}

const { orange, blue, green, purple, pink, ochre, teal, olive, indigo, brown } = HOBBY_COLORS;

/** Thursday. Only Writing, which is pinned, uses it in the demo account. */
export const UNAVAILABLE_WEEKDAYS: Weekday[] = [4];

/** The demo account has the first four. All twelve make 38 sessions a week. */
export const HOBBY_TEMPLATES = (
	[
		{
			name: "Guitar",
			icon: "guitar-acoustic",
			color: orange,
			weekdays: [1, 3, 5, 7],
			usualLengthMin: 40,
			replacedWeekday: 3,
		},
		{
			name: "Sketching",
			icon: "draw",
			color: blue,
			weekdays: [2, 5, 7],
			usualLengthMin: 35,
		},
		{
			name: "Pottery",
			icon: "pot-mix",
			color: green,
			weekdays: [2, 6],
			isPinned: true,
			usualLengthMin: 90,
		},
		{
			name: "Writing",
			icon: "fountain-pen-tip",
			color: purple,
			weekdays: [4],
			isPinned: true,
			usualLengthMin: 50,
		},
		{ name: "Piano", icon: "piano", color: pink, weekdays: [2, 4, 6, 7] },
		{ name: "Baking", icon: "cupcake", color: ochre, weekdays: [3, 7] },
		{ name: "Photography", icon: "camera", color: teal, weekdays: [2, 4, 6] },
		{ name: "Gardening", icon: "sprout", color: olive, weekdays: [1, 2, 4, 6] },
		{ name: "Singing", icon: "microphone-variant", color: indigo, weekdays: [1, 3, 5, 7] },
		{ name: "Woodwork", icon: "hand-saw", color: brown, weekdays: [2, 4, 6] },
		{ name: "Dance", icon: "dance-ballroom", color: pink, weekdays: [1, 3, 5, 7] },
		{ name: "Knitting", icon: "sheep", color: teal, weekdays: [2, 4, 6, 7] },
	] satisfies Fields[]
).map(createTemplate);
