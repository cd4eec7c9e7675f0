import { File, Paths } from "expo-file-system";
import nativeSharing from "expo-sharing/build/SharingNativeModule";
import { fileService } from "./fileService";
import { shareFile } from "./shareFile";

const openShareSheet = jest.spyOn(nativeSharing, "shareAsync");
const storedFile = new File(Paths.document, "stored.m4a");

async function shareStoredFile() {
	storedFile.write("audio");
	await shareFile(storedFile.uri, "whittle-2027-03-01");
	return new File(openShareSheet.mock.lastCall[0]);
}

test("the share sheet gets a copy with the base name and the source's extension", async () => {
	const sharedFile = await shareStoredFile();

	expect([sharedFile.name, await sharedFile.text()]).toEqual(["whittle-2027-03-01.m4a", "audio"]);
});

test("one file can be shared twice", async () => {
	await shareStoredFile();

	await expect(shareFile(storedFile.uri, "whittle-2027-03-01")).resolves.toBeUndefined();
});

test("clearTemporaryFiles deletes the copy", async () => {
	const sharedFile = await shareStoredFile();

	fileService.clearTemporaryFiles();

	expect(sharedFile.exists).toBe(false);
});
