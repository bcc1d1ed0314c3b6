import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../hooks/useStores.js";
import { createStackState, ROUTES } from "../../navigation/routes.js";
import { ConfirmationSheet } from "../ConfirmationSheet.js";
import { ListRow } from "../ListRow.js";

export function DeleteDataRow() {
	const { t } = useTranslation();
	const navigation = useNavigation();
	const { deleteAllData, showSnackbar } = useAppStore();
	const [isConfirming, setIsConfirming] = useState(false);

	async function handleConfirm() {
		const isDeleted = await deleteAllData();
		setIsConfirming(false);
		if (isDeleted) navigation.reset(createStackState(ROUTES.quickstart));
		else showSnackbar(t("settings.deleteData.failed"));
	}

	return (
		<>
			<ListRow
				icon="trash-outline"
				tone="error"
				titleTone="error"
				title={t("settings.deleteData.row")}
				trailing={null}
				onPress={() => setIsConfirming(true)}
			/>
			{isConfirming && (
				<ConfirmationSheet
					title={t("settings.deleteData.title")}
					message={t("settings.deleteData.message")}
					confirmTitle={t("settings.deleteData.action")}
					onConfirm={handleConfirm}
					onCancel={() => setIsConfirming(false)}
				/>
			)}
		</>
	);
}
