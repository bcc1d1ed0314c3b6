import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ROUTES } from "../navigation/routes.js";
import { IconButton } from "./IconButton.js";

export function HelpButton({ chapterId }) {
	const { t } = useTranslation();
	const navigation = useNavigation();
	return (
		<IconButton
			icon="help-circle-outline"
			label={t("common.help")}
			onPress={() => navigation.navigate(ROUTES.manualChapter, { chapterId })}
		/>
	);
}
