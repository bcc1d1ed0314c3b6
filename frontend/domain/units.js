export const MM_PER_INCH = 25.4;

const MAX_TEXT_LENGTH = 40;

/**
 * `loneSeparator` says how to read the separator in "1.810" or "1,810". Thousands of
 * millimetres are usual, as are three decimals of a metre or an inch; in centimetres
 * neither is, so that form is ambiguous.
 */
const MILLIMETRE = { lengthMm: 1, loneSeparator: "thousands" };
const CENTIMETRE = { lengthMm: 10, loneSeparator: "ambiguous" };
const METRE = { lengthMm: 1000, loneSeparator: "decimal" };
const INCH = { lengthMm: MM_PER_INCH, loneSeparator: "decimal" };

const UNITS_BY_SYMBOL = new Map([
	...["mm", "мм"].map((symbol) => [symbol, MILLIMETRE]),
	...["cm", "см"].map((symbol) => [symbol, CENTIMETRE]),
	...["m", "м"].map((symbol) => [symbol, METRE]),
	...["in", "in.", "inch", "inches", '"', "''"].map((symbol) => [symbol, INCH]),
]);

const LENGTH_PATTERN = /^([\d.,'/ -]*[\d.,]) ?(\D*)$/;
const DECIMAL_PATTERN = /^([+-]?) ?([\d.,' ]*[\d.,]) ?[°º˚]?$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
const LONE_SEPARATOR_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const UNGROUPED_PATTERN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its thousands separator and the decimals. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

/**
 * Maps the typographic variants of digits, signs and spaces to ASCII. NFKC is applied
 * to selected ranges only, since it would also turn "18²" into "182".
 */
function normalizeText(text) {
	if (typeof text !== "string" || text.length > MAX_TEXT_LENGTH) return "";
	return text
		.replace(/[\u200b\u200e\u200f]/g, "")
		.replace(/[\uff01-\uff5e]/g, (fullWidth) => fullWidth.normalize("NFKC"))
		.replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize("NFKC")}`)
		.replace(/\u2044/g, "/")
		.replace(/[\u2010-\u2013\u2212]/g, "-")
		.replace(/[‘’′]/g, "'")
		.replace(/[“”″]/g, '"')
		.replace(/\s+/g, " ")
		.trim()
		.toLowerCase();
}

function parseUnsignedNumber(text, loneSeparator) {
	const hasLoneSeparator = LONE_SEPARATOR_PATTERN.test(text);
	if (hasLoneSeparator && loneSeparator === "ambiguous") return null;
	const isThousands = hasLoneSeparator && loneSeparator === "thousands";
	if (!isThousands && UNGROUPED_PATTERN.test(text)) return Number(text.replace(",", "."));

	const match = GROUPED_PATTERN.exec(text);
	if (!match) return null;
	const [, integerPart, , decimals = "0"] = match;
	return Number(`${integerPart.replace(/\D/g, "")}.${decimals}`);
}

/** Accepts proper fractions only: "13/4" may be "1 3/4" without its space. */
function parseFraction(text) {
	const match = FRACTION_PATTERN.exec(text);
	if (!match) return null;
	const [, whole = "0", numerator, denominator] = match;
	const fraction = Number(numerator) / Number(denominator);
	return fraction < 1 ? Number(whole) + fraction : null;
}

function parseAmount(text, unit) {
	if (!text.includes("/")) return parseUnsignedNumber(text, unit.loneSeparator);
	// A fraction that would count as millimetres is most likely meant as inches.
	return unit === MILLIMETRE ? null : parseFraction(text);
}

/**
 * Parses a typed length to whole millimetres. A unit in `text` overrides `units`
 * ("metric" or "imperial"). Returns null for negative, ambiguous or malformed text.
 */
export function parseLengthMm(text, units) {
	const match = LENGTH_PATTERN.exec(normalizeText(text));
	if (!match) return null;
	const [, amountText, symbol] = match;
	const defaultUnit = units === "imperial" ? INCH : MILLIMETRE;
	const unit = symbol ? UNITS_BY_SYMBOL.get(symbol) : defaultUnit;
	const amount = unit ? parseAmount(amountText, unit) : null;
	if (amount === null) return null;
	// toFixed absorbs binary rounding, so that an exact half always rounds up.
	const lengthMm = Math.round(Number((amount * unit.lengthMm).toFixed(6)));
	return Number.isSafeInteger(lengthMm) ? lengthMm : null;
}

/**
 * Parses a typed number with an optional sign and degree symbol. Returns null for
 * malformed text and for the ambiguous form "1.810".
 */
export function parseDecimal(text) {
	const match = DECIMAL_PATTERN.exec(normalizeText(text));
	if (!match) return null;
	const [, sign, amountText] = match;
	const amount = parseUnsignedNumber(amountText, "ambiguous");
	return sign === "-" && amount > 0 ? -amount : amount;
}
