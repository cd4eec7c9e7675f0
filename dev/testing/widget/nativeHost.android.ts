import { AppRegistry, Image, NativeModules } from "react-native";
import { WIDGET_SIZES } from "@dev/widget/widgetVariant";
import { listNodes } from "./listNodes";

const WIDGET_INFOS = {
	medium: { widgetName: "PlanWidget", widgetId: 1, ...WIDGET_SIZES.android.medium },
	large: { widgetName: "PlanWidget", widgetId: 2, ...WIDGET_SIZES.android.large },
};

/** The light and dark output of the library's buildWidgetTree, by widget id. */
const drawnTrees = new Map();

NativeModules.AndroidWidget = {
	getWidgetInfo: async (name) =>
		Object.values(WIDGET_INFOS).filter(({ widgetName }) => widgetName === name),
	drawWidgetById: (trees, _name, widgetId) => drawnTrees.set(widgetId, trees),
};

let getHeadlessTask;

beforeEach(() => {
	clearDrawnWidgets();
	jest.spyOn(Image, "resolveAssetSource").mockReturnValue({ uri: "assets_logo" });
	jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation((_key, getTask) => {
		getHeadlessTask = getTask;
	});
});

export function clearDrawnWidgets() {
	drawnTrees.clear();
}

/** Runs the registered headless task with the data that RNWidgetProvider.java sends. */
export function runWidgetTask(widgetAction, size = "medium", clickData = {}) {
	return getHeadlessTask()({ ...WIDGET_INFOS[size], widgetAction, ...clickData });
}

/** Runs a periodic update, and returns what it drew. */
export async function displayWidget(options = {}) {
	await runWidgetTask("WIDGET_UPDATE", options.size);
	return getDrawnWidget(options);
}

export function getDrawnWidget({ size = "medium", colorScheme = "light" } = {}) {
	const root = drawnTrees.get(WIDGET_INFOS[size].widgetId)[colorScheme];
	const nodeProps = listNodes(root).map(({ props }) => props);
	const controls = nodeProps.filter(({ clickAction }) => clickAction && clickAction !== "OPEN_URI");

	function pressControl(label) {
		const { clickAction, clickActionData } = controls.find(
			({ accessibilityLabel }) => accessibilityLabel === label,
		);
		return runWidgetTask("WIDGET_CLICK", size, {
			clickAction,
			clickActionData: JSON.stringify(clickActionData),
		});
	}

	return {
		root,
		texts: nodeProps.flatMap(({ text }) => text || []),
		urls: Object.fromEntries(
			nodeProps
				.filter(({ clickAction }) => clickAction === "OPEN_URI")
				.map(({ accessibilityLabel, clickActionData }) => [
					accessibilityLabel,
					clickActionData.uri,
				]),
		),
		controlLabels: controls.map(({ accessibilityLabel }) => accessibilityLabel),
		backgroundColor: root.props.backgroundColor,
		pressControl,
	};
}
