import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { get, useForm } from "react-hook-form";

/**
 * A form validated by `schema`. `submit(onValid)` scrolls to the first invalid field of
 * `fieldOrder`; `scrollRef` goes to the scroll view and `getFieldProps` to each FormField.
 */
export function useValidatedForm({ schema, defaultValues, fieldOrder }) {
	const form = useForm({
		defaultValues,
		resolver: zodResolver(schema),
		shouldFocusError: false,
	});
	const scrollRef = useRef(null);
	const inputsRef = useRef({});

	function revealFirstError(errors) {
		const name = fieldOrder.find((field) => get(errors, field));
		scrollRef.current?.revealField(inputsRef.current[name]);
	}

	return {
		form,
		scrollRef,
		submit: (onValid) => form.handleSubmit(onValid, revealFirstError)(),
		getFieldProps: (name) => ({
			name,
			control: form.control,
			inputRef(input) {
				inputsRef.current[name] = input;
			},
		}),
	};
}
