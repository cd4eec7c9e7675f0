import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { chromium, type Page } from "@playwright/test";
import { findChromium } from "../findChromium";
import { runProgram } from "../sounds/runProgram";
import { SAMPLE_RATE_HZ } from "../sounds/signal";
import { drawPottery } from "./drawPottery";
import { drawSketch } from "./drawSketch";
import { POTTERY_SCENES, SHELF_SCENE } from "./potteryScenes";
import { PICTURE_SIZE } from "./svg";
import { type Performance, synthesizeGuitar } from "./synthesizeGuitar";

const OUTPUT_DIRECTORY = "dev/demo/media";
const OUTPUT_ARGS = ["-movflags", "+faststart", "-bitexact", "-y"];

const SKETCH_SKILLS = { "pear-1": 0, "pear-2": 0.35, "pear-3": 0.65, "pear-4": 1 };
const PERFORMANCES: Record<string, Performance> = {
	"first-chords": { tempoBpm: 54, maxDelaySec: 0.3 },
	chords: { tempoBpm: 72, maxDelaySec: 0.015 },
};

async function renderPicture(page: Page, svg: string, outputPath: string): Promise<void> {
	await page.setContent(`<style>body { margin: 0; overflow: hidden }</style>${svg}`);
	await page.screenshot({ path: outputPath, quality: 82 });
}

/** Writes five seconds of video that pan across `svg` from left to right. */
async function renderVideo(page: Page, svg: string, outputPath: string): Promise<void> {
	const tempDirectory = mkdtempSync(path.join(tmpdir(), "whittle-demo-"));
	const picturePath = path.join(tempDirectory, "picture.jpg");
	try {
		await renderPicture(page, svg, picturePath);
		const inputArgs = ["-loop", "1", "-t", "5", "-i", picturePath];
		const videoArgs = ["-vf", "crop=540:540:t*52:150,format=yuv420p", "-c:v", "libx264"];
		runProgram("ffmpeg", [...inputArgs, ...videoArgs, ...OUTPUT_ARGS, outputPath]);
	} finally {
		rmSync(tempDirectory, { recursive: true });
	}
}

function renderMemo(signal: Float32Array, outputPath: string): void {
	const inputArgs = ["-f", "f32le", "-ar", `${SAMPLE_RATE_HZ}`, "-ac", "1", "-i", "-"];
	runProgram("ffmpeg", [...inputArgs, "-b:a", "40k", ...OUTPUT_ARGS, outputPath], signal);
}

async function renderDemoMedia(): Promise<void> {
	for (const [name, performance] of Object.entries(PERFORMANCES)) {
		renderMemo(synthesizeGuitar(performance), `${OUTPUT_DIRECTORY}/${name}.m4a`);
	}

	const browser = await chromium.launch({ executablePath: findChromium() });
	const page = await browser.newPage({ viewport: { width: PICTURE_SIZE, height: PICTURE_SIZE } });
	for (const [name, scene] of Object.entries(POTTERY_SCENES)) {
		await renderPicture(page, drawPottery(scene), `${OUTPUT_DIRECTORY}/${name}.jpg`);
	}
	for (const [name, skill] of Object.entries(SKETCH_SKILLS)) {
		await renderPicture(page, drawSketch(skill), `${OUTPUT_DIRECTORY}/${name}.jpg`);
	}
	await renderVideo(page, drawPottery(SHELF_SCENE), `${OUTPUT_DIRECTORY}/shelf.mp4`);
	await browser.close();
}

void renderDemoMedia();
