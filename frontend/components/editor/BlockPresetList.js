import { useTranslation } from "react-i18next";
import { PAD_PRESET, RAMP_PRESETS } from "../../domain/vehicle.js";
import { isDuplicateText } from "../../domain/vehicleForm.js";
import { AppText } from "../AppText.js";
import { Icon } from "../Icon.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { BlockRow } from "./BlockRow.js";

export function BlockPresetList({ existingLabels, onSelectPreset, onSelectCustom }) {
	const { t } = useTranslation();
	const presets = [...RAMP_PRESETS, { ...PAD_PRESET, label: t("blocks.flatPad") }];

	return (
		<>
			<AppText tone="subtle">{t("blocks.presetNote")}</AppText>
			<ListGroup>
				<ListRow
					icon="create-outline"
					title={t("blocks.custom")}
					onPress={onSelectCustom}
				/>
			</ListGroup>
			<ListGroup>
				{presets
					.filter((preset) => !isDuplicateText(preset.label, existingLabels))
					.map((preset) => (
						<BlockRow
							key={preset.label}
							block={preset}
							trailing={<Icon name="add-circle" tone="action" size={24} />}
							onPress={() => onSelectPreset(preset)}
						/>
					))}
			</ListGroup>
		</>
	);
}
