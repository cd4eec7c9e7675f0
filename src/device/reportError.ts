import isError from "lodash/isError";

/** A native module's message can quote a request header or a link. */
const TOKEN_PATTERN = /(Bearer |token=)[^\s"'&]+/gi;

/**
 * Writes `error` and its causes to the system log: logcat on Android, the unified log on iOS. It
 * writes no property but the name, message and stack, because an AxiosError holds its request's
 * token and body.
 */
export function reportError(error: unknown): void {
	const report = listErrorChain(error).map(formatError).join("\nCaused by: ");
	console.error(report.replace(TOKEN_PATTERN, "$1[redacted]"));
}

/** Lists `error`, its cause, that error's cause and so on, up to the first repetition. */
function listErrorChain(error: unknown): unknown[] {
	const chain = [error];
	let cause = getCause(error);
	while (cause !== undefined && !chain.includes(cause)) {
		chain.push(cause);
		cause = getCause(cause);
	}
	return chain;
}

function getCause(error: unknown): unknown {
	return isError(error) ? error.cause : undefined;
}

function formatError(error: unknown): string {
	if (!isError(error)) {
		return `A thrown value of type ${typeof error}`;
	}
	const stackFrames = error.stack?.match(/^ +at .*$/gm) ?? [];
	return [`${error.name}: ${error.message}`, ...stackFrames].join("\n");
}
