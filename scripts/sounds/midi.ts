import sortBy from "lodash/sortBy";

export type Note = { pitch: number; velocity: number; startSec: number; endSec: number };
/** Zero-based General MIDI numbers. Channel 9 is percussion. */
export type Instrument = { channel: number; program: number };

const NOTE_OFF = 0x80;
const NOTE_ON = 0x90;
const PROGRAM_CHANGE = 0xc0;
const END_OF_TRACK = [0xff, 0x2f, 0];
/** Format 0, one track, 512 ticks per beat. The default tempo is 2 beats per second. */
const HEADER = [0, 0, 0, 1, 2, 0];
const TICKS_PER_SEC = 1024;
const RELEASE_SEC = 4;

function encodeVariableLength(value: number): number[] {
	const bytes = [value & 0x7f];
	for (let remainder = value >> 7; remainder > 0; remainder >>= 7) {
		bytes.unshift(0x80 | (remainder & 0x7f));
	}
	return bytes;
}

function encodeChunk(type: string, bytes: number[]): Buffer {
	const length = Buffer.alloc(4);
	length.writeUInt32BE(bytes.length);
	return Buffer.concat([Buffer.from(type), length, Buffer.from(bytes)]);
}

/** Ends `note` at the next note of the same pitch, which its note-off would otherwise stop. */
function getNoteOffSec(note: Note, notes: Note[]): number {
	const laterNotes = notes.filter(
		({ pitch, startSec }) => pitch === note.pitch && startSec > note.startSec,
	);
	return Math.min(note.endSec, ...laterNotes.map(({ startSec }) => startSec));
}

/** Returns a Standard MIDI File that ends RELEASE_SEC after its last note. */
export function encodeMidi({ channel, program }: Instrument, notes: Note[]): Buffer {
	const events = sortBy(notes, "startSec").flatMap((note) => [
		{ timeSec: note.startSec, message: [NOTE_ON | channel, note.pitch, Math.round(note.velocity)] },
		{ timeSec: getNoteOffSec(note, notes), message: [NOTE_OFF | channel, note.pitch, 0] },
	]);
	const track = [0, PROGRAM_CHANGE | channel, program];
	let previousTick = 0;
	for (const { timeSec, message } of sortBy(events, "timeSec")) {
		const tick = Math.round(timeSec * TICKS_PER_SEC);
		track.push(...encodeVariableLength(tick - previousTick), ...message);
		previousTick = tick;
	}
	track.push(...encodeVariableLength(RELEASE_SEC * TICKS_PER_SEC), ...END_OF_TRACK);
	return Buffer.concat([encodeChunk("MThd", HEADER), encodeChunk("MTrk", track)]);
}
