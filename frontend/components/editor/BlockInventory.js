import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_BLOCK_TYPE_COUNT } from "../../domain/vehicle.js";
import { useServices } from "../../hooks/useStores.js";
import { ListGroup } from "../ListGroup.js";
import { ListRow } from "../ListRow.js";
import { BlockRow } from "./BlockRow.js";
import { BlockSheet } from "./BlockSheet.js";

export function BlockInventory({ blocks, onChange }) {
	const { t } = useTranslation();
	const { createId } = useServices();
	/** `{ block }` while the sheet is open; `block` is null for a new one. */
	const [sheet, setSheet] = useState(null);
	const otherBlocks = blocks.filter((block) => block.id !== sheet?.block?.id);

	function applyBlocks(nextBlocks) {
		setSheet(null);
		onChange(nextBlocks);
	}

	function handleSave(fields) {
		const savedBlock = { ...fields, id: sheet.block?.id ?? createId() };
		applyBlocks(
			sheet.block
				? blocks.map((block) => (block.id === savedBlock.id ? savedBlock : block))
				: [...blocks, savedBlock],
		);
	}

	return (
		<>
			<ListGroup>
				{blocks.map((block) => (
					<BlockRow key={block.id} block={block} onPress={() => setSheet({ block })} />
				))}
				{blocks.length < MAX_BLOCK_TYPE_COUNT ? (
					<ListRow
						icon="add"
						title={t("blocks.add")}
						titleTone="action"
						trailing={null}
						onPress={() => setSheet({ block: null })}
					/>
				) : (
					<ListRow
						icon="information-circle-outline"
						titleTone="subtle"
						title={t("blocks.limit", { max: MAX_BLOCK_TYPE_COUNT })}
					/>
				)}
			</ListGroup>
			{sheet && (
				<BlockSheet
					block={sheet.block}
					existingLabels={otherBlocks.map((block) => block.label)}
					onSave={handleSave}
					onDelete={() => applyBlocks(otherBlocks)}
					onClose={() => setSheet(null)}
				/>
			)}
		</>
	);
}
