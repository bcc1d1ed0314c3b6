import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { getLevelFeedback } from "../domain/levelFeedback.js";
import { useFeedbackSubscription } from "./useFeedbackSubscription.js";

export function useLevelFeedback(toleranceDeg) {
	const isArmedRef = useRef(false);

	// Level that was reached on another screen is not confirmed again on return.
	useFocusEffect(
		useCallback(
			() => () => {
				isArmedRef.current = false;
			},
			[],
		),
	);

	useFeedbackSubscription(
		useCallback(
			({ held, displayedTilt, motion }, player) => {
				const { cue, shouldConfirm, isArmed } = getLevelFeedback({
					tilt: held ? null : displayedTilt,
					motion,
					toleranceDeg,
					isArmed: isArmedRef.current,
				});
				isArmedRef.current = isArmed;
				player?.setCue(cue);
				if (shouldConfirm) player?.playConfirmation();
			},
			[toleranceDeg],
		),
	);
}
