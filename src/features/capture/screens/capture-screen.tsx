import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useRef, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import type { CameraHandle } from "../../../core/services/media";
import { useServices } from "../../../core/services/services";
import type { MainScreenProps } from "../../../navigation/routes";
import { palette, space } from "../../../theme/tokens";
import { usePatient } from "../../patients/store/patient-queries";
import { CameraAccessView } from "../components/camera-access-view";
import { CaptureControls } from "../components/capture-controls";
import { FramingGuide } from "../components/framing-guide";
import { PinnedNotice } from "../components/pinned-notice";
import { useCaptureStore } from "../store/capture-context";
import { useCameraAccess } from "../store/use-camera-access";
import { useImageIntake } from "../store/use-image-intake";

export function CaptureScreen({ navigation, route }: MainScreenProps<"Capture">): ReactElement {
  const { patientId, replacedCaptureId } = route.params;
  const { CameraView, photoLibrary } = useServices();
  const { data: patient } = usePatient(patientId);
  const isFocused = useIsFocused();
  const cameraRef = useRef<CameraHandle>(null);
  const { status, isInForeground, requestAccess, markUnavailable } = useCameraAccess();
  // After a failed discard the replaced capture stays listed on Patients.
  const discarding = useMutation({ mutationFn: useCaptureStore((state) => state.discardCapture) });

  const { isBusy, problem, acquireImage } = useImageIntake(patientId, (captureId) => {
    if (replacedCaptureId) {
      discarding.mutate(replacedCaptureId);
    }
    navigation.replace("Analysis", { captureId });
  });

  return (
    <ScreenLayout
      title="Capture"
      subtitle={patient?.name}
      onBack={navigation.goBack}
      isDark
      isScrollable={false}
      footer={
        <CaptureControls
          canTakePhoto={status === "granted"}
          isBusy={isBusy}
          onTakePhoto={() =>
            acquireImage("camera", async () => cameraRef.current?.takePhoto() ?? null)
          }
          onImport={() => acquireImage("library", () => photoLibrary.pickImage())}
          onShowTips={() => navigation.navigate("CaptureTips")}
        />
      }
    >
      <View style={styles.body}>
        {status === "granted" || status === "requesting" ? (
          <View style={styles.viewfinder}>
            {status === "granted" && (
              <CameraView
                ref={cameraRef}
                isActive={isFocused && isInForeground}
                onUnavailable={markUnavailable}
              />
            )}
            <FramingGuide />
          </View>
        ) : (
          <CameraAccessView status={status} onRequestAccess={requestAccess} />
        )}
        {problem && (
          <PinnedNotice tone="error" title={problem.title} message={problem.message}>
            {problem.cropAgain && (
              <Button
                label="Crop again"
                variant="secondary"
                isCompact
                onPress={problem.cropAgain}
              />
            )}
          </PinnedNotice>
        )}
        {!problem && status === "granted" && (
          <AppText color="secondaryOnDark" align="center">
            Keep all four edges in view and hold the phone square to the screen.
          </AppText>
        )}
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
  viewfinder: {
    flex: 1,
    overflow: "hidden",
    marginHorizontal: -space.sm,
    backgroundColor: palette.black,
    borderRadius: space.xl,
  },
});
