import { Directory, File, Paths } from "expo-file-system";

const OWN_DIRECTORY_NAME = "Whittle";

/** The cache directories in which this app and its Expo modules write a user's content. */
export const TEMPORARY_DIRECTORY_NAMES = [
	OWN_DIRECTORY_NAME,
	"Camera",
	"ImagePicker",
	"ImageManipulator",
	"Audio",
	"ExpoAudio",
	"uploads",
];

/** Returns a file, not yet written, in a cache directory that `clearTemporaryFiles` deletes. */
export function getTemporaryFile(fileName: string): File {
	const directory = new Directory(Paths.cache, OWN_DIRECTORY_NAME);
	directory.create({ idempotent: true });
	return new File(directory, fileName);
}

export function isTemporaryUri(uri: string): boolean {
	return uri.startsWith(Paths.cache.uri);
}
