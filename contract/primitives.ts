import { z } from "zod";

/** Counts Unicode code points, so that a limit means the same in every script. */
export function countCharacters(text: string): number {
	return Array.from(text).length;
}

/** Removes NUL characters and unpaired surrogates, which PostgreSQL cannot store as text. */
export function removeUnstorableCharacters(text: string): string {
	return text.replace(/[\0\uD800-\uDFFF]/gu, "");
}

export const textSchema = z
	.string()
	.refine(
		(text) => text === removeUnstorableCharacters(text),
		"must not contain NUL characters or unpaired surrogates",
	);

/** PostgreSQL has no year 0, and its driver reads the years below 100 as two-digit years. */
const FOUR_DIGIT_YEAR_PATTERN = /^[1-9]/;
const YEAR_MESSAGE = "must have a year from 1000 to 9999";

export const idSchema = z.uuid().lowercase();
export const calendarDateSchema = z.iso.date().regex(FOUR_DIGIT_YEAR_PATTERN, YEAR_MESSAGE);
export const instantSchema = z.iso
	.datetime({ precision: 3 })
	.regex(FOUR_DIGIT_YEAR_PATTERN, YEAR_MESSAGE);
export const timeOfDaySchema = z.iso.time({ precision: -1 });
export const weekdaySchema = z.literal([1, 2, 3, 4, 5, 6, 7]);

/** `YYYY-MM-DD` in the phone's time zone when written. String order is chronological order. */
export type CalendarDate = string;
/** The output of `Date.toISOString`. String order is chronological order. */
export type Instant = string;
/** `HH:mm` on the 24-hour clock. */
export type TimeOfDay = string;
/** Monday is 1 and Sunday is 7. */
export type Weekday = z.infer<typeof weekdaySchema>;
