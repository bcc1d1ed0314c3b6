import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton.js";
import { ButtonRow } from "../components/ButtonRow.js";
import { WheelGuide } from "../components/guide/WheelGuide.js";
import { getGuidedWheels } from "../domain/driveUp.js";
import { useLiveReading } from "../hooks/useLiveReading.js";
import { useGuideStore } from "../hooks/useStores.js";
import { ROUTES } from "../navigation/routes.js";

export function DriveUpScreen({ navigation, route }) {
	const { t } = useTranslation();
	const { wheel } = route.params;
	const { frozenMeasurement, endGuide } = useGuideStore();
	useLiveReading();

	// "Done" and a change of source or vehicle all end the guide in the store.
	useEffect(() => {
		if (frozenMeasurement === null) navigation.popTo(ROUTES.level);
	}, [frozenMeasurement, navigation]);

	if (frozenMeasurement === null) return null;

	const guidedWheels = getGuidedWheels(frozenMeasurement);
	const nextWheel = guidedWheels[guidedWheels.indexOf(wheel) + 1];
	const footer = (
		<ButtonRow>
			{nextWheel && (
				<ActionButton
					variant="secondary"
					title={t("guide.nextWheel")}
					onPress={() => navigation.setParams({ wheel: nextWheel })}
				/>
			)}
			<ActionButton title={t("common.done")} onPress={endGuide} />
		</ButtonRow>
	);

	return (
		<WheelGuide
			key={wheel}
			measurement={frozenMeasurement}
			wheel={wheel}
			footer={footer}
		/>
	);
}
