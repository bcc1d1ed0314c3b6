import { useNavigation } from "@react-navigation/native";
import { ROUTES } from "../../navigation/routes.js";
import { usePalette } from "../../theme/PaletteContext.js";
import { AppText } from "../AppText.js";
import { ListRow } from "../ListRow.js";
import { CHAPTER_APPEARANCES } from "./chapterAppearances.js";

/** Shows the chapter's summary, or a search `excerpt` with its matches highlighted. */
export function ChapterRow({ chapter, excerpt }) {
	const navigation = useNavigation();
	const highlightStyle = { backgroundColor: usePalette().tintWarning };

	const renderSegment = ({ text, isMatch }, index) =>
		isMatch ? (
			<AppText
				key={index}
				testID="search-match"
				variant="captionStrong"
				style={highlightStyle}
			>
				{text}
			</AppText>
		) : (
			text
		);

	return (
		<ListRow
			icon={CHAPTER_APPEARANCES[chapter.id].icon}
			title={chapter.title}
			subtitle={excerpt ? undefined : chapter.summary}
			onPress={() => navigation.navigate(ROUTES.manualChapter, { chapterId: chapter.id })}
		>
			{excerpt && (
				<AppText variant="caption" tone="subtle">
					{excerpt.map(renderSegment)}
				</AppText>
			)}
		</ListRow>
	);
}
