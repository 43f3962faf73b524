import Camera from "lucide-react-native/icons/camera";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTier } from "../../../account/account-context";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { useMainNavigation } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { useMeasureAction } from "../../capture/store/use-measure-action";
import { LIMIT_MESSAGE } from "../../usage/domain/quota";

export function PatientActions({ patientId }: { patientId: string }): ReactElement {
  const navigation = useMainNavigation();
  const { isLimitReached, startMeasurement } = useMeasureAction();
  const isLocked = useTier() === "free";

  return (
    <View style={styles.actions}>
      <Button
        label="Measure new"
        icon={Camera}
        isDisabled={isLimitReached}
        onPress={() => startMeasurement(patientId)}
      />
      {isLimitReached && <Notice tone="warning" message={LIMIT_MESSAGE} />}
      <View style={styles.proActions}>
        <Button
          label="Add manual entry"
          icon={isLocked ? Lock : PencilLine}
          variant="secondary"
          isCompact
          isDisabled={isLocked}
          onPress={() => navigation.navigate("ManualEntry", { patientId })}
          style={styles.proAction}
        />
        <Button
          label="Export PDF"
          icon={isLocked ? Lock : FileText}
          variant="secondary"
          isCompact
          isDisabled={isLocked}
          onPress={() => navigation.navigate("PdfExport", { patientId })}
          style={styles.proAction}
        />
      </View>
      {isLocked && (
        <AppText variant="caption" color="secondaryText" align="center">
          Manual entry and PDF export are locked on the free tier. Ask your clinic about Pro.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  proActions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  proAction: { flexGrow: 1, maxWidth: "100%" },
});
