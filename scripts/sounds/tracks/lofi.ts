import { applyEffects } from "../effects";
import type { Note } from "../midi";
import { parseMelody, parsePitches } from "../notation";
import { createRandom, type Random } from "../random";
import { renderNotes } from "../renderNotes";
import { createSignal, distributeEvents, mixLayers } from "../signal";

const SEED = 41;

/** E flat major, in 4/4, with rootless chord voicings. The last bar resolves to the first. */
const BARS = [
	{ chord: "Ab3 C4 Eb4 G4", bass: "F2 C2", melody: "-:1.5 C5:0.5 Eb5:0.5 C5:0.5 Bb4:1" }, // Fm9
	{ chord: "Ab3 C4 D4 G4", bass: "Bb1 F2", melody: "G4:2" }, // Bb13
	{ chord: "G3 Bb3 D4 F4", bass: "Eb2 Bb1", melody: "-:1 G4:0.5 Bb4:0.5 D5:1 C5:0.5 Bb4:2" }, // Ebmaj9
	{ chord: "G3 Bb3 Db4 E4", bass: "C2 E2", melody: "-:3 G4:0.5 Bb4:0.5" }, // C7b9
	{ chord: "Ab3 C4 Eb4 G4", bass: "F2 C2", melody: "C5:1.5 Bb4:0.5 C5:0.5 F5:1 Eb5:0.5" }, // Fm9
	{ chord: "Ab3 C4 D4 G4", bass: "Bb1 F2", melody: "D5:1.5 C5:2" }, // Bb13
	{ chord: "G3 Bb3 D4 F4", bass: "Eb2 Bb1", melody: "-:0.5 Bb4:0.5 C5:0.5 Bb4:1 G4:1.5" }, // Ebmaj9
	{ chord: "G3 C4 Db4 F4", bass: "Eb2 G2", melody: "-:2.5 G4:0.5 Bb4:0.5 C5:0.5" }, // Eb13
	{ chord: "Bb3 C4 Eb4 G4", bass: "Ab2 Eb2", melody: "Eb5:1.5 C5:1 Eb5:0.5 F5:1" }, // Abmaj9
	{ chord: "Ab3 B3 Eb4 F4", bass: "Db2 Ab2", melody: "Eb5:1.5 Bb4:2" }, // Db9
	{ chord: "Bb3 C4 D4 F4", bass: "G2 D2", melody: "-:1 D5:0.5 F5:0.5 D5:1 C5:0.5 Bb4:0.5" }, // Gm11
	{ chord: "Bb3 D4 Eb4 G4", bass: "C2 G2", melody: "C5:2.5" }, // Cm9
	{ chord: "Ab3 C4 Eb4 G4", bass: "F2 C2", melody: "-:0.5 Bb4:0.5 C5:0.5 Eb5:1 C5:1 Bb4:0.5" }, // Fm9
	{ chord: "Ab3 B3 D4 G4", bass: "Bb1 F2", melody: "G4:1.5 F4:1.5" }, // Bb13b9
	{ chord: "G3 Bb3 D4 F4", bass: "G2 D2", melody: "-:1 F4:0.5 G4:0.5 Bb4:1.5 G4:2" }, // Gm7
	{ chord: "G3 Bb3 Db4 E4", bass: "C2 E2", melody: "-:3 Bb4:0.5 G4:1.5" }, // C7b9
];
const BEATS_PER_BAR = 4;
const BEAT_SEC = 0.8;
const LOOP_SEC = BARS.length * BEATS_PER_BAR * BEAT_SEC;
const SWING_BEATS = 0.09;
const STRUM_BEATS = 0.02;
const MAX_JITTER_SEC = 0.012;
const DRUM_PITCHES = { kick: 36, sideStick: 37, hiHat: 42 };

type Bar = (typeof BARS)[number];
type BarNote = { pitch: number; startBeat: number; beatCount: number; velocity: number };

function arrangeKeys({ chord }: Bar, barIndex: number): BarNote[] {
	const repeatBeat = barIndex % 2 === 0 ? 2.5 : 1.5;
	return parsePitches(chord).flatMap((pitch, index) => [
		{ pitch, startBeat: index * STRUM_BEATS, beatCount: repeatBeat - 0.1, velocity: 64 },
		{ pitch, startBeat: repeatBeat, beatCount: BEATS_PER_BAR - repeatBeat, velocity: 54 },
	]);
}

