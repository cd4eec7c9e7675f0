import fc from "fast-check";
import { sessionArbitrary } from "@dev/testing/server/arbitraries";
import { sessionSchema } from "../records";
import { mergeSession } from "./mergeSession";

test("the merge of two valid sessions is valid", () => {
	fc.assert(
		fc.property(sessionArbitrary, sessionArbitrary, (stored, incoming) => {
			expect(sessionSchema.safeParse(mergeSession(stored, incoming)).error).toBeUndefined();
		}),
		{ numRuns: 300 },
	);
});
