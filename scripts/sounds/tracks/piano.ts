import { applyEffects } from "../effects";
import type { Instrument, Note } from "../midi";
import { parseMelody, parsePitches } from "../notation";
import { createRandom } from "../random";
import { renderNotes } from "../renderNotes";
import { interpolatePoints } from "../signal";

const SEED = 53;
const GRAND_PIANO: Instrument = { channel: 0, program: 0 };

/** F major, in 3/4. The arpeggio is in eighth notes, and the last bar resolves to the first. */
const BARS = [
	{ arpeggio: "F2 C3 A3 C4 G4 C4", melody: "A4:1 C5:1 E5:1" }, // Fmaj9
	{ arpeggio: "E2 C3 G3 D4 E4 G3", melody: "D5:2 C5:1" }, // Cadd9/E
	{ arpeggio: "D2 A2 F3 C4 E4 F4", melody: "A4:1.5 G4:0.5 A4:0.5 C5:0.5" }, // Dm9
	{ arpeggio: "Bb2 F3 C4 D4 F4 D4", melody: "A4:3" }, // Bbmaj9
	{ arpeggio: "A2 F3 C4 F4 G4 C4", melody: "A4:1 C5:1 F5:1" }, // Fadd9/A
	{ arpeggio: "G2 D3 Bb3 F4 A4 F4", melody: "E5:1 D5:1.5 C5:0.5" }, // Gm9
	{ arpeggio: "Bb2 F3 A3 D4 F4 D4", melody: "D5:1.5 A4:0.5 Bb4:0.5 A4:0.5" }, // Bbmaj7
	{ arpeggio: "C3 G3 C4 D4 E4 C4", melody: "G4:2.5 C5:0.5" }, // Cadd9
	{ arpeggio: "D3 A3 E4 F4 A4 F4", melody: "F5:1.5 E5:0.5 F5:0.5 A5:0.5" }, // Dm9
	{ arpeggio: "A2 E3 C4 E4 G4 E4", melody: "G5:1 E5:1.5 C5:0.5" }, // Am7
	{ arpeggio: "Bb2 F3 D4 F4 A4 F4", melody: "D5:1 F5:1 G5:0.5 F5:0.5" }, // Bbmaj7
	{ arpeggio: "A2 F3 C4 G4 F4 C4", melody: "C5:2.5 A4:0.5" }, // Fadd9/A
	{ arpeggio: "G2 D3 Bb3 D4 F4 D4", melody: "Bb4:1 D5:1 F5:1" }, // Gm7
	{ arpeggio: "Bb2 F3 Db4 F4 G4 F4", melody: "Db5:1.5 C5:0.5 Bb4:1" }, // Bbm6
	{ arpeggio: "C3 F3 A3 C4 F4 C4", melody: "A4:1.5 C5:0.5 A4:1" }, // F/C
	{ arpeggio: "C3 G3 Bb3 D4 E4 C4", melody: "G4:1 F4:1 Bb4:0.5 G4:0.5" }, // C9sus4, C9
];
const BEATS_PER_BAR = 3;
const BEATS_PER_PHRASE = 4 * BEATS_PER_BAR;
const BEAT_COUNT = BARS.length * BEATS_PER_BAR;
const BEAT_SEC = 1.1;
const RUBATO_SEC = 0.14;
const MAX_JITTER_SEC = 0.018;
/** The sustain pedal changes just after each downbeat. */
const LEGATO_BEATS = 0.08;
const ARPEGGIO_DELAY_BEATS = 0.015;
/** The melody's velocity at every second bar line. It peaks at the third phrase. */
const VELOCITY_CONTOUR = [60, 65, 60, 64, 67, 62, 59, 64, 60];
const ARPEGGIO_VELOCITY_OFFSETS = [-13, -21, -20, -20, -18, -22];

/** The tempo is highest in the middle of a phrase and lowest at its boundaries. */
function convertBeatToSec(beat: number): number {
	return beat * BEAT_SEC + RUBATO_SEC * Math.sin((2 * Math.PI * beat) / BEATS_PER_PHRASE);
}

export function renderPiano(soundfontPath: string): Float32Array {
	const random = createRandom(SEED);
	const notes: Note[] = [];

	function addNote(pitch: number, startBeat: number, endBeat: number, velocityOffset = 0): void {
		const velocity = interpolatePoints(VELOCITY_CONTOUR, startBeat / BEAT_COUNT);
		notes.push({
			pitch,
			velocity: velocity + velocityOffset + random(-3, 3),
			startSec: convertBeatToSec(startBeat) + random(0, MAX_JITTER_SEC),
			endSec: convertBeatToSec(endBeat + LEGATO_BEATS),
		});
	}

	for (const [barIndex, { arpeggio, melody }] of BARS.entries()) {
		const downbeat = barIndex * BEATS_PER_BAR;
		for (const [index, pitch] of parsePitches(arpeggio).entries()) {
			const startBeat = downbeat + index / 2 + ARPEGGIO_DELAY_BEATS;
			addNote(pitch, startBeat, downbeat + BEATS_PER_BAR, ARPEGGIO_VELOCITY_OFFSETS[index]);
		}
		for (const { pitch, startBeat, beatCount } of parseMelody(melody)) {
			const velocityOffset = beatCount < 1 ? -5 : 0;
			addNote(pitch, downbeat + startBeat, downbeat + startBeat + beatCount, velocityOffset);
		}
	}
	const loop = renderNotes(soundfontPath, BEAT_COUNT * BEAT_SEC, GRAND_PIANO, notes);
	return applyEffects(loop, "highpass 55 treble -7 2500 reverb 70 55 100 100 20 -2");
}
