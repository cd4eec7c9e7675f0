import { format } from "node:util";
import fc from "fast-check";
import { InjectedError } from "@dev/fakes/InjectedError";
import { takeReportedErrors } from "./reportedErrors";
import { setTimeZone } from "./setTimeZone";

jest.mock("expo-localization", () => ({
	getLocales: () => [{ languageTag: "en-GB" }],
	getCalendars: jest.fn(() => [{ uses24hourClock: true, timeZone: "Europe/Berlin" }]),
}));

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270301) });

const consoleMessages: string[] = [];
console.warn = console.error = (...parts) => consoleMessages.push(format(...parts));

afterEach(() => {
	setTimeZone();
	const unexpectedErrors = takeReportedErrors().filter(
		(error) => !(error instanceof InjectedError),
	);
	expect([...consoleMessages.splice(0), ...unexpectedErrors]).toEqual([]);
});
