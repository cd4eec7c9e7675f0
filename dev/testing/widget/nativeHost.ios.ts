import { createContext, runInContext } from "node:vm";
import { appGroup, toPropertyList } from "./fakeExpoWidgets";
import { listNodes } from "./listNodes";
import { readExtensionBundle } from "./readExtensionBundle";

const CONTENT_MARGINS = { top: 16, bottom: 16, leading: 16, trailing: 16 };

const extension = createContext();
runInContext(readExtensionBundle(), extension);

/** Emulates expo-widgets' EntryView.swift and patched AppIntent.swift, on its JavaScript runtime. */
export async function displayWidget({
	size = "medium",
	colorScheme = "light",
	iosVersion = 17,
} = {}) {
	const { timeline } = appGroup;
	const entry = timeline.findLast(({ timestamp }) => timestamp <= Date.now());
	const environment = {
		widgetFamily: size === "large" ? "systemLarge" : "systemMedium",
		widgetRenderingMode: "fullColor",
		colorScheme,
		timestamp: entry?.timestamp ?? Date.now(),
		...(iosVersion >= 17 && { widgetContentMargins: CONTENT_MARGINS }),
	};
	extension.Date = Date;
	extension.__expoWidgetLayout = runInContext(`(${appGroup.layout})`, extension);
	const root = extension.__expoWidgetRender(entry?.props ?? {}, environment);
	const nodes = listNodes(root);
	const findNodes = (type) => nodes.filter((node) => node.type === type);

	async function pressControl(label) {
		const { target } = findNodes("Button").find((node) => getLabel(node) === label).props;
		const changes = extension.__expoWidgetHandlePress(entry.props, { ...environment, target });
		for (const { props } of timeline.slice(timeline.indexOf(entry))) {
			Object.assign(props, toPropertyList(changes ?? {}));
		}
	}

	return {
		root,
		findNodes,
		texts: findNodes("TextView").flatMap(({ props }) => props.text || []),
		urls: Object.fromEntries(
			findNodes("LinkView").map((node) => [getLabel(node), node.props.destination]),
		),
		controlLabels: findNodes("Button").map(getLabel),
		backgroundColor: getModifier(root, "containerBackground")?.style.color,
		pressControl,
	};
}

export function getModifier(node, type) {
	return node.props.modifiers.find(({ $type }) => $type === type);
}

function getLabel(node) {
	return getModifier(node, "accessibilityLabel").label;
}
