import { buildDoneSession, buildHobby, buildId, buildMedia } from "@dev/testing/builders";
import { openTestStore } from "@dev/testing/openTestStore";
import { selectFirstPhoto, selectGallery, selectLatestPhoto } from "./gallerySelectors";

const GUITAR_ID = buildId("Guitar");
const augustSession = buildDoneSession("2026-08-03");
const januarySession = buildDoneSession("2027-01-04");

async function loadState(records) {
	return (
		await openTestStore("2027-03-01T10:00", { hobbies: [buildHobby()], ...records })
	).getState();
}

describe("a photo that is added to an August session after January's", () => {
	const januaryPhoto = buildMedia(januarySession.id, { createdAt: "2027-01-04T08:00:00.000Z" });
	const augustPhoto = buildMedia(augustSession.id, { createdAt: "2027-03-01T08:00:00.000Z" });
	const records = { sessions: [augustSession, januarySession], media: [januaryPhoto, augustPhoto] };

	test("follows January's in the gallery", async () => {
		expect(selectGallery(await loadState(records), GUITAR_ID, 30)).toMatchObject([
			{ key: "2027-01", data: [{ id: januaryPhoto.id }] },
			{ key: "2026-08", data: [{ id: augustPhoto.id }] },
		]);
	});

	test("is the first photo", async () => {
		expect(selectFirstPhoto(await loadState(records), GUITAR_ID).media.id).toBe(augustPhoto.id);
	});

	test("is not the latest photo", async () => {
		expect(selectLatestPhoto(await loadState(records), GUITAR_ID).media.id).toBe(januaryPhoto.id);
	});
});

test("selectLatestPhoto ignores a later video", async () => {
	const state = await loadState({
		sessions: [augustSession, januarySession],
		media: [buildMedia(augustSession.id), buildMedia(januarySession.id, { kind: "video" })],
	});

	expect(selectLatestPhoto(state, GUITAR_ID).date).toBe("2026-08-03");
});
