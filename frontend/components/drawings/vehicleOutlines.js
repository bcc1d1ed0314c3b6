/** Outlines in a 158 × 84 box. The front is at the left and the ground at y = 78. */
export const VEHICLE_VIEW_BOX = "0 0 158 84";

const SIDE_OUTLINES = {
	motorhome: {
		body: "M10 66v-11q0-6 7-8l9-3 12-17h-9q-5 0-4-5 2-11 18-12h97q8 0 8 8v48z",
		windows:
			"M31 44l10-14h13v14zM70 22h18q4 0 4 4v8q0 4-4 4H70q-4 0-4-4v-8q0-4 4-4zM124 22h12q4 0 4 4v8q0 4-4 4h-12q-4 0-4-4v-8q0-4 4-4z",
		door: { x: 99, y: 20, width: 14, height: 40 },
		stripe: "M11 52h85M116 52h31",
		wheelXs: [36, 124],
	},
	caravan: {
		body: "M44 66q-8 0-8-9 1-41 30-43h70q14 0 14 16v28q0 8-8 8zM37 62H8M18 54v16",
		windows:
			"M48 40q4-14 16-15h14v15zM90 25h18q4 0 4 4v7q0 4-4 4H90q-4 0-4-4v-7q0-4 4-4z",
		door: { x: 124, y: 23, width: 15, height: 38 },
		stripe: "M38 50h83",
		wheelXs: [95],
		jockeyX: 18,
	},
	van: {
		body: "M14 66v-12q0-6 7-8l11-3 14-19q3-4 9-4h83q7 0 7 8v38zM70 20l4-6h60l3 6z",
		windows:
			"M39 43l12-16h15v16zM75 27h24q3 0 3 3v10q0 3-3 3H75q-3 0-3-3V30q0-3 3-3zM111 27h23q3 0 3 3v10q0 3-3 3h-23q-3 0-3-3V30q0-3 3-3z",
		stripe: "M15 52h129",
		wheelXs: [40, 119],
	},
};

const TWIN_AXLE_WHEEL_XS = [81, 107];

export function getSideOutline({ type, axles }) {
	const isTwinAxle = type === "caravan" && axles === 2;
	return { ...SIDE_OUTLINES[type], ...(isTwinAxle && { wheelXs: TWIN_AXLE_WHEEL_XS }) };
}

export const REAR_OUTLINES = {
	motorhome: {
		body: "M46 67V20q0-12 12-12h42q12 0 12 12v47z",
		windows: "M65 19h28q4 0 4 4v8q0 4-4 4H65q-4 0-4-4v-8q0-4 4-4z",
	},
	caravan: {
		body: "M52 67q-6 0-6-6V30q0-17 17-17h32q17 0 17 17v31q0 6-6 6z",
		windows: "M62 22h34q6 0 6 6v4q0 5-5 5H61q-5 0-5-5v-4q0-6 6-6z",
	},
	van: {
		body: "M46 67V42l5-17q1-5 7-5h42q6 0 7 5l5 17v25zM60 20l2-6h34l2 6z",
		windows: "M55 38l3-12h19v12zM81 38V26h19l3 12z",
	},
};

/** Seen from above in a 110 × 310 box, front at the top. */
export const TOP_OUTLINES = {
	motorhome: {
		body: "M15 84V30q0-26 28-26h24q28 0 28 26v54zM10 296V92q0-16 18-16h54q18 0 18 16v204q0 9-9 9H19q-9 0-9-9z",
		windows:
			"M22 44q33-16 66 0l-4 24q-29-8-58 0zM42 102h26q6 0 6 6v22q0 6-6 6H42q-6 0-6-6v-22q0-6 6-6zM46 252h18q6 0 6 6v16q0 6-6 6H46q-6 0-6-6v-16q0-6 6-6z",
		details: "M27 158h56v72H27zM55 158v72M27 182h56M27 206h56",
		wheelYs: [62, 232],
	},
	van: {
		body: "M12 288V48q0-34 30-34h26q30 0 30 34v240q0 12-12 12H24q-12 0-12-12z",
		windows:
			"M20 70q35-18 70 0l-5 28q-30-9-60 0zM44 140h22q6 0 6 6v20q0 6-6 6H44q-6 0-6-6v-20q0-6 6-6z",
		details: "M26 116h58v162H26zM26 200h58M26 226h58M26 252h58",
		wheelYs: [68, 240],
	},
	caravan: {
		body: "M32 72L55 16l23 56M55 16V4M10 288V104q0-34 34-34h22q34 0 34 34v184q0 16-16 16H26q-16 0-16-16z",
		windows:
			"M24 96q31-20 62 0l-3 16q-28-12-56 0zM42 150h26q6 0 6 6v28q0 6-6 6H42q-6 0-6-6v-28q0-6 6-6z",
		details: "M30 222h50v52H30zM55 222v52M30 248h50",
		wheelYs: [190],
		twinWheelYs: [164, 216],
	},
};
