import { readFileSync } from "node:fs";
import path from "node:path";
import chunk from "lodash/chunk";
import meanBy from "lodash/meanBy";
import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

const TRACK_NAMES = ["rain", "river", "birds", "lofi", "piano"];
const SAMPLE_RATE_HZ = 32_000;
const HEADER_BYTE_COUNT = 44;
const FULL_SCALE = 2 ** 15;

function readTrack(name) {
	return readFileSync(path.join(__dirname, "../../assets/sounds", `${name}.wav`));
}

function readSamples(name) {
	return new Int16Array(new Uint8Array(readTrack(name)).buffer, HEADER_BYTE_COUNT);
}

function measureRmsDb(samples) {
	return 10 * Math.log10(meanBy(samples, (sample) => (sample / FULL_SCALE) ** 2));
}

/** Approximates the K-weighting of LUFS with a first-order shelf: +4 dB above 1.5 kHz. */
function applyLoudnessWeighting(samples) {
	const coefficient = 1 - Math.exp((-2 * Math.PI * 1500) / SAMPLE_RATE_HZ);
	let lowBand = 0;
	return new Float32Array(samples).map((sample) => {
		lowBand += coefficient * (sample - lowBand);
		return sample + 0.7 * (sample - lowBand);
	});
}

function getMaxSampleDelta(samples) {
	return Math.max(
		...Array.from(samples.slice(1), (sample, index) => Math.abs(sample - samples[index])),
	);
}

test("the tracks total less than 15 MB", () => {
	expect(sumBy(TRACK_NAMES, (name) => readTrack(name).length)).toBeLessThan(15_000_000);
});

// The tolerance covers the LUFS gate, which excludes the pauses between bird songs.
test("the tracks' weighted levels are within 2 dB of each other", () => {
	const levelsDb = TRACK_NAMES.map(readSamples).map(applyLoudnessWeighting).map(measureRmsDb);

	expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(2);
});

describe.each(TRACK_NAMES)("%s.wav", (name) => {
	const samples = readSamples(name);

	test("is 16-bit mono PCM at 32 kHz", () => {
		const file = readTrack(name);

		expect({
			chunkIds: [0, 8, 12, 36].map((offset) => file.toString("ascii", offset, offset + 4)),
			formatTag: file.readUInt16LE(20),
			channelCount: file.readUInt16LE(22),
			sampleRateHz: file.readUInt32LE(24),
			bitsPerSample: file.readUInt16LE(34),
			dataByteCount: file.readUInt32LE(40),
		}).toEqual({
			chunkIds: ["RIFF", "WAVE", "fmt ", "data"],
			formatTag: 1,
			channelCount: 1,
			sampleRateHz: SAMPLE_RATE_HZ,
			bitsPerSample: 16,
			dataByteCount: samples.byteLength,
		});
	});

	test("lasts from 30 to 60 seconds", () => {
		const durationSec = samples.length / SAMPLE_RATE_HZ;

		expect(durationSec).toBeGreaterThanOrEqual(30);
		expect(durationSec).toBeLessThanOrEqual(60);
	});

	test("peaks at least 1 dB below clipping", () => {
		const peak = samples.reduce((max, sample) => Math.max(max, sample, -sample), 0);

		expect(20 * Math.log10(peak / FULL_SCALE)).toBeLessThan(-1);
	});

	test("has no larger sample delta at the loop point than in the 5 ms on either side", () => {
		const windowLength = 0.005 * SAMPLE_RATE_HZ;
		const edges = [samples.slice(0, windowLength), samples.slice(-windowLength)];

		const loopPointDelta = Math.abs(samples[0] - samples.at(-1));

		expect(loopPointDelta).toBeLessThanOrEqual(Math.max(...edges.map(getMaxSampleDelta)));
	});

	test("is less than 10 dB below its median level in the 20 ms on either side of the loop point", () => {
		const windowLength = 0.02 * SAMPLE_RATE_HZ;
		const levelsDb = sortBy(chunk(samples, windowLength).map(measureRmsDb));
		const medianDb = levelsDb[Math.floor(levelsDb.length / 2)];

		expect(measureRmsDb(samples.slice(0, windowLength))).toBeGreaterThan(medianDb - 10);
		expect(measureRmsDb(samples.slice(-windowLength))).toBeGreaterThan(medianDb - 10);
	});
});
