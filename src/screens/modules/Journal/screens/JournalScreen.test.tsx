import { screen } from "@testing-library/react-native";
import { listDates } from "@/domain/calendar/calendarDate";
import {
	buildDoneSession,
	buildHobby,
	buildId,
	buildMedia,
	buildSession,
} from "@dev/testing/builders";
import { openTab, pressButton, pressControl, renderApp, typeText } from "@dev/testing/renderApp";

const hobbies = [buildHobby(), buildHobby({ name: "Pottery", weekdays: [6] })];
const guitarSession = buildDoneSession("2027-02-24", { durationSec: 1800, note: "Étude at 72" });
const potterySession = buildDoneSession("2027-01-09", {
	hobbyId: buildId("Pottery"),
	note: "Two bowls",
});

async function openJournal(records = {}) {
	await renderApp({ hobbies, sessions: [guitarSession, potterySession], ...records });
	await openTab("Progress");
	await pressButton("Journal");
}

function searchNotes(query) {
	return typeText("Search your notes", query);
}

describe("the feed", () => {
	test("has a heading for each month with an entry, newest first", async () => {
		await openJournal();

		const headings = screen.getAllByRole("heading", { name: /2027/ });
		expect(headings.map(({ props }) => props.children)).toEqual(["February 2027", "January 2027"]);
	});

	test("says how to start when no session has a note or media", async () => {
		await openJournal({ sessions: [] });

		expect(screen.getByText("Your journal starts here")).toBeOnTheScreen();
	});

	test("shows the state of a session that is not done", async () => {
		await openJournal({ sessions: [buildSession("2027-02-24", { note: "Buy strings" })] });

		expect(screen.getByText("Missed")).toBeOnTheScreen();
	});

	test("shows only the selected hobby", async () => {
		await openJournal();

		await pressControl("radio", "Pottery");

		expect(screen.getByText("Two bowls")).toBeOnTheScreen();
		expect(screen.queryByText("Étude at 72")).not.toBeOnTheScreen();
	});

	test("shows a note that was edited in the entry's session", async () => {
		await openJournal();

		await pressButton("Two bowls");
		await typeText("Note", "Three bowls");
		await pressButton("Close");

		expect(screen.getByText("Three bowls")).toBeOnTheScreen();
	});

	test("opens the Week chart from an entry's duration", async () => {
		await openJournal();

		await pressControl("link", "30 min");

		expect(screen.getByText("22 – 28 Feb")).toBeOnTheScreen();
	});

	test("plays a voice memo in place", async () => {
		await openJournal({
			media: [buildMedia(guitarSession.id, { kind: "audio", durationSec: 42 })],
		});

		await pressButton("Play voice memo");

		expect(screen.getByRole("button", { name: "Pause voice memo" })).toBeOnTheScreen();
		expect(screen.getByRole("heading", { name: "Journal" })).toBeOnTheScreen();
	});
});

describe("a search", () => {
	test("marks the match, whatever its case and accents", async () => {
		await openJournal();

		await searchNotes("etude");

		expect(screen.getByTestId("search-match")).toHaveTextContent("Étude");
	});

	test("hides the other entries", async () => {
		await openJournal();

		await searchNotes("etude");

		expect(screen.queryByText("Two bowls")).not.toBeOnTheScreen();
	});

	test("finds a note in a month that the feed has not loaded", async () => {
		const laterSessions = listDates("2027-01-10", "2027-02-28").map((date) =>
			buildDoneSession(date, { note: "Scales" }),
		);
		const oldSession = buildDoneSession("2026-02-02", { note: "First chord" });
		await openJournal({ sessions: [oldSession, ...laterSessions] });

		await searchNotes("chord");

		expect(screen.getByText("First chord")).toBeOnTheScreen();
	});

	test("without a match in one hobby can be widened to all", async () => {
		await openJournal();
		await pressControl("radio", "Guitar");
		await searchNotes("bowls");

		await pressButton("Search all hobbies");

		expect(screen.getByText("Two bowls")).toBeOnTheScreen();
	});

	test("can be cleared", async () => {
		await openJournal();
		await searchNotes("kiln");

		await pressButton("Clear search");

		expect(screen.getByText("Two bowls")).toBeOnTheScreen();
	});
});
