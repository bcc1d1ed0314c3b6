import { JOCKEY_WHEEL } from "../../domain/wheelGeometry.js";

/** The icon and translation keys that describe a guide's frame. */
export function getGuideMessage({ vehicle, wheel }, { state, remainingMm, isLevel }) {
	if (state === "noSignal") {
		return {
			icon: "hand-left",
			titleKey: "guide.noSignal",
			captionKey: "guide.noSignalDetail",
		};
	}
	if (state === "reached") {
		return {
			icon: "checkmark-circle",
			titleKey: isLevel ? "level.isLevel" : "guide.stop",
			captionKey: isLevel ? "guide.levelDetail" : "guide.reached",
		};
	}
	if (state === "overshoot") {
		return {
			icon: "alert-circle",
			titleKey: "guide.tooFar",
			captionKey: `guide.overshoot.${vehicle.mode}`,
		};
	}
	const isDownward = remainingMm < 0;
	const jockeyKey = isDownward ? "guide.windDown" : "guide.windUp";
	return {
		icon: isDownward ? "arrow-down-circle" : "arrow-up-circle",
		titleKey: wheel === JOCKEY_WHEEL ? jockeyKey : `guide.approach.${vehicle.mode}`,
		captionKey: "guide.toGo",
	};
}
