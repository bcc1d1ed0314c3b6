import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { getLengthLimits, LIMITS } from "../../domain/vehicle.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { ContentPanel } from "../ContentPanel.js";
import { MeasurementDrawing } from "../drawings/MeasurementDrawing.js";
import { SectionLabel } from "../SectionLabel.js";
import { SegmentedControl } from "../SegmentedControl.js";
import { BlockInventory } from "./BlockInventory.js";
import { FormField } from "./FormField.js";
import { LengthField } from "./LengthField.js";
import { TypePicker } from "./TypePicker.js";

const DIMENSION_FIELDS = ["trackWidthMm", "wheelbaseMm", "jockeyDistanceMm"];

export const VEHICLE_FIELD_ORDER = [
	"name",
	...DIMENSION_FIELDS,
	"maxAirLiftMm",
	"toleranceDeg",
];

export function VehicleFields({ form, getFieldProps }) {
	const { t } = useTranslation();
	const { formatAngle } = useFormatter();
	const [type, axles, mode, blocks] = useWatch({
		control: form.control,
		name: ["type", "axles", "mode", "blocks"],
	});
	const lengthLimits = getLengthLimits({ type, axles, mode });
	const { isSubmitted } = form.formState;

	function setChoice(name, value) {
		form.setValue(name, value, { shouldDirty: true });
		// The choice can change other fields' limits, so their errors are checked again.
		if (isSubmitted) form.trigger();
	}

	function renderLengthField(field) {
		const textKey =
			field === "wheelbaseMm" && type === "caravan" ? "axleSpacingMm" : field;
		return (
			<LengthField
				key={field}
				{...getFieldProps(field)}
				label={t(`editor.field.${textKey}.label`)}
				hint={t(`editor.field.${textKey}.hint`)}
				limitsMm={lengthLimits[field]}
				drawing={<MeasurementDrawing field={field} vehicle={{ type, axles }} />}
			/>
		);
	}

	return (
		<>
			<FormField
				{...getFieldProps("name")}
				label={t("editor.name")}
				limits={LIMITS.nameLength}
			/>
			<TypePicker
				type={type}
				axles={axles}
				onChange={(value) => setChoice("type", value)}
			/>
			{type === "caravan" && (
				<SegmentedControl
					label={t("editor.axles")}
					options={[1, 2].map((count) => ({
						value: count,
						title: t("vehicles.axleCount", { count }),
					}))}
					value={axles}
					onChange={(value) => setChoice("axles", value)}
				/>
			)}
			<SectionLabel role="heading">{t("editor.measurements")}</SectionLabel>
			<ContentPanel>
				{DIMENSION_FIELDS.filter((field) => field in lengthLimits).map(renderLengthField)}
			</ContentPanel>
			<SectionLabel role="heading">{t("editor.levelling")}</SectionLabel>
			<SegmentedControl
				label={t("editor.levelling")}
				options={["blocks", "air"].map((value) => ({
					value,
					title: t(`modes.${value}`),
				}))}
				value={mode}
				onChange={(value) => setChoice("mode", value)}
			/>
			{mode === "blocks" && (
				<BlockInventory
					blocks={blocks}
					onChange={(value) => setChoice("blocks", value)}
				/>
			)}
			<ContentPanel>
				{mode === "air" && renderLengthField("maxAirLiftMm")}
				<FormField
					{...getFieldProps("toleranceDeg")}
					label={t("editor.field.toleranceDeg.label")}
					hint={t("editor.field.toleranceDeg.hint")}
					unit="°"
					keyboardType="decimal-pad"
					limits={{
						min: formatAngle(LIMITS.toleranceDeg.min),
						max: formatAngle(LIMITS.toleranceDeg.max),
					}}
				/>
			</ContentPanel>
		</>
	);
}
