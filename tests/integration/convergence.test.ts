import fc from "fast-check";
import { checkHistory } from "./checkHistory";
import { historyArbitrary } from "./historySteps";

const HISTORY_COUNT = Number(process.env.HISTORY_COUNT ?? 30);

const results = [];

beforeAll(async () => {
	for (const [historyIndex, history] of fc.sample(historyArbitrary, HISTORY_COUNT).entries()) {
		results.push({ historyIndex, ...(await checkHistory(history)) });
	}
}, HISTORY_COUNT * 20_000);

describe("after random histories with lost messages, kills, full disks, skewed clocks, travel and restores", () => {
	test("every phone holds the same records", () => {
		expect(results.filter(({ hasConverged }) => !hasConverged)).toEqual([]);
	});

	test("phones in different time zones stop writing", () => {
		expect(results.filter(({ isAtRest }) => !isAtRest)).toEqual([]);
	});

	test("no line, completion, measured duration or photo is lost unless a user who had seen it removed it", () => {
		expect(results.filter(({ lostItems }) => lostItems.length > 0)).toEqual([]);
	});

	test("no line of a note is repeated", () => {
		expect(results.filter(({ repeatedLines }) => repeatedLines.length > 0)).toEqual([]);
	});
});
