import { useTranslation } from "react-i18next";
import { AppText } from "../components/AppText.js";
import { Icon } from "../components/Icon.js";
import { ListGroup } from "../components/ListGroup.js";
import { ListRow } from "../components/ListRow.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { DATA_CREDITS, SOFTWARE_CREDITS } from "../domain/credits.js";
import { useServices } from "../hooks/useStores.js";

export function LicencesScreen() {
	const { t } = useTranslation();
	const { systemUi } = useServices();

	const renderCredit = ({ name, licence, url }) => (
		<ListRow
			key={name}
			role="link"
			title={name}
			subtitle={licence}
			trailing={<Icon name="open-outline" tone="subtle" size={18} />}
			onPress={() => systemUi.openUrl(url)}
		/>
	);

	return (
		<ScreenLayout header={<ScreenHeader title={t("licences.title")} />}>
			<ListGroup title={t("licences.data")}>{DATA_CREDITS.map(renderCredit)}</ListGroup>
			<AppText variant="caption" tone="subtle">
				{t("licences.dataNote")}
			</AppText>
			<ListGroup title={t("licences.software")}>
				{SOFTWARE_CREDITS.map(renderCredit)}
			</ListGroup>
		</ScreenLayout>
	);
}
