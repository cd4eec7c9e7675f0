/**
 * Merges two concurrent edits of the note `base` by line. The result has each line that either edit
 * added, once, and lacks the lines of `base` that either removed.
 */
export function mergeNotes(base: string, earliest: string, latest: string): string {
	if (earliest === base || latest === base) {
		return earliest === base ? latest : earliest;
	}
	// An addition can depend on the text around it, so erasing the whole note yields to an edit.
	if (earliest === "" || latest === "") {
		return earliest || latest;
	}
	const baseLines = splitLines(base);
	const earliestLines = splitLines(earliest);
	const latestLines = splitLines(latest);
	const removedByLatest = subtractLines(baseLines, latestLines);
	const addedByEarliest = subtractLines(earliestLines, baseLines);
	const addedByLatest = subtractLines(latestLines, baseLines);
	return [
		...subtractLines(earliestLines, removedByLatest),
		...subtractLines(addedByLatest, addedByEarliest),
	].join("\n");
}

function splitLines(text: string): string[] {
	return text === "" ? [] : text.split("\n");
}

/** Removes one occurrence from `lines` for each of `removedLines`. */
function subtractLines(lines: string[], removedLines: string[]): string[] {
	const removalCounts = new Map<string, number>();
	for (const line of removedLines) {
		removalCounts.set(line, (removalCounts.get(line) ?? 0) + 1);
	}
	const remainingLines: string[] = [];
	for (const line of lines) {
		const removalCount = removalCounts.get(line) ?? 0;
		if (removalCount > 0) {
			removalCounts.set(line, removalCount - 1);
		} else {
			remainingLines.push(line);
		}
	}
	return remainingLines;
}
