import { runProgram } from "./runProgram";
import { SAMPLE_RATE_HZ } from "./signal";

const TARGET_LUFS = -22;
const INPUT_ARGS = ["-f", "f32le", "-ar", `${SAMPLE_RATE_HZ}`, "-ac", "1", "-i", "-"];

function measureLoudnessLufs(loop: Float32Array): number {
	const { stderr } = runProgram(
		"ffmpeg",
		[...INPUT_ARGS, "-af", "ebur128", "-f", "null", "-"],
		loop,
	);
	const match = /Integrated loudness:\s+I:\s+(\S+) LUFS/.exec(stderr.toString());
	if (!match) {
		throw new Error(`ffmpeg's ebur128 output has no integrated loudness: ${stderr}`);
	}
	return Number(match[1]);
}

/** Writes a 16-bit WAV at TARGET_LUFS. The gain is constant, so both ends of the loop match. */
export function writeTrack(loop: Float32Array, outputPath: string): void {
	const filter = `volume=${TARGET_LUFS - measureLoudnessLufs(loop)}dB`;
	const outputArgs = ["-c:a", "pcm_s16le", "-bitexact", "-y", outputPath];
	runProgram("ffmpeg", [...INPUT_ARGS, "-af", filter, ...outputArgs], loop);
}
