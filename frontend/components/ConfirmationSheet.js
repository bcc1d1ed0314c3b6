import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton.js";
import { AppText } from "./AppText.js";
import { ModalSheet } from "./ModalSheet.js";

export function ConfirmationContent({ message, confirmTitle, onConfirm, onCancel }) {
	const { t } = useTranslation();
	return (
		<>
			<AppText variant="lead" tone="subtle">
				{message}
			</AppText>
			<ActionButton variant="destructive" title={confirmTitle} onPress={onConfirm} />
			<ActionButton variant="secondary" title={t("common.cancel")} onPress={onCancel} />
		</>
	);
}

export function ConfirmationSheet({ title, ...props }) {
	return (
		<ModalSheet title={title} onClose={props.onCancel}>
			<ConfirmationContent {...props} />
		</ModalSheet>
	);
}
