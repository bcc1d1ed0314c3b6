import { Component } from "react";
import { useTranslation } from "react-i18next";
import { ActionButton } from "./ActionButton.js";
import { ScreenLayout } from "./ScreenLayout.js";
import { StatePanel } from "./StatePanel.js";

function ErrorFallback({ onReset }) {
	const { t } = useTranslation();
	return (
		<ScreenLayout footer={<ActionButton title={t("crash.action")} onPress={onReset} />}>
			<StatePanel
				icon="build-outline"
				title={t("crash.title")}
				message={t("crash.message")}
			/>
		</ScreenLayout>
	);
}

/** The stores live above this boundary, so remounting its children loses no data. */
export class ErrorBoundary extends Component {
	state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	render() {
		if (!this.state.hasError) return this.props.children;
		return <ErrorFallback onReset={() => this.setState({ hasError: false })} />;
	}
}
