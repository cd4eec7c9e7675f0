import { act, screen } from "@testing-library/react-native";
import { BackHandler, DeviceEventEmitter } from "react-native";
import Sheet from "@/components/sheet/Sheet";
import { CAMERA_URL } from "@/domain/links";
import { buildDoneSession, buildHobby, buildSession } from "@dev/testing/builders";
import { openNewHobbyEditor } from "@dev/testing/hobbyEditor";
import { openMonday, openSheet } from "@dev/testing/openRecordSheet";
import { advanceTime, pressButton, renderApp, typeText } from "@dev/testing/renderApp";
import MainTabs from "./MainTabs";
import { ACCOUNT_ROUTES } from "./routes/accountRoutes";
import { PLANNER_ROUTES } from "./routes/plannerRoutes";
import { PROGRESS_ROUTES } from "./routes/progressRoutes";
import { RECORD_ROUTES } from "./routes/recordRoutes";
import { SHEET_OPTIONS } from "./routes/signedInStack";

const FRIDAY = "2027-03-05";
const HOBBY = buildHobby();
const DONE_SESSION = buildDoneSession("2027-03-01");
const PLANNED_SESSION = buildSession(FRIDAY);

const SHEET_NAMES = [ACCOUNT_ROUTES, PLANNER_ROUTES, PROGRESS_ROUTES, RECORD_ROUTES]
	.flatMap((routes) => routes.props.children)
	.filter((route) => route.props.options === SHEET_OPTIONS)
	.map((route) => route.props.name);

const PARAMS_BY_SHEET_NAME = {
	BusyDay: { date: FRIDAY },
	DaySessions: { date: DONE_SESSION.practiceDate, sessionIds: [DONE_SESSION.id] },
	ExtraSession: { initialDate: FRIDAY },
	MonthHobbies: { hobbyIds: [HOBBY.id], month: "2027-03" },
	MoveSession: { sessionId: PLANNED_SESSION.id, date: FRIDAY },
	PlanDay: { hobbyId: HOBBY.id, date: FRIDAY },
	Record: { sessionId: PLANNED_SESSION.id },
	SessionMenu: { sessionId: DONE_SESSION.id },
	TimeOff: { date: FRIDAY, isDateSelected: true },
	VoiceMemo: { sessionId: PLANNED_SESSION.id },
};

const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation();

afterEach(() => {
	exitApp.mockClear();
});

/** Emits the event that Android sends to React Native's BackHandler. */
async function pressBack() {
	await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
	await advanceTime(0);
}

function listSheetTitles() {
	return screen.UNSAFE_queryAllByType(Sheet).map((sheet) => sheet.props.title);
}

test.each(SHEET_NAMES)("closes the %s sheet", async (name) => {
	await renderApp({ now: `${FRIDAY}T10:00`, hobbies: [HOBBY], sessions: [DONE_SESSION] });
	const { navigation } = screen.UNSAFE_getByType(MainTabs).props;
	await act(async () => navigation.navigate(name, PARAMS_BY_SHEET_NAME[name]));
	expect(listSheetTitles()).toEqual([expect.not.stringContaining("is gone")]);

	await pressBack();

	expect(listSheetTitles()).toEqual([]);
	expect(exitApp).not.toHaveBeenCalled();
});

test("closes only the top one of two sheets", async () => {
	await openMonday();
	await pressButton("Voice memo");

	await pressBack();

	expect(listSheetTitles()).toEqual(["Guitar"]);
});

test("saves a voice memo that is being recorded", async () => {
	await openMonday();
	await pressButton("Voice memo");
	await pressButton("Start recording");

	await pressBack();

	expect(screen.getByRole("button", { name: /^Voice memo, 0:48/ })).toBeOnTheScreen();
});

test("stores a duration that is being typed", async () => {
	const app = await openMonday();
	await pressButton(/Tap the time/);
	await typeText("Minutes, or h:mm", "20");

	await pressBack();
	await openSheet(app);

	expect(screen.getByRole("timer")).toHaveTextContent("20:00");
});

test("keeps the editor's edits when the discard prompt is declined", async () => {
	const { services } = await openNewHobbyEditor();
	services.requestConfirmation.mockResolvedValue(false);
	await typeText("Name", "Guitar");

	await pressBack();

	expect(services.requestConfirmation).toHaveBeenCalledTimes(1);
	expect(screen.getByLabelText("Name")).toHaveDisplayValue("Guitar");
});

test("returns from the session picker to the camera", async () => {
	await renderApp({ hobbies: [HOBBY], launchUrl: CAMERA_URL });
	await pressButton("Attaching to Guitar. Change");

	await pressBack();

	expect(screen.getByRole("button", { name: "Take photo" })).toBeOnTheScreen();
});

test("leaves the app from Home", async () => {
	await renderApp();

	await pressBack();

	expect(exitApp).toHaveBeenCalledTimes(1);
});
