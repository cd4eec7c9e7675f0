import { decodeFloatSamples, runProgram } from "./runProgram";
import { SAMPLE_RATE_HZ } from "./signal";

const RAW_FORMAT_ARGS = ["-t", "f32", "-r", `${SAMPLE_RATE_HZ}`, "-c", "1"];
/** SoX computes in fixed point, so its input needs headroom. */
const INPUT_PEAK = 0.2;

/**
 * Normalises `loop` to INPUT_PEAK and applies a SoX effect chain. It processes two repetitions and
 * returns the second, so filter state and reverb tails are continuous at the loop point.
 */
export function applyEffects(loop: Float32Array, effects: string): Float32Array {
	const peak = loop.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
	const { stdout } = runProgram(
		"sox",
		["-R", ...RAW_FORMAT_ARGS, "-", ...RAW_FORMAT_ARGS, "-", "repeat", "1", ...effects.split(" ")],
		loop.map((sample) => (sample * INPUT_PEAK) / peak),
	);
	return decodeFloatSamples(stdout).slice(loop.length, 2 * loop.length);
}
