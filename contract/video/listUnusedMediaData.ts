import sortBy from "lodash/sortBy";
import sortedIndex from "lodash/sortedIndex";
import sumBy from "lodash/sumBy";
import { type Box, findBoxes, getRootBox } from "./boxes";
import type { ByteRange, RandomAccessFile } from "./randomAccessFile";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

/** Lists the content of the mdat boxes that is outside `sampleRanges`. */
export function listUnusedMediaData(
	file: RandomAccessFile,
	sampleRanges: ByteRange[],
): ByteRange[] {
	const ranges = sortBy(sampleRanges, "offset").filter(
		({ offset, endOffset }) => endOffset !== offset,
	);
	const offsets = ranges.map(({ offset }) => offset);
	const groups = findBoxes(file, getRootBox(file), ["mdat"]).map((box) => ({
		box,
		containedRanges: ranges
			.slice(sortedIndex(offsets, box.contentOffset), sortedIndex(offsets, box.endOffset))
			.filter(({ endOffset }) => endOffset <= box.endOffset),
	}));

	const containedCount = sumBy(groups, ({ containedRanges }) => containedRanges.length);
	if (ranges.length === 0 || containedCount < ranges.length) {
		throw new UnsupportedVideoError(
			`file must have video or sound samples, all in mdat boxes, which contain ${containedCount} of ${ranges.length} ranges`,
		);
	}
	return groups.flatMap(({ box, containedRanges }) => listGaps(box, containedRanges));
}

/** `sortedRanges` can overlap. */
function listGaps(box: Box, sortedRanges: ByteRange[]): ByteRange[] {
	const gaps: ByteRange[] = [];
	let gapOffset = box.contentOffset;
	for (const { offset, endOffset } of sortedRanges) {
		if (gapOffset < offset) {
			gaps.push({ offset: gapOffset, endOffset: offset });
		}
		gapOffset = Math.max(gapOffset, endOffset);
	}
	return [...gaps, { offset: gapOffset, endOffset: box.endOffset }];
}
