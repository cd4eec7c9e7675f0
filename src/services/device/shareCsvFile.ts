import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { EXPORT_DIRECTORY_NAME } from "./media/fileService";

export async function shareCsvFile(fileName: string, text: string): Promise<void> {
	const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, fileName);
	file.create({ intermediates: true, overwrite: true });
	file.write(text);
	await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
