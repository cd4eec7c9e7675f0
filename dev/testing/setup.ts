import { format } from "node:util";
import fc from "fast-check";
import { setTimeZone } from "./setTimeZone";

fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270301) });

const consoleMessages: string[] = [];
console.warn = console.error = (...parts) => consoleMessages.push(format(...parts));

afterEach(() => {
	setTimeZone();
	expect(consoleMessages.splice(0)).toEqual([]);
});
