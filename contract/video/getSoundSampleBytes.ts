import { getFourCc } from "./boxes";
import { UnsupportedVideoError } from "./UnsupportedVideoError";

/** The offsets of the fields of a QuickTime sound description, in the content of its stsd box. */
const OFFSETS = {
	format: 12,
	version: 24,
	version0: { channelCount: 32, bitsPerChannel: 34 },
	version1: { samplesPerPacket: 44, packetBytes: 52 },
	version2: { samplesPerPacket: 76, packetBytes: 72 },
};

const PCM_FORMATS = ["NONE", "raw ", "twos", "sowt"];
/** These declare 16 bits per channel, and store 8. */
const COMPANDED_FORMATS = ["alaw", "ulaw"];

/** Returns the size of one sample of all channels, which is fractional for a compressed format. */
export function getSoundSampleBytes(description: DataView): number {
	const version = description.getUint16(OFFSETS.version);
	if (version > 0) {
		const { packetBytes, samplesPerPacket } = version === 1 ? OFFSETS.version1 : OFFSETS.version2;
		return description.getUint32(packetBytes) / description.getUint32(samplesPerPacket);
	}

	const format = getFourCc(description, OFFSETS.format);
	const channelCount = description.getUint16(OFFSETS.version0.channelCount);
	if (PCM_FORMATS.includes(format)) {
		return (channelCount * description.getUint16(OFFSETS.version0.bitsPerChannel)) / 8;
	}
	if (COMPANDED_FORMATS.includes(format)) {
		return channelCount;
	}
	throw new UnsupportedVideoError(`the sample size of the sound format "${format}" is unknown`);
}
