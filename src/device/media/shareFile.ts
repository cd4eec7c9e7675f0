import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { getTemporaryFile } from "./temporaryFiles";

/** The copy stays until the next launch, because the receiving app can read it after the share. */
export async function shareFile(uri: string, baseName: string): Promise<void> {
	const source = new File(uri);
	const copy = getTemporaryFile(`${baseName}${source.extension}`);
	await source.copy(copy, { overwrite: true });
	await shareAsync(copy.uri, { mimeType: copy.type || undefined });
}
