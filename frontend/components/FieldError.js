import { useAlertAnnouncement } from "../hooks/useAlertAnnouncement.js";
import { AppText } from "./AppText.js";
import { Icon } from "./Icon.js";
import { InlineRow } from "./InlineRow.js";

export function FieldError({ message }) {
	useAlertAnnouncement(message);
	if (!message) return null;
	return (
		<InlineRow accessible role="alert" aria-live="polite" gap={6}>
			<Icon name="warning" tone="error" size={15} />
			<AppText variant="caption" tone="error">
				{message}
			</AppText>
		</InlineRow>
	);
}
