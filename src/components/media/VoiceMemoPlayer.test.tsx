import { fireEvent, screen } from "@testing-library/react-native";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { MONDAY, openMonday } from "@dev/testing/openRecordSheet";
import { advanceTime, pressButton, pressControl } from "@dev/testing/renderApp";

const session = buildDoneSession(MONDAY);
const REMOTE_FILE = { localPath: null, remoteKey: "memo.m4a", uploadState: "uploaded" };

function buildVoiceMemo(overrides = {}) {
	return buildMedia(session.id, { kind: "audio", durationSec: 42, ...overrides });
}

test("starting one memo stops another", async () => {
	await openMonday({ sessions: [session], media: [buildVoiceMemo(), buildVoiceMemo()] });
	fireEvent.press(screen.getAllByLabelText("Play voice memo")[0]);
	await advanceTime(0);

	await pressButton("Play voice memo");

	expect(
		screen.getAllByLabelText(/ voice memo$/).map(({ props }) => props.accessibilityLabel),
	).toEqual(["Play voice memo", "Pause voice memo"]);
});

test("a memo stops when another screen covers it", async () => {
	await openMonday({ sessions: [session], media: [buildVoiceMemo()] });
	await pressButton("Play voice memo");

	await pressButton("Camera");
	await pressButton("Close");

	expect(screen.getByLabelText("Play voice memo")).toBeOnTheScreen();
});

test("a playing memo silences the ambient sound", async () => {
	const lastSession = buildDoneSession("2027-02-26", { note: "Scales" });
	const { services } = await openMonday({
		sessions: [lastSession],
		media: [buildVoiceMemo({ sessionId: lastSession.id })],
	});
	await pressControl("switch", "Rain");

	await pressButton("Play voice memo");

	expect(services.ambientOutput.trackId).toBeNull();
});

test("a memo is not downloaded before it is played", async () => {
	const { services } = await openMonday({
		sessions: [session],
		media: [buildVoiceMemo(REMOTE_FILE)],
	});

	expect(services.files.downloadFile).not.toHaveBeenCalled();
});

test("a memo whose download fails says so", async () => {
	await openMonday({ sessions: [session], media: [buildVoiceMemo(REMOTE_FILE)] });

	await pressButton("Play voice memo");

	expect(screen.getByText("Not on this phone yet")).toBeOnTheScreen();
});
