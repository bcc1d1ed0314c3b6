import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

/**
 * The screen stays on while any tag is active; tags are a set, not a count. Rejections
 * are ignored: Android rejects when there is no activity, and so no window to keep on.
 */
export function createKeepAwakeService() {
	return {
		activate: (tag) => activateKeepAwakeAsync(tag).catch(() => {}),
		deactivate: (tag) => deactivateKeepAwake(tag).catch(() => {}),
	};
}
