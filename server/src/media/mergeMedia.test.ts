import fc from "fast-check";
import { mediaArbitrary } from "@dev/testing/server/arbitraries";
import { getInstant, PHOTO } from "@dev/testing/server/fixtures";
import { mergeMedia } from "./mergeMedia";

const STORED = { ...PHOTO, remoteKey: "user/photo.jpg", updatedAt: getInstant(2) };

test.each([
	["adopts a later", 3, "mono"],
	["ignores an earlier", 1, null],
])("%s edit", (_name, minute, expectedFilterId) => {
	const incoming = { ...PHOTO, filterId: "mono", updatedAt: getInstant(minute) };

	expect(mergeMedia(STORED, incoming).filterId).toBe(expectedFilterId);
});

test("an earlier deletion wins and clears remoteKey", () => {
	const tombstone = { ...STORED, updatedAt: getInstant(1), deletedAt: getInstant(1) };

	expect(mergeMedia(STORED, tombstone)).toMatchObject({
		deletedAt: getInstant(1),
		remoteKey: null,
	});
});

test("no version restores a deleted record", () => {
	const deletion = { deletedAt: getInstant(2), remoteKey: null };
	fc.assert(
		fc.property(mediaArbitrary, (incoming) => {
			expect(mergeMedia({ ...STORED, ...deletion }, incoming)).toMatchObject(deletion);
		}),
	);
});

test("no version changes remoteKey, sessionId or kind", () => {
	const { remoteKey, sessionId, kind } = STORED;
	fc.assert(
		fc.property(mediaArbitrary, (incoming) => {
			const merged = mergeMedia(STORED, { ...incoming, deletedAt: null });

			expect(merged).toMatchObject({ remoteKey, sessionId, kind });
		}),
	);
});
