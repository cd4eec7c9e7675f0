import type { Instant } from "@whittle/contract/primitives";

/** The `updatedAt` of a record that the server creates. Any phone's version supersedes it. */
export const EPOCH: Instant = new Date(0).toISOString();

/** Orders two versions by `field`, latest first. Null is earliest, and a tie keeps the order. */
export function sortByLatest<Field extends string, Version extends Record<Field, Instant | null>>(
	field: Field,
	first: Version,
	second: Version,
): [latest: Version, earliest: Version] {
	return (second[field] ?? "") > (first[field] ?? "") ? [second, first] : [first, second];
}
