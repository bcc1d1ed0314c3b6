import { JOCKEY_WHEEL } from "../../domain/wheelGeometry.js";

/** The icon and translation keys that describe a guide's frame. */
export function getGuideMessage({ vehicle, wheel }, frame, units) {
	const { state, remainingMm, isLevel } = frame;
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
			captionKey: isLevel ? "guide.levelDetail" : `guide.caption.${units}.reached`,
		};
	}
	if (state === "overshoot") {
		return {
			icon: "alert-circle",
			titleKey: "guide.tooFar",
			captionKey:
				vehicle.mode === "air"
					? `guide.caption.${units}.letAirOut`
					: `guide.caption.${units}.rollBack`,
		};
	}
	const isDownward = remainingMm < 0;
	const jockeyKey = isDownward ? "guide.windDown" : "guide.windUp";
	return {
		icon: isDownward ? "arrow-down-circle" : "arrow-up-circle",
		titleKey: wheel === JOCKEY_WHEEL ? jockeyKey : `guide.approach.${vehicle.mode}`,
		captionKey: `guide.caption.${units}.toGo`,
	};
}
