import { useTranslation } from "react-i18next";
import { useServices } from "../../hooks/useStores.js";
import { ActionButton } from "../ActionButton.js";
import { StatePanel } from "../StatePanel.js";

export function BluetoothProblem({ availability }) {
	const { t } = useTranslation();
	const { systemUi } = useServices();
	return (
		<StatePanel
			icon="bluetooth"
			tone="warning"
			title={t(`sensors.blocked.${availability}.title`)}
			message={t(`sensors.blocked.${availability}.message`)}
		>
			{availability === "unauthorized" && (
				<ActionButton title={t("sensors.openSettings")} onPress={systemUi.openSettings} />
			)}
		</StatePanel>
	);
}
