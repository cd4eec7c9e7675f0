import { Dimensions, type TextProps } from "react-native";

const DEFAULT_BROWSER_FONT_SIZE = 16;

/** react-native-web sets this attribute on each TextInput and each outermost Text. */
const TEXT_SELECTOR = "[dir=auto]";

type Fiber = { return: Fiber | null; stateNode: unknown; memoizedProps: TextProps | null };

/**
 * Scales text by the browser's font size setting, as a phone does by its own. react-native-web
 * reports a constant `fontScale` of 1, and ignores `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function emulateFontScale(): void {
	const browserFontSize = parseFloat(getComputedStyle(document.documentElement).fontSize);
	const fontScale = browserFontSize / DEFAULT_BROWSER_FONT_SIZE;
	if (fontScale === 1) {
		return;
	}
	Dimensions.get("window").fontScale = fontScale;
	Dimensions.addEventListener("change", ({ window }) => {
		window.fontScale = fontScale;
	});
	const observer = new MutationObserver(() => scaleAllText(fontScale));
	observer.observe(document.body, { subtree: true, childList: true, characterData: true });
}

/** Sets the variables that the `data-scaled` rule in preview.css reads. */
function scaleAllText(fontScale: number): void {
	const elements = [
		...document.querySelectorAll<HTMLElement>(`${TEXT_SELECTOR}, ${TEXT_SELECTOR} span`),
	];
	elements.forEach((element) => element.removeAttribute("data-scaled"));
	const measurements = elements.map((element) => {
		const { fontSize, lineHeight } = getComputedStyle(element);
		return { element, fontSize, lineHeight };
	});
	for (const { element, fontSize, lineHeight } of measurements) {
		const scale = Math.min(fontScale, getMaxScale(element.closest(TEXT_SELECTOR) ?? element));
		element.style.setProperty("--font-size", `calc(${fontSize} * ${scale})`);
		element.style.setProperty("--line-height", `calc(${lineHeight} * ${scale})`);
		element.setAttribute("data-scaled", "");
	}
}

function getMaxScale(element: Element): number {
	const { allowFontScaling = true, maxFontSizeMultiplier } = readTextProps(element);
	return allowFontScaling ? (maxFontSizeMultiplier ?? Infinity) : 1;
}

/** These props never reach the DOM, so this reads the components between `element` and its parent. */
function readTextProps(element: Element): TextProps {
	const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
	let fiber: Fiber | null = fiberEntry?.[1] ?? null;
	let props: TextProps = {};
	while (fiber && fiber.stateNode !== element.parentElement) {
		props = { ...fiber.memoizedProps, ...props };
		fiber = fiber.return;
	}
	return props;
}
