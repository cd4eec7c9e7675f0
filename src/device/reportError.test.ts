import { format } from "node:util";
import { AxiosError } from "axios";
import { reportError } from "./reportError";

function captureReport(error: unknown): string {
	const consoleError = jest.spyOn(console, "error").mockImplementation();
	reportError(error);
	const report = format(...consoleError.mock.lastCall);
	consoleError.mockRestore();
	return report;
}

test("logs an error and each of its causes in order", () => {
	const cause = new RangeError("index out of range", { cause: new TypeError("not a list") });

	const report = captureReport(new Error("sync failed", { cause }));

	expect(report.match(/^\S.*/gm)).toEqual([
		"Error: sync failed",
		"Caused by: RangeError: index out of range",
		"Caused by: TypeError: not a list",
	]);
});

test("logs the stack", () => {
	expect(captureReport(new Error("sync failed"))).toMatch(/\n +at .*reportError\.test\.ts/);
});

test("logs neither the headers nor the body of an AxiosError's request", () => {
	const cause = new AxiosError("Network Error", "ERR_NETWORK", {
		headers: { Authorization: "Bearer secret-token" },
		data: JSON.stringify({ password: "secret-password", note: "secret-note" }),
	});

	const report = captureReport(new Error("no response", { cause }));

	expect(report).toContain("Caused by: AxiosError: Network Error");
	expect(report).not.toContain("secret");
});

test.each([
	["invalid header: Bearer secret", "invalid header: Bearer [redacted]"],
	["cannot open whittle://reset?token=secret", "cannot open whittle://reset?token=[redacted]"],
])("redacts the token in the message %p", (message, expectedMessage) => {
	expect(captureReport(new Error(message))).toContain(`Error: ${expectedMessage}\n`);
});

test("logs only the type of a thrown value that is not an error", () => {
	expect(captureReport({ note: "secret" })).toBe("A thrown value of type object");
});

test("logs an error that is its own cause once", () => {
	const error = new Error("sync failed");
	error.cause = error;

	expect(captureReport(error).match(/sync failed/g)).toHaveLength(1);
});
