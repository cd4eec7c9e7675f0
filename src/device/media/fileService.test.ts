import { File, Paths, UploadType } from "expo-file-system";
import { fileService } from "./fileService";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

const PATH = "media/user/photo.jpg";
const REQUEST = {
	url: "https://api.example.com/media",
	headers: { Authorization: "Bearer token" },
	path: PATH,
};

function createFile(directory, path) {
	const file = new File(directory, path);
	file.create({ intermediates: true, overwrite: true });
	return file;
}

afterEach(() => {
	jest.restoreAllMocks();
	fileService.deleteDirectory("media");
});

test("importFile moves a capture into a new directory under the documents", async () => {
	const capture = createFile(Paths.cache, "Camera/capture.jpg");

	await fileService.importFile(capture.uri, PATH);

	expect([capture.exists, new File(Paths.document, PATH).exists]).toEqual([false, true]);
});

test("listFilePaths returns relative paths and omits directories", () => {
	createFile(Paths.document, PATH);
	createFile(Paths.document, "media/user/thumbnails/photo.jpg");

	expect(fileService.listFilePaths("media/user")).toEqual([PATH]);
});

test("uploadFile hands the file to the native multipart upload", async () => {
	const upload = jest.spyOn(File.prototype, "upload").mockResolvedValue({ status: 200, body: "" });

	await fileService.uploadFile({ ...REQUEST, fields: { kind: "photo" } });

	expect(upload).toHaveBeenCalledWith(REQUEST.url, {
		uploadType: UploadType.MULTIPART,
		fieldName: "file",
		parameters: { kind: "photo" },
		headers: REQUEST.headers,
	});
});

test("a finished download is stored at its path", async () => {
	await fileService.downloadFile(REQUEST);

	expect(fileService.hasFile(PATH)).toBe(true);
});

test("an interrupted download leaves no partial file", async () => {
	const download = jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
		file.write("partial");
		throw new Error("connection reset");
	});

	await expect(fileService.downloadFile(REQUEST)).rejects.toThrow("connection reset");

	expect([fileService.hasFile(PATH), download.mock.lastCall[1].exists]).toEqual([false, false]);
});

test("deleteTemporaryFile deletes only inside the cache", () => {
	const files = [createFile(Paths.cache, "capture.jpg"), createFile(Paths.document, PATH)];

	files.forEach(({ uri }) => fileService.deleteTemporaryFile(uri));

	expect(files.map(({ exists }) => exists)).toEqual([false, true]);
});

test.each(["ImagePicker/picked.jpg", "Whittle/sessions.csv", "uploads/multipart-body"])(
	"clearTemporaryFiles deletes %s from the cache",
	(path) => {
		const file = createFile(Paths.cache, path);

		fileService.clearTemporaryFiles();

		expect(file.exists).toBe(false);
	},
);

test("clearTemporaryFiles keeps the app's cached assets", () => {
	const file = createFile(Paths.cache, "ExponentAsset-font.ttf");

	fileService.clearTemporaryFiles();

	expect(file.exists).toBe(true);
});
