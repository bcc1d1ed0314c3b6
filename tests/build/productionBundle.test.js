import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { exportBundle } from "../support/exportBundle.js";

const EXPORT_TIMEOUT_MS = 900_000;
const PLATFORMS = ["ios", "android"];

let outputDirectory;

beforeAll(async () => {
	// The Hermes compiler has no Linux Arm build; the benchmark covers bytecode.
	outputDirectory = await exportBundle("frontend", ["--source-maps", "--no-bytecode"]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function readSourcePaths(platform) {
	const readJson = (path) =>
		JSON.parse(readFileSync(join(outputDirectory, path), "utf8"));
	return readJson(`${readJson("metadata.json").fileMetadata[platform].bundle}.map`)
		.sources;
}

describe.each(PLATFORMS)("the %s production bundle", (platform) => {
	test("contains the real motion and Bluetooth libraries", () => {
		expect(readSourcePaths(platform)).toEqual(
			expect.arrayContaining([
				expect.stringContaining("/expo-sensors/"),
				expect.stringContaining("/react-native-ble-plx/"),
			]),
		);
	});

	test("contains no project file from outside frontend/", () => {
		const projectPaths = readSourcePaths(platform).filter(
			(path) => path.startsWith("/") && !path.includes("/node_modules/"),
		);
		expect(projectPaths).toContain("/frontend/App.js");
		expect(projectPaths.filter((path) => !path.startsWith("/frontend/"))).toEqual([]);
	});
});
