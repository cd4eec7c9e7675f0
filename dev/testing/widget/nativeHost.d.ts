// The exports that nativeHost.ios.ts and nativeHost.android.ts share. Each replaces the native
// module of its platform's widget library, so it must be imported before the device widget service.

export type DisplayOptions = { size?: "medium" | "large"; colorScheme?: "light" | "dark" };

export type DisplayedWidget = {
	texts: string[];
	/** By accessibility label. */
	urls: Record<string, string>;
	/** The accessibility labels of the controls that are not links. */
	controlLabels: string[];
	backgroundColor: string;
	/** Presses the control with the accessibility label `label`, which must not be a link. */
	pressControl: (label: string) => Promise<void>;
};

/** Returns what the home screen shows at the current time. */
export function displayWidget(options?: DisplayOptions): Promise<DisplayedWidget>;
