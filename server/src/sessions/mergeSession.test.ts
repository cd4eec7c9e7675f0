import { type Session, sessionSchema } from "@whittle/contract/records";
import fc from "fast-check";
import { buildSession } from "@dev/testing/builders";
import { sessionArbitrary } from "@dev/testing/server/arbitraries";
import { getInstant } from "@dev/testing/server/fixtures";
import { mergeSession } from "./mergeSession";

const DATE = "2027-03-01";
const TIMED = { durationSec: 2520, durationSource: "timed" } as const;
const TYPED = { durationSec: 900, durationSource: "typed" } as const;
const USUAL = { durationSec: 1800, durationSource: "usual" } as const;

function buildGenerated(minute: number, changes?: Partial<Session>) {
	return buildSession(DATE, { updatedAt: getInstant(minute), ...changes });
}

function buildEdited(minute: number, changes?: Partial<Session>) {
	return buildGenerated(minute, { isUserEdited: true, ...changes });
}

function buildNoted(minute: number, note: string) {
	return buildEdited(minute, { note, noteUpdatedAt: getInstant(minute) });
}

function buildReopened(minute: number, changes?: Partial<Session>) {
	return buildEdited(minute, { completionUpdatedAt: getInstant(minute), ...changes });
}

function buildDone(minute: number, changes?: Partial<Session>) {
	const completedAt = getInstant(minute);
	return buildEdited(minute, {
		status: "done",
		practiceDate: DATE,
		completedAt,
		completionUpdatedAt: completedAt,
		...changes,
	});
}

test.each([
	{
		rule: "two phones' generated versions make one planned session",
		earlier: buildGenerated(1),
		later: buildGenerated(2),
		expected: buildGenerated(2),
	},
	{
		rule: "the planner recreates a session that it deleted",
		earlier: buildGenerated(1, { deletedAt: getInstant(1) }),
		later: buildGenerated(2),
		expected: { deletedAt: null },
	},
	{
		rule: "a completion beats a later generated version",
		earlier: buildDone(1, TIMED),
		later: buildGenerated(2),
		expected: buildDone(1, TIMED),
	},
	{
		rule: "a completion beats the planner's later deletion",
		earlier: buildDone(1, TIMED),
		later: buildGenerated(2, { deletedAt: getInstant(2) }),
		expected: buildDone(1, TIMED),
	},
	{
		rule: "a note survives a later completion",
		earlier: buildNoted(1, "Scales"),
		later: buildDone(2),
		expected: { status: "done", note: "Scales" },
	},
	{
		rule: "a completion survives a later note",
		earlier: buildDone(1, USUAL),
		later: buildNoted(2, "Scales"),
		expected: { status: "done", note: "Scales", ...USUAL },
	},
	{
		rule: "a note can be erased",
		earlier: buildNoted(1, "Scales"),
		later: buildNoted(2, ""),
		expected: { note: "" },
	},
	{
		rule: "a timed duration beats a later missing one",
		earlier: buildDone(1, TIMED),
		later: buildDone(2),
		expected: TIMED,
	},
	{
		rule: "a typed duration beats a later usual one",
		earlier: buildDone(1, TYPED),
		later: buildDone(2, USUAL),
		expected: TYPED,
	},
	{
		rule: "the later of two measured durations wins",
		earlier: buildDone(1, TIMED),
		later: buildDone(2, TYPED),
		expected: TYPED,
	},
	{
		rule: "a completion beats a later skip",
		earlier: buildDone(1),
		later: buildEdited(2, { status: "skipped" }),
		expected: { status: "done" },
	},
	{
		rule: "a completion survives a later move",
		earlier: buildDone(1),
		later: buildEdited(2, { plannedDate: "2027-03-02" }),
		expected: { status: "done", practiceDate: DATE },
	},
	{
		rule: "reopening undoes a completion and its usual duration",
		earlier: buildDone(1, USUAL),
		later: buildReopened(2),
		expected: buildReopened(2),
	},
	{
		rule: "reopening keeps a duration that another phone measured",
		earlier: buildDone(1, TIMED),
		later: buildReopened(2),
		expected: { status: "planned", practiceDate: DATE, ...TIMED },
	},
	{
		rule: "a skip after reopening replaces the reopened version",
		earlier: buildReopened(2),
		later: buildReopened(2, { status: "skipped", updatedAt: getInstant(3) }),
		expected: { status: "skipped" },
	},
	{
		rule: "a skip after reopening survives a later edit of the done version",
		earlier: buildReopened(2, { status: "skipped", updatedAt: getInstant(3) }),
		later: buildDone(1, { updatedAt: getInstant(4) }),
		expected: { status: "skipped", completedAt: null },
	},
	{
		rule: "the date of a stopwatch start survives a later note",
		earlier: buildEdited(1, { practiceDate: DATE }),
		later: buildNoted(2, "Scales"),
		expected: { status: "planned", practiceDate: DATE },
	},
	{
		rule: "the user's deletion beats a later generated version",
		earlier: buildEdited(1, { deletedAt: getInstant(1) }),
		later: buildGenerated(2),
		expected: { deletedAt: getInstant(1) },
	},
	{
		rule: "the user's deletion beats an earlier edit",
		earlier: buildDone(1),
		later: buildEdited(2, { deletedAt: getInstant(2) }),
		expected: { deletedAt: getInstant(2) },
	},
	{
		rule: "an edit after the user's deletion restores the session",
		earlier: buildEdited(1, { deletedAt: getInstant(1) }),
		later: buildNoted(2, "Scales"),
		expected: { deletedAt: null, note: "Scales" },
	},
])("in either arrival order, $rule", ({ earlier, later, expected }) => {
	expect(mergeSession(earlier, later)).toMatchObject(expected);
	expect(mergeSession(later, earlier)).toMatchObject(expected);
});

describe("for any two versions", () => {
	function assertProperty(predicate: (stored: Session, incoming: Session) => void) {
		fc.assert(fc.property(sessionArbitrary, sessionArbitrary, predicate), { numRuns: 500 });
	}

	test("the result satisfies the contract", () => {
		assertProperty((stored, incoming) => {
			expect(sessionSchema.safeParse(mergeSession(stored, incoming)).error).toBeUndefined();
		});
	});

	test("a retry changes nothing", () => {
		assertProperty((stored, incoming) => {
			const merged = mergeSession(stored, incoming);

			expect(mergeSession(merged, incoming)).toEqual(merged);
		});
	});

	test("the arrival order matters only when updatedAt ties", () => {
		assertProperty((first, other) => {
			fc.pre(first.updatedAt !== other.updatedAt);
			const second = { ...other, hobbyId: first.hobbyId };

			expect(mergeSession(first, second)).toEqual(mergeSession(second, first));
		});
	});
});
