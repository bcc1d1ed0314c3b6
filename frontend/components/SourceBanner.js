import { useSourceNotice } from "../hooks/useSourceNotice.js";
import { NoticeBanner } from "./NoticeBanner.js";

export function SourceBanner() {
	const notice = useSourceNotice();
	return notice && <NoticeBanner {...notice} />;
}
