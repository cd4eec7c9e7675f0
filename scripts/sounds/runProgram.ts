import { spawnSync, type SpawnSyncReturns } from "node:child_process";

/** Runs `program` with `input` on stdin. Throws if it is missing or exits with a non-zero status. */
export function runProgram(
	program: string,
	args: string[],
	input?: Float32Array,
): SpawnSyncReturns<Buffer> {
	const result = spawnSync(program, args, { input, maxBuffer: Infinity });
	if (result.status !== 0) {
		throw new Error(`${program} failed: ${result.stderr ?? result.error?.message}`);
	}
	return result;
}

export function decodeFloatSamples(bytes: Buffer): Float32Array {
	// The copy aligns the bytes: a Buffer can start at any offset of a shared pool.
	return new Float32Array(new Uint8Array(bytes).buffer);
}
