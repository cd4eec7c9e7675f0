import { act, fireEvent, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { updateFileState } from "@/store/actions/mediaActions";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { MONDAY, openMonday } from "@dev/testing/openRecordSheet";
import { advanceTime } from "@dev/testing/renderApp";

const PAGE_SIZE = { width: 400, height: 600 };
/** The duration of Gallery's animation to the next page, which starts when the finger lifts. */
const SNAP_DURATION_MS = 300;

const session = buildDoneSession(MONDAY);
const firstPhoto = buildMedia(session.id, { createdAt: "2027-03-01T08:00:00.000Z" });
const secondPhoto = buildMedia(session.id, { createdAt: "2027-03-01T07:00:00.000Z" });

/** Swipes left on the first photo, and returns halfway through the animation. */
async function startSwipe() {
	const app = await openMonday({ sessions: [session], media: [firstPhoto, secondPhoto] });
	fireEvent.press(screen.getAllByRole("button", { name: /^Photo/ })[0]);
	await advanceTime(0);
	// "root" and "pan" are Gallery's own test ids.
	fireEvent(screen.getByTestId("root"), "layout", { nativeEvent: { layout: PAGE_SIZE } });
	await advanceTime(SNAP_DURATION_MS);
	fireGestureHandler(getByGestureTestId("pan"), [{ translationX: 0 }, { translationX: -300 }]);
	await advanceTime(SNAP_DURATION_MS / 2);
	return app;
}

test("a swipe shows the next photo", async () => {
	await startSwipe();

	await advanceTime(SNAP_DURATION_MS);

	expect(screen.getByText(/2 of 2$/)).toBeOnTheScreen();
});

test("a swipe is not cancelled when the visible photo finishes uploading", async () => {
	const { store } = await startSwipe();

	act(() => updateFileState(store, firstPhoto.id, { uploadState: "uploaded" }));
	await advanceTime(SNAP_DURATION_MS);

	expect(screen.getByText(/2 of 2$/)).toBeOnTheScreen();
});
