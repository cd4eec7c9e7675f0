import { screen } from "@testing-library/react-native";
import { buildDoneSession, buildHobby, buildMedia } from "@dev/testing/builders";
import { advanceTime, openTab, pressButton, renderApp } from "@dev/testing/renderApp";

const augustSession = buildDoneSession("2026-08-03");
const januarySession = buildDoneSession("2027-01-04");

/** Opens August's video from the Journal. It was added later than January's photo. */
async function openAugustVideo() {
	const app = await renderApp({
		hobbies: [buildHobby()],
		sessions: [augustSession, januarySession],
		media: [
			buildMedia(augustSession.id, { kind: "video", createdAt: "2027-02-01T00:00:00.000Z" }),
			buildMedia(januarySession.id, { createdAt: "2027-01-04T08:00:00.000Z" }),
		],
	});
	await openTab("Progress");
	await pressButton("Journal");
	await pressButton(/^Video/);
	return app;
}

test("a hobby's media is ordered by the date of its session", async () => {
	await openAugustVideo();

	expect(screen.getByText(/3 Aug 2026 · 2 of 2$/)).toBeOnTheScreen();
});

test("deleting the session from the viewer returns to the Journal", async () => {
	await openAugustVideo();
	await pressButton("Session");
	await pressButton("More actions");

	await pressButton("Delete session");

	expect(screen.getByLabelText("Search your notes")).toBeOnTheScreen();
});

test("adding a photo to the session leaves the viewer on its media", async () => {
	const { services } = await openAugustVideo();
	services.pickFromLibrary.mockResolvedValue([
		{ kind: "photo", uri: "file:///cache/picked.jpg", durationSec: null },
	]);
	await pressButton("Session");

	await pressButton("Library");
	await pressButton("Close");
	await advanceTime(100);

	expect(screen.getByRole("adjustable", { name: "Video" })).toHaveAccessibilityValue({
		text: "3 of 3",
	});
});
