import { Icon } from "./Icon.js";
import { ListRow } from "./ListRow.js";

export function ChoiceRow({ isSelected, ...props }) {
	return (
		<ListRow
			role="radio"
			aria-checked={isSelected}
			trailing={
				<Icon
					name={isSelected ? "checkmark-circle" : "ellipse-outline"}
					tone={isSelected ? "action" : "subtle"}
					size={24}
				/>
			}
			{...props}
		/>
	);
}
