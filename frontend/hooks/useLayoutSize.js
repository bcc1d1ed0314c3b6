import { useCallback, useState } from "react";

/** Returns a view's measured size, `initialSize` until then, and its `onLayout` handler. */
export function useLayoutSize(initialSize) {
	const [size, setSize] = useState(initialSize);
	const handleLayout = useCallback(({ nativeEvent }) => {
		const { width, height } = nativeEvent.layout;
		// A screen that is covered by another one can report an empty layout.
		if (width > 0) setSize({ width, height });
	}, []);
	return [size, handleLayout];
}
