import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useSensorStore } from "../../hooks/useStores.js";
import { SPACING } from "../../theme/metrics.js";
import { ActionButton } from "../ActionButton.js";
import { FieldError } from "../FieldError.js";
import { InlineRow } from "../InlineRow.js";
import { ListRow } from "../ListRow.js";

/** A sensor with its pairing error and, for each handler given, a button. */
export function SensorRow({ sensor, onConnect, onForget, children, ...props }) {
	const { t } = useTranslation();
	const pairing = useSensorStore((state) =>
		state.pairing?.id === sensor.id ? state.pairing : null,
	);
	const name = sensor.name || t("sources.sensor");
	const isPending = Boolean(pairing?.isPending);

	return (
		<ListRow icon="bluetooth" title={name} {...props}>
			{children}
			<FieldError message={pairing?.error && t(`sensors.error.${pairing.error}`)} />
			<InlineRow style={styles.buttons}>
				{onConnect && (
					<ActionButton
						isCompact
						variant="tinted"
						isBusy={isPending}
						title={t(isPending ? "sensors.status.connecting" : "sensors.connect")}
						label={t("sensors.connectTo", { name })}
						onPress={() => onConnect({ id: sensor.id, name })}
						style={styles.button}
					/>
				)}
				{onForget && (
					<ActionButton
						isCompact
						variant="secondary"
						title={t("sensors.forget")}
						label={t("sensors.forgetNamed", { name })}
						onPress={onForget}
						style={styles.button}
					/>
				)}
			</InlineRow>
		</ListRow>
	);
}

const styles = StyleSheet.create({
	buttons: { flexWrap: "wrap", marginTop: SPACING.xs },
	button: { paddingHorizontal: SPACING.lg, maxWidth: "100%" },
});
