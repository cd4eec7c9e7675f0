import { screen } from "@testing-library/react-native";
import { buildExtraSession, buildSession, buildTimeOff } from "@dev/testing/builders";
import { MONDAY, openMonday } from "@dev/testing/openRecordSheet";
import { pressButton } from "@dev/testing/renderApp";

const TUESDAY_MORNING = "2027-03-02T10:00";
const session = buildSession(MONDAY, { note: "Scales" });

test.each([
	["Missed", {}],
	["Skipped", { sessions: [{ ...session, status: "skipped" }] }],
	["Excused", { timeOff: [buildTimeOff(MONDAY, MONDAY)] }],
	["Made up", { sessions: [session, buildExtraSession("2027-03-02")] }],
])("yesterday's undone session can read %p", async (expectedState, records) => {
	await openMonday({ now: TUESDAY_MORNING, sessions: [session], ...records });

	expect(screen.getByText(`Yesterday · ${expectedState}`)).toBeOnTheScreen();
});

test("a session whose stopwatch is running does not read Missed", async () => {
	await openMonday({ now: TUESDAY_MORNING, sessions: [session] });

	await pressButton("Start");

	expect(screen.getByText("Yesterday")).toBeOnTheScreen();
});
