import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmationContent } from "../ConfirmationSheet.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { ModalSheet } from "../ModalSheet.js";

export function VehicleMenuSheet({ vehicle, onEdit, onDelete, onClose }) {
	const { t } = useTranslation();
	const [isConfirming, setIsConfirming] = useState(false);
	const { name } = vehicle;

	return (
		<ModalSheet
			title={isConfirming ? t("vehicles.deleteTitle", { name }) : name}
			onClose={onClose}
		>
			{isConfirming ? (
				<ConfirmationContent
					message={t("vehicles.deleteMessage")}
					confirmTitle={t("common.delete")}
					onConfirm={onDelete}
					onCancel={onClose}
				/>
			) : (
				<ListGroup>
					<ListRow icon="create-outline" title={t("common.edit")} onPress={onEdit} />
					<ListRow
						icon="trash-outline"
						tone="error"
						titleTone="error"
						title={t("common.delete")}
						trailing={null}
						onPress={() => setIsConfirming(true)}
					/>
				</ListGroup>
			)}
		</ModalSheet>
	);
}
