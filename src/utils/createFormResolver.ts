import { toNestErrors } from "@hookform/resolvers";
import type { FieldValues, Resolver } from "react-hook-form";
import type { z } from "zod";

/**
 * Validates a form with `schema`. Metro resolves `@hookform/resolvers/zod` to CommonJS, which would
 * add a second build of React Hook Form to the bundle.
 */
export function createFormResolver<Values extends FieldValues>(
	schema: z.ZodType<Values, Values>,
): Resolver<Values> {
	return (values, _context, options) => {
		const result = schema.safeParse(values);
		if (result.success) {
			return { values: result.data, errors: {} };
		}
		const errorsByPath = Object.fromEntries(
			result.error.issues.map(({ path, code, message }) => [
				path.join("."),
				{ type: code, message },
			]),
		);
		return { values: {}, errors: toNestErrors(errorsByPath, options) };
	};
}
