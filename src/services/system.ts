import type { ComponentType } from "react";

/** The part of AsyncStorage that the app uses. */
export type KeyValueStorage = {
	getAllKeys: () => Promise<readonly string[]>;
	getItem: (key: string) => Promise<string | null>;
	multiGet: (keys: readonly string[]) => Promise<readonly [string, string | null][]>;
	setItem: (key: string, value: string) => Promise<void>;
	removeItem: (key: string) => Promise<void>;
	multiRemove: (keys: readonly string[]) => Promise<void>;
};

export type Unsubscribe = () => void;

/** Writes an unexpected error to the phone's log. A network failure is expected. */
export type ReportError = (error: unknown) => void;

export type Lifecycle = {
	subscribeToForeground: (listener: () => void) => Unsubscribe;
	isInForeground: () => boolean;
	/** True if the phone has left the time zone in which the JavaScript runtime started. */
	hasTimeZoneChanged: () => boolean;
	reloadApp: () => Promise<void>;
	openSystemSettings: () => Promise<void>;
	/** Opens `url` in the browser. */
	openWebPage: (url: string) => Promise<void>;
	/** Returns the installed version and build number, as in "1.1.0 (7)". */
	getAppVersion: () => string;
};

export type ConfirmationRequest = {
	title: string;
	message: string;
	confirmLabel: string;
	cancelLabel: string;
};

export type DateTimeFieldProps = {
	mode: "date" | "time";
	label: string;
	value: Date;
	maximumDate?: Date;
	onChange: (value: Date) => void;
};

export type SystemServices = {
	storage: KeyValueStorage;
	lifecycle: Lifecycle;
	getNow: () => Date;
	createId: () => string;
	reportError: ReportError;
	/** Shows a system dialog for a destructive action. Resolves to true if the user confirms. */
	requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
	shareCsvFile: (fileName: string, text: string) => Promise<void>;
	playHaptic: () => void;
	/** Sets the color scheme of system dialogs and pickers. */
	setAppearance: (appearance: "system" | "light" | "dark") => void;
	/** Calls `listener` with the URL that launched the app, if any, and with each later one. */
	subscribeToUrls: (listener: (url: string) => void) => void;
	DateTimeField: ComponentType<DateTimeFieldProps>;
};
