import type { MediaKind } from "@whittle/contract/records";
import { type Filter, FILTERS } from "@/domain/media/filters";

export async function processPhoto(uri: string, filter: Filter): Promise<string> {
	return drawJpeg(await (await fetch(uri)).blob(), filter);
}

export async function createThumbnail(uri: string, kind: MediaKind): Promise<string> {
	if (kind === "photo") {
		return uri;
	}
	const video = document.createElement("video");
	await new Promise((resolve, reject) =>
		Object.assign(video, { src: uri, currentTime: 0.01, onseeked: resolve, onerror: reject }),
	);
	return drawJpeg(video, FILTERS.original);
}

export async function drawJpeg(
	source: ImageBitmapSource,
	{ isMonochrome, tint }: Filter,
): Promise<string> {
	const image = await createImageBitmap(source);
	const canvas = new OffscreenCanvas(image.width, image.height);
	const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
	context.filter = isMonochrome ? "grayscale(1)" : "none";
	context.drawImage(image, 0, 0);
	if (tint) {
		Object.assign(context, { filter: "none", fillStyle: tint.color, globalAlpha: tint.opacity });
		context.fillRect(0, 0, image.width, image.height);
	}
	return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
}
