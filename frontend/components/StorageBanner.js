import { useTranslation } from "react-i18next";
import { useRecordStore } from "../hooks/useStores.js";
import { NoticeBanner } from "./NoticeBanner.js";

export function StorageBanner() {
	const { t } = useTranslation();
	const records = useRecordStore();

	if (records.hasWriteFailed) {
		return (
			<NoticeBanner
				icon="alert-circle"
				tone="error"
				message={t("storage.writeFailed")}
				actions={[{ title: t("common.retry"), onPress: records.flushWrites }]}
			/>
		);
	}
	if (records.loadProblem === null) return null;
	return (
		<NoticeBanner
			icon="warning"
			message={t(`storage.problem.${records.loadProblem}`)}
			actions={[{ title: t("common.close"), onPress: records.dismissLoadProblem }]}
		/>
	);
}
