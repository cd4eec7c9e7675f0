const PITCH_CLASSES = ["C", "Db", "D", "Eb", "E", "F", "Gb", "G", "Ab", "A", "Bb", "B"];
const REST = "-";

/** Returns the MIDI number of a pitch such as "Eb4". */
function parsePitch(name: string): number {
	const semitone = PITCH_CLASSES.indexOf(name.slice(0, -1));
	const octave = Number(name.slice(-1));
	if (semitone < 0 || Number.isNaN(octave)) {
		throw new RangeError(`name must be a natural or flat pitch with an octave, received "${name}"`);
	}
	return 12 * (octave + 1) + semitone;
}

export function parsePitches(names: string): number[] {
	return names.split(" ").map(parsePitch);
}

type ScoreNote = { pitch: number; startBeat: number; beatCount: number };

/** Parses consecutive `pitch:beatCount` tokens, such as "-:1 Eb4:0.5". "-" is a rest. */
export function parseMelody(tokens: string): ScoreNote[] {
	const notes: ScoreNote[] = [];
	let startBeat = 0;
	for (const token of tokens.split(" ")) {
		const [name = REST, beatCount] = token.split(":");
		if (name !== REST) {
			notes.push({ pitch: parsePitch(name), startBeat, beatCount: Number(beatCount) });
		}
		startBeat += Number(beatCount);
	}
	return notes;
}
