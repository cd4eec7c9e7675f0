const reportedErrors: unknown[] = [];

/** The `reportError` service of every test. An error fails the test unless injected or taken. */
export function reportError(error: unknown) {
	reportedErrors.push(error);
}

/** Returns and clears the errors that were reported so far. */
export function takeReportedErrors() {
	return reportedErrors.splice(0);
}
