import { buildHobbies } from "@dev/testing/widget/buildHobbies";
import { listNodes } from "@dev/testing/widget/listNodes";
import {
	clearDrawnWidgets,
	displayWidget,
	getDrawnWidget,
	runWidgetTask,
} from "@dev/testing/widget/nativeHost.android";
import { createClosedApp, createWidgetApp } from "@dev/testing/widget/widgetApp";

const MONDAY_MORNING = "2027-03-01T09:00";
const hobbies = buildHobbies({ Guitar: [1, 2], Sketching: [1], Pottery: [1] });

beforeEach(() => jest.useFakeTimers());

test("the open app draws each widget in the layout for its height", async () => {
	await createWidgetApp().openApp(MONDAY_MORNING, { hobbies });

	expect(getDrawnWidget({ size: "medium" }).texts[0]).toBe("Today · 0 of 3");
	expect(getDrawnWidget({ size: "large" }).texts[0]).toBe("Next few days");
});

test("a widget added while the plan is unchanged is drawn", async () => {
	await createWidgetApp().openApp(MONDAY_MORNING, { hobbies });
	clearDrawnWidgets();

	await runWidgetTask("WIDGET_ADDED");

	expect(getDrawnWidget().texts).toContain("Guitar");
});

test("the medium widget shows the date and all of today's sessions", async () => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	expect((await displayWidget()).texts).toEqual([
		"Today · 0 of 3",
		"Mon 1 Mar",
		"Guitar",
		"Sketching",
		"Pottery",
		"Tue Guitar",
	]);
});

test("a completion in one widget redraws the other", async () => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	await getDrawnWidget({ size: "large" }).pressControl("Mark Guitar done");

	expect(getDrawnWidget({ size: "medium" }).texts[0]).toBe("Today · 1 of 3");
});

test("an update after five weeks with the app closed generates the current plan", async () => {
	await createClosedApp(MONDAY_MORNING, { hobbies });
	jest.setSystemTime(new Date("2027-04-05T09:00"));

	const { texts } = await displayWidget();

	expect(texts.slice(0, 2)).toEqual(["Today · 0 of 3", "Mon 5 Apr"]);
});

test("the title and the footer open Home", async () => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	expect((await displayWidget()).urls).toMatchObject({
		"Today · 0 of 3 · Mon 1 Mar": "whittle://home",
		"Tue Guitar": "whittle://home",
	});
});

test("the camera button is the only click target outside a list", async () => {
	await createClosedApp(MONDAY_MORNING, { hobbies });

	const nodes = listNodes((await displayWidget()).root);

	const listedNodes = nodes.filter(({ type }) => type === "ListWidget").flatMap(listNodes);
	const targets = nodes.filter((node) => node.props.clickAction && !listedNodes.includes(node));
	expect(targets.map(({ props }) => props.accessibilityLabel)).toEqual(["Open the camera"]);
});
