import { screen } from "@testing-library/react-native";
import { times } from "lodash";
import { buildDoneSession, buildMedia } from "@dev/testing/builders";
import { MONDAY, openMonday } from "@dev/testing/openRecordSheet";
import { getSession } from "@dev/testing/openTestStore";
import { advanceTime, pressButton, pressControl, typeText } from "@dev/testing/renderApp";

const session = buildDoneSession(MONDAY, { durationSec: 1800 });

function openDoneSession(media = []) {
	return openMonday({ sessions: [session], media });
}

async function editDoneSession() {
	const app = await openDoneSession();
	await pressButton("Edit length and date");
	return app;
}

async function pressMenuItem(name) {
	await pressButton("More actions");
	await pressButton(name);
}

test("opens on its length, without the stopwatch", async () => {
	await openDoneSession();

	expect(screen.getByRole("link", { name: "30 min" })).toBeOnTheScreen();
	expect(screen.queryByRole("timer")).not.toBeOnTheScreen();
});

test("says when it was done", async () => {
	await openDoneSession();

	expect(screen.getByText(/^Done Mon 1 Mar · 0?8:00$/)).toBeOnTheScreen();
});

test("its length opens the week chart", async () => {
	await openDoneSession();

	await pressControl("link", "30 min");

	expect(screen.getByRole("button", { name: "Previous week" })).toBeOnTheScreen();
});

test("an untimed one says so", async () => {
	await openMonday({ sessions: [buildDoneSession(MONDAY)] });

	expect(screen.getByText("Not timed")).toBeOnTheScreen();
});

test("names a length that a merge replaced", async () => {
	await openMonday({ sessions: [{ ...session, replacedDurationSec: 2700 }] });

	expect(screen.getByText(/^Replaced 45 min/)).toBeOnTheScreen();
});

test("the mosaic counts the photos beyond its three tiles", async () => {
	await openDoneSession(times(5, () => buildMedia(session.id)));

	expect(screen.getAllByRole("button", { name: /^Photo/ })).toHaveLength(3);
	expect(screen.getByLabelText("2 more")).toBeOnTheScreen();
});

describe("Edit", () => {
	test("adds 5 minutes", async () => {
		const { store } = await editDoneSession();

		await pressButton("Add 5 minutes");

		expect(getSession(store, MONDAY)).toMatchObject({ status: "done", durationSec: 2100 });
	});

	test("cannot subtract the last 5 minutes", async () => {
		await openMonday({ sessions: [{ ...session, durationSec: 300 }] });

		await pressButton("Edit length and date");

		expect(screen.getByLabelText("Subtract 5 minutes")).toBeDisabled();
	});

	test("takes a typed length", async () => {
		await editDoneSession();
		await pressButton(/Tap the time/);
		await typeText("Minutes, or h:mm", "1h30");
		await pressButton("Set");

		await pressButton("Finish editing");

		expect(screen.getByRole("link", { name: "1 h 30 min" })).toBeOnTheScreen();
	});

	test("clears the length", async () => {
		const { store } = await editDoneSession();

		await pressButton("Clear length");

		expect(getSession(store, MONDAY)).toMatchObject({ status: "done", durationSec: null });
	});

	test("Undo restores a cleared length", async () => {
		const { store } = await editDoneSession();
		await pressButton("Clear length");

		await pressButton("Undo");

		expect(getSession(store, MONDAY)).toMatchObject({ durationSec: 1800, durationSource: "timed" });
	});

	test.each([
		["2027-02-28", "2027-02-28"],
		["2027-03-02", MONDAY],
	])("with the date %s stores the practiceDate %s", async (date, expected) => {
		const { store } = await editDoneSession();

		await typeText("Practised on", date);

		expect(getSession(store, MONDAY).practiceDate).toBe(expected);
	});
});

describe("the menu", () => {
	test("Reopen lets the stopwatch continue from the duration", async () => {
		await openDoneSession();

		await pressMenuItem("Reopen");
		await pressButton("Start");
		await advanceTime(5000);

		expect(screen.getByRole("timer")).toHaveTextContent("30:05");
	});

	test("Delete deletes the session", async () => {
		const { store } = await openDoneSession();

		await pressMenuItem("Delete session");

		expect(getSession(store, MONDAY)).toBeUndefined();
	});

	test("Delete closes the menu and the sheet", async () => {
		await openDoneSession();

		await pressMenuItem("Delete session");

		expect(screen.queryByRole("button", { name: "Close" })).not.toBeOnTheScreen();
	});

	test("a cancelled Delete keeps the session", async () => {
		const { store, services } = await openDoneSession();
		services.requestConfirmation.mockResolvedValue(false);

		await pressMenuItem("Delete session");

		expect(getSession(store, MONDAY).status).toBe("done");
	});
});
