import { execFile } from "node:child_process";
import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** Runs `expo export` in `workspace` and returns the temporary output directory. */
export async function exportBundle(workspace, exportArguments) {
	const outputDirectory = await mkdtemp(join(tmpdir(), "evenpitch-export-"));
	await promisify(execFile)(
		"npx",
		["expo", "export", "--output-dir", outputDirectory, ...exportArguments],
		{
			cwd: workspace,
			env: {
				...process.env,
				NODE_ENV: "production",
				EXPO_OFFLINE: "1",
				EXPO_NO_TELEMETRY: "1",
			},
		},
	);
	return outputDirectory;
}
