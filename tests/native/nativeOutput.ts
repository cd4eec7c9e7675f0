import { readFileSync } from "node:fs";
import path from "node:path";

export const OUTPUT_DIRECTORY = path.resolve(".cache/native");

export function readOutput(relativePath: string, encoding: BufferEncoding = "utf8"): string {
	return readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), encoding);
}
