import { GAUGE_RADII, getBubblePosition } from "./bubblePosition.js";
import { createTilt } from "./levellingFixtures.js";

test("centres the bubble at zero tilt", () => {
	expect(getBubblePosition(createTilt(0, 0), 0.3)).toEqual({ x: 0, y: 0 });
});

test.each([
	["rear right", createTilt(1, -1), [1, 1]],
	["rear left", createTilt(1, 1), [-1, 1]],
	["front left", createTilt(-1, 1), [-1, -1]],
])("moves toward a high %s corner", (_name, tilt, expectedSigns) => {
	const { x, y } = getBubblePosition(tilt, 0.3);

	expect([x, y].map(Math.sign)).toEqual(expectedSigns);
});

test.each([
	["success", createTilt(0, 0.3), 0.3],
	["success", createTilt(1, -1), 1],
	["warning", createTilt(-0.9, 0.2), 0.3],
	["dial", createTilt(20, 20), 0.3],
])(
	"touches the edge of the %s zone at %j with a tolerance of %p°",
	(zone, tilt, toleranceDeg) => {
		const { x, y } = getBubblePosition(tilt, toleranceDeg);

		expect(Math.hypot(x, y) + GAUGE_RADII.bubble).toBeCloseTo(GAUGE_RADII[zone]);
	},
);
