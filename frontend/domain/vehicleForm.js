import { z } from "zod";
import { parseDecimal, parseLengthMm } from "./units.js";
import {
	DEFAULT_PROFILE,
	getLengthLimits,
	isInRange,
	LIMITS,
	MAX_STEP_COUNT,
} from "./vehicle.js";

/**
 * The schemas turn typed text into a profile's fields. An issue's message is a code:
 * "required", "tooLong", "duplicate", "notNumber", "notInteger" or "outOfRange".
 */

function normalizeText(text) {
	return text.normalize("NFC").trim().replace(/\s+/g, " ");
}

function getComparisonKey(text) {
	return normalizeText(text).toLowerCase();
}

/** Ignores case, outer spaces and repeated spaces. */
export function isDuplicateText(text, existingTexts) {
	return existingTexts.map(getComparisonKey).includes(getComparisonKey(text));
}

/** Each reader returns the parsed value and reports an invalid one to `context`. */
function createFieldReaders(context) {
	function report(path, code) {
		context.addIssue({ code: "custom", path, message: code });
	}

	function readUniqueText(field, text, limits, existingTexts) {
		const value = normalizeText(text);
		if (value === "") report([field], "required");
		else if ([...value].length > limits.max) report([field], "tooLong");
		else if (isDuplicateText(value, existingTexts)) report([field], "duplicate");
		return value;
	}

	function readNumber(path, text, limits, parseText) {
		const value = parseText(text);
		if (text.trim() === "") report(path, "required");
		else if (value === null) report(path, "notNumber");
		else if (!isInRange(value, limits)) report(path, "outOfRange");
		return value;
	}

	return { report, readUniqueText, readNumber };
}

export function createVehicleFormSchema({ units, existingNames }) {
	const parseLength = (text) => parseLengthMm(text, units);

	return z.any().transform((form, context) => {
		const { readUniqueText, readNumber } = createFieldReaders(context);
		const hiddenAirLiftMm = parseLength(form.maxAirLiftMm);
		const lengths = Object.entries(getLengthLimits(form)).map(([field, limits]) => [
			field,
			readNumber([field], form[field], limits, parseLength),
		]);

		return {
			name: readUniqueText("name", form.name, LIMITS.nameLength, existingNames),
			type: form.type,
			axles: form.type === "caravan" ? form.axles : 2,
			mode: form.mode,
			wheelbaseMm: null,
			jockeyDistanceMm: null,
			maxAirLiftMm: isInRange(hiddenAirLiftMm, LIMITS.maxAirLiftMm)
				? hiddenAirLiftMm
				: DEFAULT_PROFILE.maxAirLiftMm,
			...Object.fromEntries(lengths),
			toleranceDeg: readNumber(
				["toleranceDeg"],
				form.toleranceDeg,
				LIMITS.toleranceDeg,
				parseDecimal,
			),
			blocks: form.blocks,
		};
	});
}

export function createBlockFormSchema({ units, existingLabels }) {
	const parseLength = (text) => parseLengthMm(text, units);

	return z.any().transform((form, context) => {
		const { report, readUniqueText, readNumber } = createFieldReaders(context);
		const quantity = readNumber(
			["quantity"],
			form.quantity,
			LIMITS.quantity,
			parseDecimal,
		);
		if (quantity !== null && !Number.isInteger(quantity)) {
			report(["quantity"], "notInteger");
		}
		const stepsMm = form.stepsMm.flatMap((text, index) =>
			text.trim() === ""
				? []
				: [readNumber(["stepsMm", index], text, LIMITS.stepMm, parseLength)],
		);
		if (stepsMm.length === 0) report(["stepsMm", 0], "required");

		return {
			label: readUniqueText("label", form.label, LIMITS.labelLength, existingLabels),
			quantity,
			stepsMm: [...new Set(stepsMm)].sort((first, second) => first - second),
			isStackable: form.isStackable,
		};
	});
}

export function createVehicleFormValues(vehicle, formatter) {
	const formatLength = (lengthMm) =>
		lengthMm === null ? "" : formatter.formatLengthInput(lengthMm);
	return {
		name: vehicle.name,
		type: vehicle.type,
		axles: vehicle.type === "caravan" ? vehicle.axles : DEFAULT_PROFILE.axles,
		mode: vehicle.mode,
		trackWidthMm: formatLength(vehicle.trackWidthMm),
		wheelbaseMm: formatLength(vehicle.wheelbaseMm),
		jockeyDistanceMm: formatLength(vehicle.jockeyDistanceMm),
		maxAirLiftMm: formatLength(vehicle.maxAirLiftMm),
		toleranceDeg: formatter.formatDecimalInput(vehicle.toleranceDeg),
		blocks: vehicle.blocks,
	};
}

export function createBlockFormValues(block, formatter) {
	return {
		label: block.label,
		quantity: String(block.quantity),
		stepsMm: Array.from({ length: MAX_STEP_COUNT }, (_, index) =>
			index < block.stepsMm.length
				? formatter.formatLengthInput(block.stepsMm[index])
				: "",
		),
		isStackable: block.isStackable,
	};
}
