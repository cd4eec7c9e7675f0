import type { Pot, PotteryScene } from "./drawPottery";

const RAW_CLAY = "#A3968A";
const TERRACOTTA = "#C9673A";
const CREAM = "#EFE6D2";
const TEAL = "#4C9296";
const OLIVE = "#7D8448";
const COBALT = "#41609F";
const DARK_CLAY = "#4A3226";

const VASE: Pot = {
	x: 400,
	height: 420,
	profile: [78, 122, 150, 158, 138, 78, 42, 58],
	glazes: [
		[0, TERRACOTTA],
		[0.42, CREAM],
		[0.435, TERRACOTTA],
		[0.48, CREAM],
		[0.495, TERRACOTTA],
	],
	innerColor: DARK_CLAY,
};

const JUG: Pot = {
	x: 370,
	height: 400,
	profile: [100, 138, 142, 116, 90, 104],
	glazes: [
		[0, TERRACOTTA],
		[0.2, CREAM],
	],
	innerColor: CREAM,
	hasHandle: true,
};

const BOWL: Pot = {
	x: 400,
	height: 200,
	profile: [95, 160, 212, 244, 262, 270],
	glazes: [
		[0, RAW_CLAY],
		[0.08, TEAL],
		[0.96, CREAM],
	],
	innerColor: CREAM,
};

function scalePot(pot: Pot, scale: number): Pot {
	return {
		...pot,
		height: Math.round(pot.height * scale),
		profile: pot.profile.map((radius) => radius * scale),
	};
}

/** By file name, from a beginner's first pot to the work of a year later. */
export const POTTERY_SCENES: Record<string, PotteryScene> = {
	"first-pot": {
		wallColor: "#D5D0C8",
		pots: [
			{
				x: 380,
				height: 230,
				profile: [150, 160, 138, 150],
				glazes: [[0, RAW_CLAY]],
				innerColor: DARK_CLAY,
				unevenness: 20,
			},
		],
	},
	"first-bowl": {
		wallColor: "#E0D6C4",
		pots: [
			{
				x: 390,
				height: 190,
				profile: [120, 170, 190, 215],
				glazes: [
					[0, RAW_CLAY],
					[0.45, OLIVE],
				],
				innerColor: OLIVE,
				unevenness: 11,
			},
		],
	},
	mug: {
		wallColor: "#D3D9E2",
		pots: [
			{
				x: 360,
				height: 280,
				profile: [118, 130, 128, 132],
				glazes: [
					[0, RAW_CLAY],
					[0.22, COBALT],
				],
				innerColor: CREAM,
				unevenness: 5,
				hasHandle: true,
			},
		],
	},
	cups: {
		wallColor: "#E4D8CE",
		pots: [OLIVE, TEAL, COBALT].map((color, index) => ({
			x: 185 + index * 212,
			height: 215 + index * 8,
			profile: [58, 84, 94, 96],
			glazes: [
				[0, CREAM],
				[0.4, color],
			],
			innerColor: CREAM,
			unevenness: 1.5,
		})),
	},
	jug: { wallColor: "#DFC3BA", pots: [JUG] },
	vase: { wallColor: "#DECDB2", pots: [VASE] },
	bowls: {
		wallColor: "#BDCFCA",
		pots: [
			{ ...BOWL, x: 350, baseY: 530, height: 230 },
			{
				...scalePot(BOWL, 0.66),
				x: 545,
				baseY: 600,
				glazes: [
					[0, TERRACOTTA],
					[0.95, CREAM],
				],
			},
		],
	},
};

/** The picture that the video pans across. */
export const SHELF_SCENE: PotteryScene = {
	wallColor: "#CBD3C3",
	pots: [
		{ ...scalePot(JUG, 0.7), x: 160, baseY: 550 },
		{ ...scalePot(VASE, 0.8), x: 620, baseY: 550 },
		{ ...scalePot(BOWL, 0.52), x: 400, baseY: 610 },
	],
};
