import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { encodeMidi, type Instrument, type Note } from "./midi";
import { decodeFloatSamples, runProgram } from "./runProgram";
import { addToLoop, createSignal, SAMPLE_RATE_HZ } from "./signal";

const SYNTH_ARGS = ["--no-midi-in", "--no-shell", "--reverb=0", "--chorus=0"];
const FORMAT_ARGS = ["-T", "raw", "-O", "float", "-r", `${SAMPLE_RATE_HZ}`];

/** Renders `notes` with FluidSynth. Audio after loopSec wraps to the start of the loop. */
export function renderNotes(
	soundfontPath: string,
	loopSec: number,
	instrument: Instrument,
	notes: Note[],
): Float32Array {
	const tempDirectory = mkdtempSync(path.join(tmpdir(), "whittle-sounds-"));
	const midiPath = path.join(tempDirectory, "notes.mid");
	const audioPath = path.join(tempDirectory, "notes.raw");
	try {
		writeFileSync(midiPath, encodeMidi(instrument, notes));
		const fileArgs = ["-F", audioPath, soundfontPath, midiPath];
		runProgram("fluidsynth", [...SYNTH_ARGS, ...FORMAT_ARGS, ...fileArgs]);
		const stereoSamples = decodeFloatSamples(readFileSync(audioPath));
		// A sum of both channels attenuates the piano notes whose stereo samples are out of phase.
		const rightChannel = stereoSamples.filter((_, index) => index % 2 === 1);
		const loop = createSignal(loopSec, () => 0);
		addToLoop(loop, rightChannel);
		return loop;
	} finally {
		rmSync(tempDirectory, { recursive: true });
	}
}
