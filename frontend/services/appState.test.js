import { AppState } from "react-native";
import { createAppStateService } from "./appState.js";

function subscribeInState(currentState) {
	const remove = jest.fn();
	const values = [];
	AppState.currentState = currentState;
	const addListener = jest
		.spyOn(AppState, "addEventListener")
		.mockReturnValue({ remove });
	const unsubscribe = createAppStateService().subscribe((value) => values.push(value));
	const [, emitState] = addListener.mock.lastCall;
	return { values, emitState, unsubscribe, remove };
}

test.each([
	["active", ["inactive", "active"], []],
	["active", ["inactive", "background", "inactive", "active"], [false, true]],
	["active", ["background", "background", "active"], [false, true]],
	["background", ["active"], [true]],
])("from %s, the states %j report %j", (currentState, states, expectedValues) => {
	const { values, emitState } = subscribeInState(currentState);
	states.forEach((state) => emitState(state));
	expect(values).toEqual(expectedValues);
});

test("unsubscribing removes the native listener", () => {
	const { unsubscribe, remove } = subscribeInState("active");
	unsubscribe();
	expect(remove).toHaveBeenCalledTimes(1);
});
