import { act, screen } from "@testing-library/react-native";
import { setSessionNote } from "@/store/actions/sessionActions";
import * as noteSelectors from "@/store/selectors/noteSelectors";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { openMonday } from "@dev/testing/openRecordSheet";
import { advanceTime, pressButton, typeText } from "@dev/testing/renderApp";

const session = buildDoneSession("2027-02-26", { note: "Next time: 80 bpm." });

test("shows the hobby's latest note with its day", async () => {
	await openMonday({ sessions: [session] });

	expect(screen.getByRole("button", { name: /^Last time · Fri/ })).toHaveTextContent(/80 bpm/);
});

test("shows the thumbnail of that session's photo", async () => {
	await openMonday({ sessions: [session], media: [buildMedia(session.id)] });

	expect(screen.getByTestId("thumbnail-image")).toBeOnTheScreen();
});

test("plays that session's voice memo", async () => {
	await openMonday({ sessions: [session], media: [buildMedia(session.id, { kind: "audio" })] });

	await pressButton("Play voice memo");

	expect(screen.getByRole("button", { name: "Pause voice memo" })).toBeOnTheScreen();
});

test("a press opens that session", async () => {
	await openMonday({ sessions: [session] });

	await pressButton(/^Last time/);

	expect(screen.getByLabelText("Note")).toHaveDisplayValue(session.note);
});

test("the stopwatch keeps running while that session is open", async () => {
	await openMonday({ sessions: [session] });
	await pressButton("Start");

	await pressButton(/^Last time/);
	await advanceTime(20_000);
	await pressButton("Close");

	expect(screen.getByRole("timer")).toHaveTextContent("0:20");
});

test("shows a change of that session's note in the store", async () => {
	const { store } = await openMonday({ sessions: [session] });

	await act(async () => setSessionNote(store, session.id, "Next time: 90 bpm."));

	expect(screen.getByRole("button", { name: /^Last time/ })).toHaveTextContent(/90 bpm/);
});

test("a keystroke in the open session's note does not search for the latest note", async () => {
	await openMonday({ sessions: [session] });
	const selector = jest.spyOn(noteSelectors, "selectLatestNotedSession");

	await typeText("Note", "B");

	expect(selector).not.toHaveBeenCalled();
});
