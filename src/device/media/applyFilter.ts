import { ImageFormat, Skia } from "@shopify/react-native-skia";
import type { Filter } from "@/domain/media/filters";

const JPEG_QUALITY = 90;

/** The Rec. 709 luma weights, as in the `grayscale` style of the live preview. */
const LUMA_ROW = [0.2126, 0.7152, 0.0722, 0, 0];
const GRAYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];

/** Returns `imageBytes` as a JPEG on a white background, with `filter` applied. */
export function applyFilter(imageBytes: Uint8Array, { isMonochrome, tint }: Filter): Uint8Array {
	const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(imageBytes));
	const surface = image && Skia.Surface.Make(image.width(), image.height());
	if (!image || !surface) {
		throw new Error(`imageBytes (${imageBytes.length} bytes) could not be decoded and drawn`);
	}

	const canvas = surface.getCanvas();
	canvas.clear(Skia.Color("white"));
	const imagePaint = Skia.Paint();
	if (isMonochrome) {
		imagePaint.setColorFilter(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX));
	}
	canvas.drawImage(image, 0, 0, imagePaint);
	if (tint) {
		const tintPaint = Skia.Paint();
		tintPaint.setColor(Skia.Color(tint.color));
		tintPaint.setAlphaf(tint.opacity);
		canvas.drawPaint(tintPaint);
	}

	const snapshot = surface.makeImageSnapshot();
	const jpegBytes = snapshot.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY);
	// Each holds about 20 MB of native memory until it is disposed or collected.
	[snapshot, surface, image].forEach((resource) => resource.dispose());
	return jpegBytes;
}
