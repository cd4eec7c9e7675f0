import { randomUUID } from "expo-crypto";
import { File, FileMode } from "expo-file-system";
import { SaveFormat } from "expo-image-manipulator";
import { type Filter, FILTERS } from "@/domain/media/filters";
import { reportError } from "../reportError";
import { applyFilter } from "./applyFilter";
import { saveResizedImage } from "./saveResizedImage";
import { getTemporaryFile } from "./temporaryFiles";

const MAX_PHOTO_SIZE_PX = 2560;
const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];

export async function processPhoto(uri: string, filter: Filter): Promise<string> {
	// Android's JPEG encoder makes transparent pixels black. So a source that can have any stays a
	// PNG until applyFilter has drawn it on white.
	const format = isJpegFile(new File(uri)) ? SaveFormat.JPEG : SaveFormat.PNG;
	const resizedFile = new File(await saveResizedImage(uri, MAX_PHOTO_SIZE_PX, format));
	if (format === SaveFormat.JPEG && filter === FILTERS.original) {
		return resizedFile.uri;
	}
	try {
		const filteredFile = getTemporaryFile(`${randomUUID()}.jpg`);
		filteredFile.write(applyFilter(await resizedFile.bytes(), filter));
		resizedFile.delete();
		return filteredFile.uri;
	} catch (error) {
		// The unfiltered photo is kept, so that the capture is not lost.
		reportError(error);
		return resizedFile.uri;
	}
}

function isJpegFile(file: File): boolean {
	const handle = file.open(FileMode.ReadOnly);
	try {
		const bytes = handle.readBytes(JPEG_SIGNATURE.length);
		return JPEG_SIGNATURE.every((byte, index) => bytes[index] === byte);
	} finally {
		handle.close();
	}
}
