import { fireEvent, screen, within } from "@testing-library/react-native";
import { buildDoneSession, buildHobby, buildId, buildMedia } from "@dev/testing/builders";
import { openSheet } from "@dev/testing/openRecordSheet";
import { advanceTime, pressButton, renderApp } from "@dev/testing/renderApp";

const DATES = ["2026-08-03", "2027-01-04", "2027-02-26"];

/** Opens Compare from the photo of `date`. Each of `sessions` has one photo. */
async function comparePhoto(date, sessions = DATES.map((day) => buildDoneSession(day))) {
	// The photos were added in the reverse order of their sessions.
	const media = sessions.map(({ id }, index) =>
		buildMedia(id, { createdAt: `2027-02-28T0${9 - index}:00:00.000Z` }),
	);
	const hobbies = [buildHobby(), buildHobby({ name: "Pottery" })];
	await openSheet(await renderApp({ hobbies, sessions, media }), date);
	await pressButton(/^Photo/);
	await pressButton("Compare");
}

function listComparedDates() {
	return screen.getAllByRole("img").map(({ props }) => props["aria-label"]);
}

test("puts the photo of the hobby's earliest session beside the viewer's photo", async () => {
	await comparePhoto("2027-01-04");

	expect(listComparedDates()).toEqual(["3 Aug 2026", "4 Jan 2027"]);
});

test("puts the latest photo beside the first one", async () => {
	await comparePhoto("2026-08-03");

	expect(listComparedDates()).toEqual(["3 Aug 2026", "26 Feb 2027"]);
});

test("a picker replaces the photo of its side", async () => {
	await comparePhoto("2027-02-26");

	fireEvent.press(within(screen.getByLabelText("Left")).getByLabelText("4 Jan 2027"));
	await advanceTime(0);

	expect(listComparedDates()).toEqual(["4 Jan 2027", "26 Feb 2027"]);
});

test("a hobby with one photo gets an explanation, although another hobby has photos", async () => {
	await comparePhoto("2027-02-26", [
		buildDoneSession("2027-02-26"),
		buildDoneSession("2027-02-24", { hobbyId: buildId("Pottery") }),
	]);

	expect(screen.getByText("It takes two photos")).toBeOnTheScreen();
});
