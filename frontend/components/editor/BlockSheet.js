import { useState } from "react";
import { useTranslation } from "react-i18next";
import {
	createBlockFormSchema,
	createBlockFormValues,
} from "../../domain/vehicleForm.js";
import { useFormatter } from "../../hooks/useFormatter.js";
import { useValidatedForm } from "../../hooks/useValidatedForm.js";
import { ActionButton } from "../ActionButton.js";
import { ButtonRow } from "../ButtonRow.js";
import { ConfirmationContent } from "../ConfirmationSheet.js";
import { ModalSheet } from "../ModalSheet.js";
import { BLOCK_FIELD_ORDER, BlockFields } from "./BlockFields.js";
import { BlockPresetList } from "./BlockPresetList.js";

const EMPTY_BLOCK = { label: "", quantity: 2, stepsMm: [], isStackable: true };

/** Edits `block`, or offers the presets and an empty form if it is null. */
export function BlockSheet({ block, existingLabels, onSave, onDelete, onClose }) {
	const { t } = useTranslation();
	const formatter = useFormatter();
	const [page, setPage] = useState(block ? "form" : "presets");
	const { form, scrollRef, submit, getFieldProps } = useValidatedForm({
		schema: createBlockFormSchema({ units: formatter.units, existingLabels }),
		defaultValues: createBlockFormValues(block ?? EMPTY_BLOCK, formatter),
		fieldOrder: BLOCK_FIELD_ORDER,
	});
	const { isDirty } = form.formState;
	const title = t(block ? "blocks.edit" : "blocks.add");

	if (page === "presets") {
		return (
			<ModalSheet title={title} onClose={onClose}>
				<BlockPresetList
					existingLabels={existingLabels}
					onSelectPreset={onSave}
					onSelectCustom={() => setPage("form")}
				/>
			</ModalSheet>
		);
	}
	if (page === "discard") {
		return (
			<ModalSheet title={t("editor.discard.title")} onClose={() => setPage("form")}>
				<ConfirmationContent
					message={t("editor.discard.message")}
					confirmTitle={t("editor.discard.action")}
					onConfirm={onClose}
					onCancel={() => setPage("form")}
				/>
			</ModalSheet>
		);
	}
	return (
		<ModalSheet
			title={title}
			scrollRef={scrollRef}
			onClose={isDirty ? () => setPage("discard") : onClose}
			footer={
				<ButtonRow>
					{block && (
						<ActionButton
							variant="destructive"
							title={t("common.delete")}
							onPress={onDelete}
						/>
					)}
					<ActionButton title={t("common.done")} onPress={() => submit(onSave)} />
				</ButtonRow>
			}
		>
			<BlockFields control={form.control} getFieldProps={getFieldProps} />
		</ModalSheet>
	);
}
