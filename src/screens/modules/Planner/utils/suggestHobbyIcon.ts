import deburr from "lodash/deburr";
import type { HobbyIconName } from "@/theme/hobbyIcons";

/** The first match applies, so "Electric guitar" precedes "Guitar" and "Songwriting" "Writing". */
const ICON_PATTERNS: readonly [HobbyIconName, RegExp][] = [
	["violin", /\b(violin|viola|cello|fiddl|double bass)/],
	["guitar-electric", /\b(electric guitar|bass\b)/],
	["guitar-acoustic", /\b(guitar|uk[eu]|banjo|mandolin)/],
	["piano", /\b(piano|keyboard|keys\b|organ\b|synth|accordion)/],
	["saxophone", /\b(sax|clarinet|oboe|bassoon)/],
	["trumpet", /\b(trumpet|trombone|horn|cornet|tuba|brass)/],
	["drum", /\b(drum|percussion|cajon|djembe)/],
	["microphone-variant", /\b(sing(ing)?\b|vocal|voice|choir|rap\b|podcast|stand.?up)/],
	["music-clef-treble", /\b(music|song|compos(e|i)|flute|harp|harmonica|ear training|dj)/],
	["tablet", /\b(digital|pixel|procreate|3d|graphic|animat)/],
	["pot-mix", /\b(potter|ceramic|clay|sculpt|wheel)/],
	["sheep", /\b(knit|crochet|yarn|wool|weav|macrame|felt|spinning)/],
	["embroidery-hoop", /\b(embroider|(cross)?stitch|needle|tapestr)/],
	["thread-spool", /\b(sew|quilt|dressmak|tailor|mend|patchwork)/],
	["carving-knife", /\b(whittl|(wood)?carv|lino|leather)/],
	["hand-saw", /\b(wood|carpent|joinery|furniture|diy)/],
	["content-cut", /\b(scrapbook|collage|origami|paper|bookbind)/],
	["diamond-stone", /\b(jewel|bead|silversmith|goldsmith)/],
	["brush", /\b(water ?colou?r|calligraph|lettering|miniature|ink\b)/],
	["draw", /\b(sketch|draw|doodl|illustrat|comic|manga|cartoon)/],
	["camera", /\b(photo|camera|darkroom)/],
	["palette", /\b(paint|art\b|oils?\b|acrylic|gouache|colou?ring)/],
	["movie-open", /\b(film|video|movie|vlog)/],
	["typewriter", /\b(novel|screenwrit|blog|fiction)/],
	["fountain-pen-tip", /\b(writ|journal|poe[mt]|diary|essay)/],
	["dance-ballroom", /\b(danc|ballet|salsa|tango)/],
	["drama-masks", /\b(acting|drama|theat|improv\b)/],
	["cupcake", /\b(bak(e|ing)|cake|bread|sourdough|pastr)/],
	["chef-hat", /\b(cook|recipe|cuisine)/],
	["flower", /\b(flower|flor(al|ist)|ikebana)/],
	["sprout", /\b(garden|plant|bonsai|allotment)/],
	["chess-knight", /\bchess/],
	["translate", /\b(language|spanish|french|german|italian|japanese|chinese|korean|arabic)/],
	["book-open-page-variant", /\b(read|book)/],
];

/** Returns the icon for the craft that `hobbyName` mentions, or null if it mentions none. */
export function suggestHobbyIcon(hobbyName: string): HobbyIconName | null {
	const normalizedName = deburr(hobbyName).toLowerCase().replace(/\s+/g, " ");
	const [icon] = ICON_PATTERNS.find(([, pattern]) => pattern.test(normalizedName)) ?? [];
	return icon ?? null;
}
