import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { StatePanel } from "../components/StatePanel.js";
import { useAppStore } from "../hooks/useStores.js";

export function StorageFailureScreen() {
	const { t } = useTranslation();
	const { loadData, continueWithoutStorage } = useAppStore();
	return (
		<ScreenLayout>
			<StatePanel
				icon="folder-open-outline"
				tone="warning"
				title={t("storage.unreadable.title")}
				message={t("storage.unreadable.message")}
			>
				<ActionButton title={t("common.retry")} onPress={loadData} />
				<ActionButton
					variant="secondary"
					title={t("storage.unreadable.continue")}
					onPress={continueWithoutStorage}
				/>
			</StatePanel>
		</ScreenLayout>
	);
}
