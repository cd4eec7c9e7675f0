import { act, screen } from "@testing-library/react-native";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { MONDAY, openMonday } from "@dev/testing/openRecordSheet";
import { advanceTime } from "@dev/testing/renderApp";

const session = buildDoneSession(MONDAY);
const REMOTE_FILE = { localPath: null, remoteKey: "remote", uploadState: "uploaded" };

/** Shows a photo whose first download fails and whose later downloads succeed. */
async function failFirstDownload() {
	const app = await openMonday({
		sessions: [session],
		media: [buildMedia(session.id, REMOTE_FILE)],
	});
	const { files } = app.services;
	files.downloadFile.mockImplementation(({ url, path }) => files.importFile(url, path));
	return app;
}

test("a failed download is retried after a backoff", async () => {
	await failFirstDownload();

	await advanceTime(2000);

	expect(screen.getByTestId("thumbnail-image")).toBeOnTheScreen();
});

test("a failed download is retried on reconnect", async () => {
	const { services } = await failFirstDownload();

	await act(async () => services.emitReconnect());
	await advanceTime(0);

	expect(screen.getByTestId("thumbnail-image")).toBeOnTheScreen();
});

test("a video is not downloaded for its thumbnail", async () => {
	const { services } = await openMonday({
		sessions: [session],
		media: [buildMedia(session.id, { ...REMOTE_FILE, kind: "video" })],
	});

	expect(services.files.downloadFile).not.toHaveBeenCalled();
});
