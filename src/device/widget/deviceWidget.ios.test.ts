import { File } from "expo-file-system";
import { LIGHT_COLORS } from "@/theme/colors";
import { buildSession } from "@dev/testing/builders";
import { buildHobbies } from "@dev/testing/widget/buildHobbies";
import { displayWidget, getModifier } from "@dev/testing/widget/nativeHost.ios";
import { createClosedApp, createWidgetApp } from "@dev/testing/widget/widgetApp";
import { createWidgetService } from "./deviceWidget";

const MONDAY = "2027-03-01";
const MONDAY_MORNING = `${MONDAY}T09:00`;
const SESSION_ID = buildSession(MONDAY).id;
const hobbies = buildHobbies({ Guitar: [1], Sketching: [1], Pottery: [1] });

beforeEach(() => jest.useFakeTimers());

test("the placeholder renders bars from empty props", async () => {
	createWidgetApp();

	const { texts, findNodes } = await displayWidget();

	expect(findNodes("CapsuleView")).toHaveLength(3);
	expect(texts).toEqual([]);
});

describe("with three sessions today and the app closed", () => {
	let app;

	beforeEach(async () => {
		app = await createClosedApp(MONDAY_MORNING, { hobbies });
	});

	test("a completed row is replaced by a row that did not fit", async () => {
		await (await displayWidget()).pressControl("Mark Guitar done");

		expect((await displayWidget()).texts).toEqual([
			"Today · 1 of 3",
			"Sketching",
			"Pottery",
			"+1 more today",
		]);
	});

	test("a double press does not complete the row that moved into its position", async () => {
		const widget = await displayWidget();

		await widget.pressControl("Mark Guitar done");
		await widget.pressControl("Mark Guitar done");

		expect(Object.keys(await createWidgetService().readCompletions())).toEqual([SESSION_ID]);
	});

	test("a second completion keeps the first", async () => {
		await (await displayWidget()).pressControl("Mark Guitar done");
		await (await displayWidget()).pressControl("Mark Pottery done");

		expect((await displayWidget()).texts[0]).toBe("Today · 2 of 3");
	});

	test("opening the app removes the imported completions from the timeline", async () => {
		await (await displayWidget()).pressControl("Mark Guitar done");

		await app.openApp(`${MONDAY}T12:00`);

		expect(await createWidgetService().readCompletions()).toEqual({});
	});

	test("the area outside the links opens Home", async () => {
		const { root } = await displayWidget();

		expect(getModifier(root, "widgetURL").url).toBe("whittle://home");
	});

	test("the logo is copied to the file that the layout reads", async () => {
		const [logo] = (await displayWidget()).findNodes("ImageView");

		expect(new File(logo.props.uiImage).exists).toBe(true);
	});

	test("on iOS 16 a checkbox opens its session", async () => {
		const { urls, findNodes } = await displayWidget({ iosVersion: 16 });

		expect(findNodes("Button")).toEqual([]);
		expect(urls["Mark Guitar done"]).toBe(`whittle://session/${SESSION_ID}`);
	});

	test("on iOS 16 the layout draws its own background", async () => {
		const { root } = await displayWidget({ iosVersion: 16 });

		expect(getModifier(root, "background").style.color).toBe(LIGHT_COLORS.surface);
	});
});
