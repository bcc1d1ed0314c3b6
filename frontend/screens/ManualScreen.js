import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "../components/ActionButton.js";
import { ListGroup } from "../components/ListGroup.js";
import { ChapterRow } from "../components/manual/ChapterRow.js";
import { ScreenHeader } from "../components/ScreenHeader.js";
import { ScreenLayout } from "../components/ScreenLayout.js";
import { SearchField } from "../components/SearchField.js";
import { StatePanel } from "../components/StatePanel.js";
import { createManualSearch, MAX_QUERY_LENGTH } from "../domain/manualSearch.js";
import { useManualChapters } from "../hooks/useManualChapters.js";

export function ManualScreen() {
	const { t } = useTranslation();
	const chapters = useManualChapters();
	const searchManual = useMemo(() => createManualSearch(chapters), [chapters]);
	const [text, setText] = useState("");

	const query = text.trim();
	const isTooLong = query.length > MAX_QUERY_LENGTH;
	const isSearching = query !== "" && !isTooLong;
	const results = isSearching
		? searchManual(query)
		: chapters.map((chapter) => ({ chapter }));

	return (
		<ScreenLayout header={<ScreenHeader title={t("manual.title")} />}>
			<SearchField
				label={t("manual.search")}
				value={text}
				autoCapitalize="none"
				errorMessage={isTooLong && t("editor.error.tooLong", { max: MAX_QUERY_LENGTH })}
				onChangeText={setText}
			/>
			{results.length > 0 ? (
				<ListGroup
					title={
						isSearching ? t("manual.resultCount", { count: results.length }) : undefined
					}
				>
					{results.map((result) => (
						<ChapterRow key={result.chapter.id} {...result} />
					))}
				</ListGroup>
			) : (
				<StatePanel
					icon="search"
					tone="subtle"
					title={t("manual.noResults.title")}
					message={t("manual.noResults.message")}
				>
					<ActionButton
						variant="tinted"
						title={t("manual.allChapters")}
						onPress={() => setText("")}
					/>
				</StatePanel>
			)}
		</ScreenLayout>
	);
}
