import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, Image, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { useIsOnline } from "../../../core/services/use-is-online";
import { useMainNavigation } from "../../../navigation/routes";
import { cornerRadius, palette, space } from "../../../theme/tokens";
import { usePatient } from "../../patients/store/patient-queries";
import { LIMIT_MESSAGE } from "../../usage/domain/quota";
import { useQuota } from "../../usage/store/use-quota";
import { canStartAttempt, type Capture, type Phase } from "../domain/capture";
import { useCaptureImageUri, useCaptureStore } from "../store/capture-context";
import { ActionRow } from "./action-row";
import { AttemptProgress } from "./attempt-progress";
import { describeStoppedPhase, type StoppedPhase } from "./attempt-status";

interface AnalyzingViewProps {
  capture: Capture;
  phase: Exclude<Phase, { name: "measured" }>;
  onDiscard: () => void;
}

/** The screen of a capture that has no result. */
export function AnalyzingView({ capture, phase, onDiscard }: AnalyzingViewProps): ReactElement {
  const navigation = useMainNavigation();
  const isRunning = phase.name === "running";
  const { data: patient } = usePatient(capture.details.patientId);
  const uri = useCaptureImageUri(capture.id);
  const cancelAttempt = useCaptureStore((state) => state.cancelAttempt);

  return (
    <ScreenLayout
      title={isRunning ? "Analyzing" : "Analysis"}
      subtitle={patient?.name}
      onBack={navigation.goBack}
      isDark
      footer={
        isRunning ? (
          <Button label="Cancel" variant="onDark" onPress={() => cancelAttempt(capture.id)} />
        ) : (
          <StoppedActions capture={capture} onDiscard={onDiscard} />
        )
      }
    >
      <View style={styles.frame}>
        <Image
          accessible
          accessibilityIgnoresInvertColors
          aria-label="Your radiograph"
          source={{ uri }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      {isRunning ? <AttemptProgress progress={phase.progress} /> : <StoppedStatus phase={phase} />}
    </ScreenLayout>
  );
}

function StoppedStatus({ phase }: { phase: StoppedPhase }): ReactElement {
  const { icon: Icon, title, message } = describeStoppedPhase(phase, useIsOnline());
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);
  return (
    <View style={styles.status}>
      <View style={styles.tile}>
        <Icon size={24} color={palette.longAxis} />
      </View>
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle" color="onDark">
          {title}
        </AppText>
        <AppText color="secondaryOnDark">{message}</AppText>
      </View>
    </View>
  );
}

function StoppedActions({ capture, onDiscard }: Omit<AnalyzingViewProps, "phase">): ReactElement {
  const { id, phase, details } = capture;
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const { isLimitReached } = useQuota();
  const startAttempt = useCaptureStore((state) => state.startAttempt);
  const discardAction = { label: "Discard", variant: "onDark", onPress: onDiscard } as const;

  // The cached quota never disables a retry: the server may have counted this image already.
  if (canStartAttempt(phase)) {
    const label = phase.name === "idle" ? "Measure now" : "Try again";
    const retryAction = { label, isDisabled: !isOnline, onPress: () => startAttempt(id) };
    return <ActionRow secondary={discardAction} primary={retryAction} />;
  }
  const retakeImage = (): void =>
    navigation.replace("Capture", { patientId: details.patientId, replacedCaptureId: id });
  return (
    <>
      {isLimitReached && (
        <AppText color="secondaryOnDark" align="center">
          {LIMIT_MESSAGE}
        </AppText>
      )}
      <ActionRow
        secondary={discardAction}
        primary={{ label: "Retake", isDisabled: isLimitReached, onPress: retakeImage }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 120,
    overflow: "hidden",
    marginHorizontal: -space.sm,
    marginTop: -space.md,
    marginBottom: space.sm,
    backgroundColor: palette.black,
    borderRadius: space.xl,
  },
  status: { flexDirection: "row", alignItems: "flex-start", gap: space.md },
  tile: {
    padding: space.md,
    backgroundColor: palette.darkRaised,
    borderRadius: cornerRadius.control,
  },
  text: { flex: 1, gap: space.xs },
});
