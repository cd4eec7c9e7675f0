import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

type Options = { entryPath: string; settings: object; readyPattern: RegExp };

/**
 * Runs a TypeScript file, given relative to the repository, until it prints a line that matches
 * `readyPattern`. If it exits first, the error's message is its standard error output.
 */
export async function startProcess({ entryPath, settings, readyPattern }: Options) {
	const child = spawn(process.execPath, ["--import", "tsx", entryPath], {
		cwd: path.join(__dirname, "../../.."),
		env: { ...process.env, ...settings },
	});
	const killChild = () => child.kill("SIGKILL");
	process.on("exit", killChild);
	const closed = once(child, "close").finally(() => process.off("exit", killChild));
	const errorOutput = text(child.stderr);
	const output = createInterface(child.stdout);

	const url = await new Promise<string>((resolve, reject) => {
		output.on("line", function matchLine(line) {
			const match = readyPattern.exec(line);
			if (match) {
				output.off("line", matchLine);
				resolve(match[0]);
			}
		});
		closed.then(async () => reject(new Error((await errorOutput).trim())), reject);
	});

	return {
		/** The text that matched `readyPattern`. */
		url,
		pid: child.pid!,
		output,
		/** Returns the exit code, which is null when the signal ended the process. */
		async kill(signal: NodeJS.Signals): Promise<number | null> {
			child.kill(signal);
			const [exitCode] = await closed;
			return exitCode;
		},
	};
}
