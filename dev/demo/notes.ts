type NoteParts = { observations: string[]; plans: string[] };

const DEFAULT_PARTS: NoteParts = {
	observations: [
		"Slow start, but the second half went well.",
		"Went back to the basics for once.",
		"Tired after work, and glad I did it anyway.",
		"The part that scared me last month is easy now.",
		"Tried the way Zoë showed me. Much less fiddly.",
		"Undid most of last time and did it properly.",
		"Lost track of the time.",
	],
	plans: ["", "Next time: start with the hard part.", "Keep it shorter and more often."],
};

const PARTS_BY_HOBBY_NAME: Record<string, NoteParts> = {
	Guitar: {
		observations: [
			"Slow blues in A with the metronome.",
			"Worked on the bridge, four bars at a time.",
			"The change from C to F is getting quicker.",
			"Sight-read a short étude.",
			"New strings. Everything sounds brighter.",
			"Played along with the record and nearly kept up.",
			"Scales, then whatever I felt like.",
		],
		plans: [
			"",
			"Keep the thumb behind the neck.",
			"",
			"Next time: the ending.",
			"Relax the wrist.",
		],
	},
	Sketching: {
		observations: [
			"Hands again. The thumbs are getting better.",
			"Ten quick poses, two minutes each.",
			"Drew people in the café until they left.",
			"A page of ellipses.",
			"The view from the kitchen window, in ink.",
			"Only the shadows, no outlines.",
			"The cat moved after forty seconds.",
		],
		plans: ["", "Look longer before drawing.", "", "Next time: a softer pencil."],
	},
	Pottery: {
		observations: [
			"Trimmed two bowls and went through the bottom of a third.",
			"Glaze tests on six tiles.",
			"Threw cylinders and cut them in half to check the walls.",
			"Mostly wedging and reclaiming clay.",
			"Pulled handles until my arm was soaked.",
			"Helped Inés load the kiln.",
			"Lids. Two of five fit.",
		],
		plans: ["", "Use less water.", "", "Slow the wheel near the rim.", "Let them dry for longer."],
	},
	Writing: {
		observations: [
			"Cut the first page. It starts better now.",
			"Six hundred words, and I like about half.",
			"Read the harbour scene aloud to the group.",
			"Renée needs a better reason to stay.",
			"Outlined the next chapter on index cards.",
		],
		plans: ["", "Stopped mid-sentence on purpose.", "Next time: the dialogue."],
	},
};

/** Returns a note for a hobby's session number `sessionIndex`. Nearby indexes give different notes. */
export function composeNote(hobbyName: string, sessionIndex: number): string {
	const { observations, plans } = PARTS_BY_HOBBY_NAME[hobbyName] ?? DEFAULT_PARTS;
	const sentences = [observations, plans].map((options) => options[sessionIndex % options.length]);
	return sentences.join(" ").trim();
}
