import type { HobbyDraft } from "@whittle/contract/records";
import { HOBBY_COLORS } from "@/theme/colors";

export type HobbyTemplate = { draft: HobbyDraft; usualLengthMin: number; notes: string[] };

type Fields = Pick<HobbyDraft, "name" | "icon" | "color" | "weekdays"> &
	Partial<Omit<HobbyTemplate, "draft">> & { isPinned?: boolean };

function createTemplate({
	isPinned,
	usualLengthMin = 30,
	notes = [],
	...fields
}: Fields): HobbyTemplate {
	const schedule = isPinned
		? ({ scheduleMode: "weekdays", perWeek: null } as const)
		: ({ scheduleMode: "count", perWeek: fields.weekdays.length } as const);
	return {
		draft: { ...fields, ...schedule, reminderMode: "off", reminderTime: null },
		usualLengthMin,
		notes,
	};
}

const { orange, blue, green, purple, pink, ochre, teal, olive, indigo, brown } = HOBBY_COLORS;

/** The demo account has the first four. All twelve make 38 sessions a week. */
export const HOBBY_TEMPLATES = (
	[
		{
			name: "Guitar",
			icon: "guitar-acoustic",
			color: orange,
			weekdays: [1, 3, 5, 7],
			usualLengthMin: 40,
			notes: [
				"Barre chords finally ring clean.",
				"Slow blues in A with the metronome at 72.",
				"New strings. Worked on the bridge.",
			],
		},
		{
			name: "Sketching",
			icon: "draw",
			color: blue,
			weekdays: [1, 3, 5],
			usualLengthMin: 35,
			notes: ["Hands again. The thumbs are getting better.", "Ten quick poses, two minutes each."],
		},
		{
			name: "Pottery",
			icon: "pot-mix",
			color: green,
			weekdays: [2, 6],
			isPinned: true,
			usualLengthMin: 90,
			notes: ["Centred the clay on the second try.", "Trimmed two bowls.", "Glaze tests."],
		},
		{
			name: "Writing",
			icon: "fountain-pen-tip",
			color: purple,
			weekdays: [4],
			usualLengthMin: 50,
			notes: ["Cut the first page. It starts better now."],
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
