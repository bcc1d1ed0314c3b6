/** The list icon and, where there is one, the SceneDrawing of each manual chapter. */
export const CHAPTER_APPEARANCES = {
	placement: { icon: "phone-portrait-outline", scene: "placement" },
	calibration: { icon: "locate-outline", scene: "calibration" },
	measuring: { icon: "resize-outline", scene: "measuring" },
	blocks: { icon: "layers-outline", scene: "blocks" },
	driveUp: { icon: "volume-high-outline", scene: "driveUp" },
	caravans: { icon: "swap-vertical-outline", scene: "caravan" },
	air: { icon: "arrow-up-circle-outline", scene: "air" },
	sensor: { icon: "bluetooth", scene: "sensor" },
	weather: { icon: "partly-sunny-outline", scene: "weather" },
	safety: { icon: "warning-outline", scene: "motorhome" },
	troubleshooting: { icon: "build-outline", scene: "van" },
	privacy: { icon: "shield-checkmark-outline" },
};
