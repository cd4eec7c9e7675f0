import { act, screen } from "@testing-library/react-native";
import { addReplacedDurationNotice } from "@/store/actions/noticeActions";
import { buildDoneSession, buildHobby, buildId } from "@dev/testing/builders";
import { pressButton, renderApp } from "@dev/testing/renderApp";

const MESSAGE = "Guitar, Mon 1 Mar: another phone's 45 min replaced your 30 min.";
const SESSION = buildDoneSession("2027-03-01", {
	durationSec: 2700,
	durationSource: "timed",
	replacedDurationSec: 1800,
});

async function renderNotices(replacedDurationSessionIds) {
	const { store } = await renderApp({ hobbies: [buildHobby()], sessions: [SESSION] });
	for (const sessionId of replacedDurationSessionIds) {
		await act(async () => addReplacedDurationNotice(store, sessionId));
	}
}

test("names the session and both durations", async () => {
	await renderNotices([SESSION.id]);

	expect(screen.getByRole("alert")).toHaveTextContent(MESSAGE);
});

test("skips the notice of a session that no longer exists", async () => {
	await renderNotices([buildId("deleted session"), SESSION.id]);

	expect(screen.getByRole("alert")).toHaveTextContent(MESSAGE);
});

test("OK dismisses it", async () => {
	await renderNotices([SESSION.id]);

	await pressButton("OK");

	expect(screen.queryByRole("alert")).not.toBeOnTheScreen();
});
