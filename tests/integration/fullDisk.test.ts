import { completeSession } from "@/store/actions/completionActions";
import { setSessionNote, skipSessions } from "@/store/actions/sessionActions";
import { selectHobby } from "@/store/selectors/hobbySelectors";
import { buildId, buildSession } from "@dev/testing/builders";
import { getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { createPhonePair } from "./manualPhone";

const MONDAY = "2027-03-01";
const SESSION = buildSession(MONDAY);

/** Returns a restarted phone that pushed the result of `editStore` but could not store it. */
async function restartAfterUnstoredEdit(editStore) {
	const [phone] = await createPhonePair({ perWeek: 3 });
	await phone.store.flushWrites();
	phone.storage.remainingWriteCount = 0;
	editStore(phone.store);
	await phone.syncRecords();
	await phone.restartStore();
	phone.setNow(`${MONDAY}T12:00`);
	return phone;
}

describe("after an edit on a full disk was pushed and the app was killed", () => {
	test.each([
		["later", "12:00", "Scales\nChords"],
		["earlier", "09:30", "Chords\nScales"],
	])(
		"a note whose clock time is %s is merged with the pushed one",
		async (_order, time, expected) => {
			const phone = await restartAfterUnstoredEdit((store) =>
				setSessionNote(store, SESSION.id, "Scales"),
			);
			phone.setNow(`${MONDAY}T${time}`);

			setSessionNote(phone.store, SESSION.id, "Chords");
			await phone.syncRecords();

			expect(getSession(phone.store, MONDAY).note).toBe(expected);
		},
	);

	test("a skip does not replace the pushed completion", async () => {
		const phone = await restartAfterUnstoredEdit((store) => completeSession(store, SESSION.id));

		skipSessions(phone.store, [SESSION]);
		await phone.syncRecords();

		expect(getSession(phone.store, MONDAY).status).toBe("done");
	});

	test("an automatic move does not replace the pushed schedule", async () => {
		const phone = await restartAfterUnstoredEdit((store) =>
			saveNamedHobby(store, "Guitar", { weekdays: [7] }),
		);

		saveNamedHobby(phone.store, "Pottery", { weekdays: [1, 3, 5] });
		await phone.syncRecords();

		expect(selectHobby(phone.store.getState(), buildId("Guitar")).weekdays).toEqual([7]);
	});
});

test("launches that sync before they edit share one author", async () => {
	const [phone] = await createPhonePair();

	for (const note of ["Scales", "Chords", "Arpeggios"]) {
		await phone.restartStore();
		await phone.syncRecords();
		setSessionNote(phone.store, SESSION.id, note);
	}

	expect(Object.keys(getSession(phone.store, MONDAY).fieldVersions.note)).toHaveLength(1);
});
