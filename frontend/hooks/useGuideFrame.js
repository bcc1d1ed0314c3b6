import { useCallback, useRef, useState } from "react";
import { shallow } from "zustand/shallow";
import { getGuideCue, getGuideFrame } from "../domain/guideFrame.js";
import { useFeedbackSubscription } from "./useFeedbackSubscription.js";
import { useStores } from "./useStores.js";

/** The current frame of a guide. Figure, color and sound all derive from this value. */
export function useGuideFrame(guide) {
	const { readingStore } = useStores();
	const [frame, setFrame] = useState(() => getGuideFrame(guide, readingStore.getState()));
	const frameRef = useRef(frame);

	useFeedbackSubscription(
		useCallback(
			(reading, player) => {
				const nextFrame = getGuideFrame(guide, reading, frameRef.current);
				player?.setCue(getGuideCue(guide, nextFrame));
				if (shallow(nextFrame, frameRef.current)) return;
				frameRef.current = nextFrame;
				setFrame(nextFrame);
			},
			[guide],
		),
	);
	return frame;
}
