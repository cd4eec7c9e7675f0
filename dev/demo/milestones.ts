import type { Media } from "@whittle/contract/records";

/** A file in dev/demo/media, which `npm run render:demo` generates. */
export type DemoFile = Pick<Media, "kind" | "durationSec"> & { fileName: string };

export type Milestone = {
	hobbyName: string;
	/** It goes to the hobby's last done session that is at least this old. */
	ageDays: number;
	note: string;
	/** Oldest first. */
	files: DemoFile[];
};

function describePhoto(name: string): DemoFile {
	return { fileName: `${name}.jpg`, kind: "photo", durationSec: null };
}

export const MILESTONES: Milestone[] = [
	{
		hobbyName: "Pottery",
		ageDays: 340,
		note: "My first pot that stayed on the wheel. It leans, but it holds water.",
		files: [describePhoto("first-pot")],
	},
	{
		hobbyName: "Pottery",
		ageDays: 270,
		note: "Meant to be a vase. It is a bowl now.",
		files: [describePhoto("first-bowl")],
	},
	{
		hobbyName: "Pottery",
		ageDays: 180,
		note: "The first handle that survived the kiln.",
		files: [describePhoto("mug")],
	},
	{
		hobbyName: "Pottery",
		ageDays: 80,
		note: "Three cups that almost match, one in each glaze.",
		files: [describePhoto("cups")],
	},
	{
		hobbyName: "Pottery",
		ageDays: 12,
		note: "Everything from the last firing, together on the shelf.",
		files: [{ fileName: "shelf.mp4", kind: "video", durationSec: 5 }],
	},
	{
		hobbyName: "Pottery",
		ageDays: 1,
		note: "Centred the clay on the second try. The teal glaze ran less than I feared.",
		files: ["jug", "vase", "bowls"].map(describePhoto),
	},
	{
		hobbyName: "Sketching",
		ageDays: 350,
		note: "A pear, supposedly. I will draw one every few months.",
		files: [describePhoto("pear-1")],
	},
	{
		hobbyName: "Sketching",
		ageDays: 240,
		note: "The pear again. Lighter lines, and a first go at shading.",
		files: [describePhoto("pear-2")],
	},
	{
		hobbyName: "Sketching",
		ageDays: 120,
		note: "Hatching that follows the curve. It sits on the table now.",
		files: [describePhoto("pear-3")],
	},
	{
		hobbyName: "Sketching",
		ageDays: 5,
		note: "The pear once more. I could almost pick this one up.",
		files: [describePhoto("pear-4")],
	},
	{
		hobbyName: "Guitar",
		ageDays: 330,
		note: "Got through all four chords without stopping.",
		files: [{ fileName: "first-chords.m4a", kind: "audio", durationSec: 16 }],
	},
	{
		hobbyName: "Guitar",
		ageDays: 1,
		note: "Bridge is clean at 72. Next time: 80 bpm.",
		files: [{ fileName: "chords.m4a", kind: "audio", durationSec: 12 }],
	},
	{ hobbyName: "Writing", ageDays: 8, note: "Finished the second chapter.", files: [] },
];
