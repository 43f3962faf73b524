import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { BottomSheet } from "../../../components/bottom-sheet";
import { PressableCard } from "../../../components/card";
import { formatTimestamp } from "../../../core/calendar-date";
import { useMainNavigation } from "../../../navigation/routes";
import { palette, space } from "../../../theme/tokens";
import { usePatient } from "../../patients/store/patient-queries";
import type { Capture, Phase } from "../domain/capture";
import { useCaptureStore } from "../store/capture-context";
import { CaptureThumbnail } from "./capture-thumbnail";

const PHASE_TITLES: Record<Phase["name"], string> = {
  idle: "Image not measured yet",
  failed: "Image not measured yet",
  running: "Measuring…",
  measured: "Result not saved yet",
  unmeasurable: "Could not measure",
};

/** Offers to resume the unsaved captures: all of them, or those of `patientId`. */
export function PendingCaptureBanner({ patientId }: { patientId?: string }): ReactElement | null {
  const navigation = useMainNavigation();
  const startAttempt = useCaptureStore((state) => state.startAttempt);
  const captures = useCaptureStore((state) => state.captures).filter(
    ({ details }) => patientId === undefined || details.patientId === patientId,
  );
  const [isListOpen, setIsListOpen] = useState(false);
  const [newestCapture] = captures;

  function resumeCapture(captureId: string): void {
    setIsListOpen(false);
    startAttempt(captureId);
    navigation.navigate("Analysis", { captureId });
  }

  if (!newestCapture) {
    return null;
  }
  return (
    <>
      {captures.length === 1 ? (
        <CaptureRow capture={newestCapture} onResume={resumeCapture} />
      ) : (
        <BannerCard
          captureId={newestCapture.id}
          actionLabel="Review"
          title={`${captures.length} unsaved radiographs`}
          caption="Kept on this phone"
          onPress={() => setIsListOpen(true)}
        />
      )}
      {isListOpen && (
        <BottomSheet title="Unsaved radiographs" onClose={() => setIsListOpen(false)}>
          <View style={styles.list}>
            {captures.map((capture) => (
              <CaptureRow key={capture.id} capture={capture} onResume={resumeCapture} />
            ))}
          </View>
        </BottomSheet>
      )}
    </>
  );
}

interface CaptureRowProps {
  capture: Capture;
  onResume: (captureId: string) => void;
}

function CaptureRow({ capture, onResume }: CaptureRowProps): ReactElement {
  const { data: patient } = usePatient(capture.details.patientId);
  return (
    <BannerCard
      captureId={capture.id}
      actionLabel="Resume"
      title={PHASE_TITLES[capture.phase.name]}
      caption={[formatTimestamp(capture.createdAt), patient?.name].filter(Boolean).join(" · ")}
      onPress={() => onResume(capture.id)}
    />
  );
}

interface BannerCardProps {
  captureId: string;
  actionLabel: string;
  title: string;
  caption: string;
  onPress: () => void;
}

function BannerCard(props: BannerCardProps): ReactElement {
  const { captureId, actionLabel, title, caption, onPress } = props;
  return (
    <PressableCard
      label={`${actionLabel}: ${title}, ${caption}`}
      onPress={onPress}
      style={styles.card}
    >
      <CaptureThumbnail captureId={captureId} />
      <View style={styles.text}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="secondaryText" numberOfLines={2}>
          {caption}
        </AppText>
        <AppText variant="captionStrong" color="action">
          {actionLabel}
        </AppText>
      </View>
      <ChevronRight size={20} color={palette.action} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  card: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.actionTint,
    borderColor: palette.accent,
  },
  text: { flex: 1 },
});
