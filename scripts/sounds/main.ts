import { existsSync } from "node:fs";
import { renderBirds } from "./tracks/birds";
import { renderLofi } from "./tracks/lofi";
import { renderPiano } from "./tracks/piano";
import { renderRain } from "./tracks/rain";
import { renderRiver } from "./tracks/river";
import { writeTrack } from "./writeTrack";

const RENDERERS = {
	rain: renderRain,
	river: renderRiver,
	birds: renderBirds,
	lofi: renderLofi,
	piano: renderPiano,
};

const soundfontPath = process.env.SOUNDFONT_PATH ?? "";
if (!existsSync(soundfontPath)) {
	console.error(`SOUNDFONT_PATH must be the path of FluidR3_GM.sf2, received "${soundfontPath}".`);
	process.exit(1);
}

for (const [name, renderTrack] of Object.entries(RENDERERS)) {
	const outputPath = `assets/sounds/${name}.wav`;
	writeTrack(renderTrack(soundfontPath), outputPath);
	console.log(`Wrote ${outputPath}`);
}
