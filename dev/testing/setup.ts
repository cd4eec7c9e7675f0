import { format } from "node:util";
import fc from "fast-check";
import { setTimeZone } from "./setTimeZone";

jest.mock("expo-localization", () => ({
	getLocales: () => [{ languageTag: "en-US" }],
	getCalendars: jest.fn(() => [{ uses24hourClock: true, timeZone: "Europe/Berlin" }]),
}));

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270301) });

const consoleMessages: string[] = [];
console.warn = console.error = (...parts) => consoleMessages.push(format(...parts));

afterEach(() => {
	setTimeZone();
	expect(consoleMessages.splice(0)).toEqual([]);
});
