import { getLocales } from "expo-localization";
import { I18n } from "i18n-js";
import { en } from "./en";

type Message = string | { one: string; other: string };

/** The dotted path of every message in a dictionary. */
type MessagePath<Dictionary> = {
	[Key in keyof Dictionary & string]: Dictionary[Key] extends Message
		? Key
		: `${Key}.${MessagePath<Dictionary[Key]>}`;
}[keyof Dictionary & string];

export type TextKey = MessagePath<typeof en>;

const i18n = new I18n({ en }, { locale: getLocales()[0].languageTag, enableFallback: true });

// The default makes one pass per placeholder, and would expand a placeholder in a user's text.
i18n.interpolate = (_i18n, message, values) =>
	message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));

/** Returns the message `key` in the phone's language. `values.count` selects a plural form. */
export function getText(key: TextKey, values?: Record<string, string | number>): string {
	return i18n.t(key, values);
}
