import { useState } from "react";
import { useSettingsStore } from "../../hooks/useStores.js";
import { ChoiceRow } from "../ChoiceRow.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { ModalSheet } from "../ModalSheet.js";

/** Shows the value of `setting` and opens a sheet of `{ value, title, subtitle }` options. */
export function SettingChoiceRow({ setting, icon, title, options }) {
	const selectedValue = useSettingsStore((state) => state[setting]);
	const updateSettings = useSettingsStore((state) => state.updateSettings);
	const [isSheetOpen, setIsSheetOpen] = useState(false);

	function handleSelect(value) {
		setIsSheetOpen(false);
		updateSettings({ [setting]: value });
	}

	return (
		<>
			<ListRow
				icon={icon}
				title={title}
				value={options.find(({ value }) => value === selectedValue).title}
				onPress={() => setIsSheetOpen(true)}
			/>
			{isSheetOpen && (
				<ModalSheet title={title} onClose={() => setIsSheetOpen(false)}>
					<ListGroup>
						{options.map(({ value, ...texts }) => (
							<ChoiceRow
								key={value}
								{...texts}
								isSelected={value === selectedValue}
								onPress={() => handleSelect(value)}
							/>
						))}
					</ListGroup>
				</ModalSheet>
			)}
		</>
	);
}