function arrangeBass({ bass }: Bar): BarNote[] {
	const [root, approach] = bass.split(" ");
	const notes = parseMelody(`${root}:2 -:0.5 ${root}:0.75 -:0.25 ${approach}:0.45`);
	return notes.map((note, index) => ({ ...note, velocity: 80 - 7 * index }));
}

function arrangeGuitar({ melody }: Bar): BarNote[] {
	return parseMelody(melody).map((note) => ({ ...note, velocity: note.beatCount < 1 ? 60 : 68 }));
}

function arrangeDrums(_bar: Bar, barIndex: number): BarNote[] {
	return [
		{
			pitch: DRUM_PITCHES.kick,
			velocity: 76,
			beats: barIndex % 2 === 0 ? [0, 2.5] : [0, 1.5, 2.5],
		},
		{ pitch: DRUM_PITCHES.sideStick, velocity: 74, beats: [1.02, 3.02] },
		{ pitch: DRUM_PITCHES.hiHat, velocity: 70, beats: [0, 1, 2, 3] },
		{ pitch: DRUM_PITCHES.hiHat, velocity: 54, beats: [0.5, 1.5, 2.5, 3.5] },
	].flatMap(({ beats, ...drum }) =>
		beats.map((startBeat) => ({ ...drum, startBeat, beatCount: 0.4 })),
	);
}

const PARTS = [
	{
		arrangeBar: arrangeKeys,
		instrument: { channel: 0, program: 4 },
		levelDb: -27,
		// The tremolo has 2 cycles per beat, so its phase is continuous at the loop point.
		effects: `highpass 120 lowpass 3500 tremolo ${2 / BEAT_SEC} 22 reverb 50`,
	},
	{
		arrangeBar: arrangeBass,
		instrument: { channel: 0, program: 32 },
		levelDb: -31,
		effects: "highpass 45 lowpass 1200",
	},
	{
		arrangeBar: arrangeGuitar,
		instrument: { channel: 0, program: 26 },
		levelDb: -30,
		effects: "highpass 180 lowpass 3200 reverb 65 50 100 100 30",
	},
	{
		arrangeBar: arrangeDrums,
		instrument: { channel: 9, program: 0 },
		levelDb: -34,
		effects: "overdrive 16 0 highpass 40 lowpass 6000 reverb 25 70 50",
	},
];

/** Off-beat eighth notes are SWING_BEATS late. */
function convertBeatToSec(beat: number): number {
	return (beat + SWING_BEATS * Math.sin(Math.PI * beat) ** 2) * BEAT_SEC;
}

function humanizeNote(random: Random, note: BarNote, barIndex: number): Note {
	const startBeat = barIndex * BEATS_PER_BAR + note.startBeat;
	return {
		pitch: note.pitch,
		velocity: note.velocity + random(-5, 5),
		startSec: convertBeatToSec(startBeat) + random(0, MAX_JITTER_SEC),
		endSec: convertBeatToSec(startBeat + note.beatCount),
	};
}

export function renderLofi(soundfontPath: string): Float32Array {
	const random = createRandom(SEED);
	const partLayers = PARTS.map(({ arrangeBar, instrument, levelDb, effects }) => {
		const notes = BARS.flatMap((bar, barIndex) =>
			arrangeBar(bar, barIndex).map((note) => humanizeNote(random, note, barIndex)),
		);
		const loop = renderNotes(soundfontPath, LOOP_SEC, instrument, notes);
		return { levelDb, signal: applyEffects(loop, effects) };
	});
	const hiss = createSignal(LOOP_SEC, () => random(-1, 1));
	const crackle = distributeEvents(random, LOOP_SEC, 20, () => Float32Array.of(1));
	return mixLayers(LOOP_SEC, [
		...partLayers,
		{ levelDb: -60, signal: applyEffects(hiss, "highpass 300 lowpass -1 2500") },
		{ levelDb: -59, signal: applyEffects(crackle, "highpass 900 lowpass 5000") },
	]);
}
