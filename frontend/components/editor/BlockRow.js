import { useFormatter } from "../../hooks/useFormatter.js";
import { BlockDrawing } from "../drawings/BlockDrawing.js";
import { ListRow } from "../ListRow.js";

export function BlockRow({ block, ...props }) {
	const { formatExactLengths } = useFormatter();
	return (
		<ListRow
			leading={<BlockDrawing stepsMm={block.stepsMm} />}
			title={`${block.label} × ${block.quantity}`}
			subtitle={formatExactLengths(block.stepsMm)}
			{...props}
		/>
	);
}
