import type { MediaKind } from "@whittle/contract/records";
import { removeVideoMetadata } from "@whittle/contract/video/removeVideoMetadata";
import { type Filter, FILTERS } from "@/domain/media/filters";
import { throwUnreadableMediaError } from "@/domain/media/UnreadableMediaError";
import { createFakeRandomAccessFile } from "@dev/fakes/createFakeRandomAccessFile";

export async function processPhoto(uri: string, filter: Filter): Promise<string> {
	return drawJpeg(await (await fetch(uri)).blob(), filter);
}

export async function processVideo(uri: string): Promise<string> {
	const blob = await (await fetch(uri)).blob();
	const bytes = new Uint8Array(await blob.arrayBuffer());
	removeVideoMetadata(createFakeRandomAccessFile(bytes));
	return URL.createObjectURL(new Blob([bytes], { type: blob.type }));
}

export async function createThumbnail(uri: string, kind: MediaKind): Promise<string> {
	if (kind === "photo") {
		return uri;
	}
	const video = document.createElement("video");
	await new Promise((resolve, reject) =>
		Object.assign(video, { src: uri, currentTime: 0.01, onseeked: resolve, onerror: reject }),
	).catch(throwUnreadableMediaError);
	return drawJpeg(video, FILTERS.original);
}

export async function drawJpeg(
	source: ImageBitmapSource,
	{ isMonochrome, tint }: Filter,
): Promise<string> {
	const image = await createImageBitmap(source).catch(throwUnreadableMediaError);
	const canvas = new OffscreenCanvas(image.width, image.height);
	const context = canvas.getContext("2d") as OffscreenCanvasRenderingContext2D;
	context.fillStyle = "white";
	context.fillRect(0, 0, image.width, image.height);
	context.filter = isMonochrome ? "grayscale(1)" : "none";
	context.drawImage(image, 0, 0);
	if (tint) {
		Object.assign(context, { filter: "none", fillStyle: tint.color, globalAlpha: tint.opacity });
		context.fillRect(0, 0, image.width, image.height);
	}
	return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg" }));
}
