/** Writes frontend/assets/icons/*.png. Usage: node scripts/generateIcons.js */
import { fileURLToPath } from "node:url";
import { launchChromium } from "../tests/support/launchChromium.js";

const OUTPUT_DIRECTORY = new URL("../frontend/assets/icons/", import.meta.url);
const SIZE_PX = 1024;
const BRAND_COLOR = "#1660E8";

/** A spirit-level vial, `widthPx` wide, centered on the origin. */
function drawVial(widthPx, color = "#FFFFFF") {
	return `<g transform="scale(${widthPx / 800})" fill="none" stroke="${color}">
		<rect x="-370" y="-170" width="740" height="340" rx="170" stroke-width="60" />
		<circle r="104" fill="${color}" stroke="none" />
	</g>`;
}

function drawTile(sizePx, radiusPx) {
	return `<rect x="${-sizePx / 2}" y="${-sizePx / 2}" width="${sizePx}" height="${sizePx}"
		rx="${radiusPx}" fill="${BRAND_COLOR}" />`;
}

const ICONS = {
	icon: drawTile(SIZE_PX, 0) + drawVial(800),
	// iOS supplies the background of a dark icon.
	iconDark: drawVial(800, "#6AAAFB"),
	// Android launchers keep a central circle of 66/108 of the size. The monochrome icon
	// uses this file too, since only its alpha channel is read.
	adaptiveIcon: drawVial(540),
	splashIcon: drawTile(SIZE_PX, 260) + drawVial(800),
};

const browser = await launchChromium();
try {
	const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
	const viewBox = `${-SIZE_PX / 2} ${-SIZE_PX / 2} ${SIZE_PX} ${SIZE_PX}`;
	for (const [name, shapes] of Object.entries(ICONS)) {
		await page.setContent(
			`<body style="margin: 0"><svg display="block" viewBox="${viewBox}">${shapes}</svg>`,
		);
		const path = fileURLToPath(new URL(`${name}.png`, OUTPUT_DIRECTORY));
		await page.screenshot({ path, omitBackground: true });
	}
} finally {
	await browser.close();
}
