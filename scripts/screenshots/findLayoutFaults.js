/* global document, NodeFilter */

/** Runs in the browser. Lists words broken across lines, and live screens that scroll. */
export function findLayoutFaults() {
	const faults = [];
	const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
	const range = document.createRange();
	while (walker.nextNode()) {
		for (const match of walker.currentNode.data.matchAll(/[\p{L}\d]+/gu)) {
			range.setStart(walker.currentNode, match.index);
			range.setEnd(walker.currentNode, match.index + match[0].length);
			const lineTops = [...range.getClientRects()].map(({ top }) => top);
			const followsSoftHyphen = match.input[match.index - 1] === "\u00ad";
			if (new Set(lineTops).size > (followsSoftHyphen ? 2 : 1))
				faults.push(`broken word "${match[0]}"`);
		}
	}

	for (const element of document.querySelectorAll(
		"[data-testid^=gauge-], [data-testid^=guide-][aria-label]",
	)) {
		const { scrollHeight, clientHeight } =
			element.parentElement.parentElement.parentElement;
		if (scrollHeight > clientHeight + 1)
			faults.push(`scrolls by ${scrollHeight - clientHeight} px`);
	}
	return faults;
}
