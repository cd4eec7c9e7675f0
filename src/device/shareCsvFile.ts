import { shareAsync } from "expo-sharing";
import { getTemporaryFile } from "./media/temporaryFiles";

export async function shareCsvFile(fileName: string, text: string): Promise<void> {
	const file = getTemporaryFile(fileName);
	file.create({ overwrite: true });
	file.write(text);
	await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
