import { act, screen } from "@testing-library/react-native";
import { setSessionNote } from "@/store/actions/sessionActions";
import { buildDoneSession } from "@dev/testing/builders";
import { listRerenderedComponents } from "@dev/testing/listRerenderedComponents";
import { MONDAY, openMonday, openSheet } from "@dev/testing/openRecordSheet";
import { getSession, saveNamedHobby } from "@dev/testing/openTestStore";
import { advanceTime, typeText } from "@dev/testing/renderApp";

test("typed text survives a kill", async () => {
	const { restartApp } = await openMonday();

	await typeText("Note", "Barre chords");
	await openSheet(await restartApp());

	expect(screen.getByLabelText("Note")).toHaveDisplayValue("Barre chords");
});

test("a character renders only the field", async () => {
	await openMonday({ sessions: [buildDoneSession("2027-02-26", { note: "Scales" })] });
	await typeText("Note", "B");
	await advanceTime(3000);

	expect(await listRerenderedComponents(() => typeText("Note", "Ba"))).toEqual([
		"TextField",
		"View",
		"AppText",
		"Text",
		"TextInput",
	]);
});

test("an edit past 10,000 characters is rejected with an error", async () => {
	await openMonday();
	await typeText("Note", "Barre chords");

	await typeText("Note", "x".repeat(10_001));

	expect(screen.getByRole("alert")).toHaveTextContent(/up to 10.000 characters/);
	expect(screen.getByLabelText("Note")).toHaveDisplayValue("Barre chords");
});

test("a merged note of more than 10,000 characters can be shortened", async () => {
	const { store } = await openMonday({
		sessions: [buildDoneSession(MONDAY, { note: "x".repeat(12_000) })],
	});

	await typeText("Note", "x".repeat(11_999));

	expect(getSession(store, MONDAY).note).toHaveLength(11_999);
});

test("a note can be erased and rewritten although only it retains its session", async () => {
	const { store, services } = await openMonday();
	await typeText("Note", "Scales");
	act(() => void saveNamedHobby(store, "Guitar", { weekdays: [2] }));
	await typeText("Note", "");
	await act(async () => services.lifecycle.enterForeground());

	await typeText("Note", "Arpeggios");

	expect(getSession(store, MONDAY).note).toBe("Arpeggios");
});

test("the open field shows a note that changes in the store", async () => {
	const { store } = await openMonday();
	await typeText("Note", "Barre chords");

	act(() => setSessionNote(store, getSession(store, MONDAY).id, "Barre chords\nScales"));

	expect(screen.getByLabelText("Note").props.value).toBe("Barre chords\nScales");
});
