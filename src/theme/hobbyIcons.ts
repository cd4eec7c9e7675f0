import bookOpenPageVariant from "@iconify-icons/mdi/book-open-page-variant";
import brush from "@iconify-icons/mdi/brush";
import camera from "@iconify-icons/mdi/camera";
import chefHat from "@iconify-icons/mdi/chef-hat";
import chessKnight from "@iconify-icons/mdi/chess-knight";
import contentCut from "@iconify-icons/mdi/content-cut";
import creation from "@iconify-icons/mdi/creation";
import cupcake from "@iconify-icons/mdi/cupcake";
import danceBallroom from "@iconify-icons/mdi/dance-ballroom";
import diamondStone from "@iconify-icons/mdi/diamond-stone";
import dramaMasks from "@iconify-icons/mdi/drama-masks";
import draw from "@iconify-icons/mdi/draw";
import flower from "@iconify-icons/mdi/flower";
import fountainPenTip from "@iconify-icons/mdi/fountain-pen-tip";
import guitarAcoustic from "@iconify-icons/mdi/guitar-acoustic";
import guitarElectric from "@iconify-icons/mdi/guitar-electric";
import handSaw from "@iconify-icons/mdi/hand-saw";
import microphoneVariant from "@iconify-icons/mdi/microphone-variant";
import movieOpen from "@iconify-icons/mdi/movie-open";
import musicClefTreble from "@iconify-icons/mdi/music-clef-treble";
import palette from "@iconify-icons/mdi/palette";
import piano from "@iconify-icons/mdi/piano";
import saxophone from "@iconify-icons/mdi/saxophone";
import sprout from "@iconify-icons/mdi/sprout";
import tablet from "@iconify-icons/mdi/tablet";
import translate from "@iconify-icons/mdi/translate";
import trumpet from "@iconify-icons/mdi/trumpet";
import typewriter from "@iconify-icons/mdi/typewriter";
import violin from "@iconify-icons/mdi/violin";
import { CARVING_KNIFE, DRUM, EMBROIDERY_HOOP, THREAD_SPOOL, VASE, YARN } from "./drawnIcons";

/**
 * The icons in the order that the editor offers them. Hobbies store `name` and sync it to phones
 * with other releases, so a name never changes, even when its drawing does.
 */
export const HOBBY_ICONS = [
	{ name: "creation", drawing: creation },
	{ name: "guitar-acoustic", drawing: guitarAcoustic },
	{ name: "guitar-electric", drawing: guitarElectric },
	{ name: "piano", drawing: piano },
	{ name: "violin", drawing: violin },
	{ name: "saxophone", drawing: saxophone },
	{ name: "trumpet", drawing: trumpet },
	{ name: "drum", drawing: DRUM },
	{ name: "microphone-variant", drawing: microphoneVariant },
	{ name: "music-clef-treble", drawing: musicClefTreble },
	{ name: "dance-ballroom", drawing: danceBallroom },
	{ name: "drama-masks", drawing: dramaMasks },
	{ name: "camera", drawing: camera },
	{ name: "movie-open", drawing: movieOpen },
	{ name: "draw", drawing: draw },
	{ name: "palette", drawing: palette },
	{ name: "brush", drawing: brush },
	{ name: "tablet", drawing: tablet },
	{ name: "fountain-pen-tip", drawing: fountainPenTip },
	{ name: "typewriter", drawing: typewriter },
	{ name: "book-open-page-variant", drawing: bookOpenPageVariant },
	{ name: "pot-mix", drawing: VASE },
	{ name: "sheep", drawing: YARN },
	{ name: "thread-spool", drawing: THREAD_SPOOL },
	{ name: "embroidery-hoop", drawing: EMBROIDERY_HOOP },
	{ name: "content-cut", drawing: contentCut },
	{ name: "carving-knife", drawing: CARVING_KNIFE },
	{ name: "hand-saw", drawing: handSaw },
	{ name: "diamond-stone", drawing: diamondStone },
	{ name: "chef-hat", drawing: chefHat },
	{ name: "cupcake", drawing: cupcake },
	{ name: "sprout", drawing: sprout },
	{ name: "flower", drawing: flower },
	{ name: "translate", drawing: translate },
	{ name: "chess-knight", drawing: chessKnight },
] as const;

export type HobbyIconName = (typeof HOBBY_ICONS)[number]["name"];

export const DEFAULT_HOBBY_ICON: HobbyIconName = "creation";

/** Returns the SVG of `iconName`, or of the default icon if only a newer release has that one. */
export function getHobbyIconSvg(iconName: string): string {
	const drawing = HOBBY_ICONS.find(({ name }) => name === iconName)?.drawing ?? creation;
	return `<svg viewBox="0 0 24 24">${drawing.body}</svg>`;
}
