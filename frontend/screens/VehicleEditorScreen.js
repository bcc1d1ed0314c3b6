import { usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton.js";
import { ConfirmationSheet } from "../components/ConfirmationSheet.js";
import {
	VEHICLE_FIELD_ORDER,
	VehicleFields,
} from "../components/editor/VehicleFields.js";
import { HelpButton } from "../components/HelpButton.js";
import { NoticeBanner } from "../components/NoticeBanner.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { DEFAULT_PROFILE } from "../domain/vehicle.js";
import {
	createVehicleFormSchema,
	createVehicleFormValues,
} from "../domain/vehicleForm.js";
import { useFormatter } from "../hooks/useFormatter.js";
import { useSettingsStore, useVehicleStore } from "../hooks/useStores.js";
import { useValidatedForm } from "../hooks/useValidatedForm.js";
import { createStackState, ROUTES } from "../navigation/routes.js";

/** Route params: `vehicleId` to edit, or the `origin` ("list", "plan", "quickstart") of a new one. */
export function VehicleEditorScreen({ navigation, route }) {
	const { t } = useTranslation();
	const formatter = useFormatter();
	const { vehicleId, origin } = route.params;
	const { vehicles, createVehicleProfile, updateVehicleProfile } = useVehicleStore();
	const updateSettings = useSettingsStore((state) => state.updateSettings);
	const [blockedAction, setBlockedAction] = useState(null);
	const isSavedRef = useRef(false);

	const vehicle = vehicles.find(({ id }) => id === vehicleId);
	const existingNames = vehicles
		.filter(({ id }) => id !== vehicleId)
		.map(({ name }) => name);
	const { form, scrollRef, submit, getFieldProps } = useValidatedForm({
		schema: createVehicleFormSchema({ units: formatter.units, existingNames }),
		defaultValues: createVehicleFormValues(vehicle ?? DEFAULT_PROFILE, formatter),
		fieldOrder: VEHICLE_FIELD_ORDER,
	});

	usePreventRemove(form.formState.isDirty, ({ data }) => {
		if (isSavedRef.current) navigation.dispatch(data.action);
		else setBlockedAction(data.action);
	});

	function handleSave(fields) {
		// A double tap validates twice before the screen closes.
		if (isSavedRef.current) return;
		isSavedRef.current = true;
		if (vehicle) updateVehicleProfile(vehicle.id, fields);
		else createVehicleProfile(fields);

		if (origin === "quickstart") {
			updateSettings({ onboardingDone: true });
			navigation.reset(createStackState(ROUTES.level));
		} else if (origin === "plan") {
			navigation.replace(ROUTES.blockPlan);
		} else {
			navigation.goBack();
		}
	}

	function handleDiscard() {
		setBlockedAction(null);
		navigation.dispatch(blockedAction);
	}

	return (
		<ScreenLayout
			scrollRef={scrollRef}
			header={
				<ScreenHeader title={t(vehicle ? "editor.editTitle" : "editor.newTitle")}>
					<HelpButton chapterId="measuring" />
				</ScreenHeader>
			}
			footer={
				<ActionButton title={t("common.save")} onPress={() => submit(handleSave)} />
			}
		>
			{origin === "plan" && (
				<NoticeBanner
					icon="information-circle-outline"
					tone="action"
					message={t("editor.neededForPlan")}
				/>
			)}
			<VehicleFields form={form} getFieldProps={getFieldProps} />
			{blockedAction && (
				<ConfirmationSheet
					title={t("editor.discard.title")}
					message={t("editor.discard.message")}
					confirmTitle={t("editor.discard.action")}
					onConfirm={handleDiscard}
					onCancel={() => setBlockedAction(null)}
				/>
			)}
		</ScreenLayout>
	);
}
