/**
 * Groups asynchronous operations so that `close()` rejects those that are pending and
 * clears their timers. After `close()`, no further operation starts.
 */
export function createOperationScope() {
	const cancelCallbacks = new Set();
	let isClosed = false;

	/** `start(resolve, reject)` begins the operation and returns its timer. */
	async function trackOperation(start) {
		let timer;
		let cancel;
		try {
			return await new Promise((resolve, reject) => {
				cancel = () => reject(new Error("The operation's scope is closed."));
				cancelCallbacks.add(cancel);
				if (isClosed) cancel();
				else timer = start(resolve, reject);
			});
		} finally {
			clearTimeout(timer);
			cancelCallbacks.delete(cancel);
		}
	}

	return {
		isClosed: () => isClosed,
		runWithTimeout: (startOperation, timeoutMs) =>
			trackOperation((resolve, reject) => {
				startOperation().then(resolve, reject);
				const message = `The operation exceeded its timeout of ${timeoutMs} ms.`;
				return setTimeout(() => reject(new Error(message)), timeoutMs);
			}),
		waitForDelay: (delayMs) => trackOperation((resolve) => setTimeout(resolve, delayMs)),
		close() {
			isClosed = true;
			cancelCallbacks.forEach((cancel) => cancel());
		},
	};
}

/** Rejection handler for an operation whose failure requires no action. */
export function ignoreError() {}
