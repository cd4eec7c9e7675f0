import type { z } from "zod";
import type { ReportError } from "@/services/system";

/** Returns null if `json` is null or corrupt, and reports a corrupt value. */
export function parseStoredValue<T>(
	json: string | null,
	schema: z.ZodType<T>,
	reportError: ReportError,
): T | null {
	try {
		return json === null ? null : schema.parse(JSON.parse(json));
	} catch (cause) {
		reportError(new Error("a stored value is not JSON or does not match its schema", { cause }));
		return null;
	}
}
