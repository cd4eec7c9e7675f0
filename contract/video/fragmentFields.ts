import sumBy from "lodash/sumBy";
import { getUint64 } from "./boxes";

// The tfhd and trun boxes start with 4 bytes of version and flags and one 4-byte field. Each later
// field is present only if its flag is set. The arrays below list those fields in their order.

const OPTIONAL_FIELDS_OFFSET = 8;
const SAMPLE_COUNT_OFFSET = 4;
const BASE_IS_MOOF_FLAG = 0x20000;

const HEADER_FIELDS = [
	{ name: "baseOffset", flag: 0x1, sizeBytes: 8 },
	{ name: "descriptionIndex", flag: 0x2, sizeBytes: 4 },
	{ name: "defaultDuration", flag: 0x8, sizeBytes: 4 },
	{ name: "defaultSize", flag: 0x10, sizeBytes: 4 },
] as const;
const RUN_FIELDS = [
	{ name: "dataOffset", flag: 0x1, sizeBytes: 4 },
	{ name: "firstSampleFlags", flag: 0x4, sizeBytes: 4 },
] as const;
/** These follow RUN_FIELDS, once for each sample. */
const SAMPLE_FIELDS = [
	{ name: "duration", flag: 0x100, sizeBytes: 4 },
	{ name: "size", flag: 0x200, sizeBytes: 4 },
	{ name: "flags", flag: 0x400, sizeBytes: 4 },
	{ name: "timeOffset", flag: 0x800, sizeBytes: 4 },
] as const;

type Field = { name: string; flag: number; sizeBytes: number };

type FragmentHeader = {
	baseOffset: number | null;
	/** True if the base is the start of the moof box when `baseOffset` is null. */
	isBaseMoof: boolean;
	defaultSampleBytes: number | null;
};

/** `dataOffset` is relative to the base offset. It is null if the run follows the previous one. */
type Run = { dataOffset: number | null; sizeBytes: number };

/** Parses the content of a tfhd box. */
export function parseFragmentHeader(content: DataView): FragmentHeader {
	const baseFieldOffset = findFieldOffset(content, HEADER_FIELDS, "baseOffset");
	const sizeFieldOffset = findFieldOffset(content, HEADER_FIELDS, "defaultSize");
	return {
		baseOffset: baseFieldOffset === null ? null : getUint64(content, baseFieldOffset),
		isBaseMoof: hasFlag(content, BASE_IS_MOOF_FLAG),
		defaultSampleBytes: sizeFieldOffset === null ? null : content.getUint32(sizeFieldOffset),
	};
}

/** Parses the content of a trun box. */
export function parseRun(content: DataView, defaultSampleBytes: number): Run {
	const dataFieldOffset = findFieldOffset(content, RUN_FIELDS, "dataOffset");
	return {
		dataOffset: dataFieldOffset === null ? null : content.getInt32(dataFieldOffset),
		sizeBytes: sumSampleSizes(content, defaultSampleBytes),
	};
}

function sumSampleSizes(content: DataView, defaultSampleBytes: number): number {
	const sampleCount = content.getUint32(SAMPLE_COUNT_OFFSET);
	const firstSizeOffset = findFieldOffset(content, [...RUN_FIELDS, ...SAMPLE_FIELDS], "size");
	if (firstSizeOffset === null) {
		return sampleCount * defaultSampleBytes;
	}
	const strideBytes = sumBy(listPresentFields(content, SAMPLE_FIELDS), "sizeBytes");
	let sizeBytes = 0;
	for (let index = 0; index < sampleCount; index++) {
		sizeBytes += content.getUint32(firstSizeOffset + index * strideBytes);
	}
	return sizeBytes;
}

/** Returns null if the field `name` is absent. */
function findFieldOffset<T extends Field>(
	content: DataView,
	fields: readonly T[],
	name: T["name"],
): number | null {
	const presentFields = listPresentFields(content, fields);
	const index = presentFields.findIndex((field) => field.name === name);
	return index === -1
		? null
		: OPTIONAL_FIELDS_OFFSET + sumBy(presentFields.slice(0, index), "sizeBytes");
}

function listPresentFields(content: DataView, fields: readonly Field[]): Field[] {
	return fields.filter(({ flag }) => hasFlag(content, flag));
}

function hasFlag(content: DataView, flag: number): boolean {
	return (content.getUint32(0) & flag) !== 0;
}
