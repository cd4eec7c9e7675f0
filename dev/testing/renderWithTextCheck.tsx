import { render, type RenderResult } from "@testing-library/react-native";
import { castArray } from "lodash";
import { Profiler, type ReactElement } from "react";

/**
 * Renders `element`, and logs an error after any update that leaves text outside a Text. A phone
 * does the same, and the test renderer does not.
 */
export function renderWithTextCheck(element: ReactElement) {
	let view: RenderResult | null = null;

	function checkTree() {
		castArray(view?.toJSON() ?? []).forEach((node) => reportRawText(node));
	}

	view = render(
		<Profiler id="text-check" onRender={checkTree}>
			{element}
		</Profiler>,
	);
	checkTree();
}

function reportRawText({ type, children }) {
	for (const child of children ?? []) {
		if (typeof child !== "string") {
			reportRawText(child);
		} else if (type !== "Text" && child !== "") {
			console.error(`The string "${child}" is a child of ${type}, and must be inside a Text`);
		}
	}
}
