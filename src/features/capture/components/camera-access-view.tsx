import CameraOff from "lucide-react-native/icons/camera-off";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { StatusView } from "../../../components/status-view";
import { useServices } from "../../../core/services/services";

const TEXT = {
  denied: {
    title: "Camera access is off",
    message: "Allow the camera to photograph a radiograph, or import one instead.",
  },
  blocked: {
    title: "Camera access is off",
    message: "Turn it on in your phone’s settings, or import a radiograph instead.",
  },
  unavailable: {
    title: "The camera is not available",
    message: "Another app may be using it. You can import a radiograph instead.",
  },
};

interface CameraAccessViewProps {
  status: keyof typeof TEXT;
  onRequestAccess: () => void;
}

/** Replaces the live view. Import stays available below it. */
export function CameraAccessView({ status, onRequestAccess }: CameraAccessViewProps): ReactElement {
  const { permissions } = useServices();
  const opening = useMutation({ mutationFn: () => permissions.openSettings() });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <StatusView icon={CameraOff} isDark {...TEXT[status]}>
        {status !== "blocked" && (
          <Button
            label={status === "denied" ? "Allow camera" : "Try again"}
            onPress={onRequestAccess}
          />
        )}
        {status !== "unavailable" && (
          <Button
            label="Open settings"
            variant={status === "blocked" ? "primary" : "onDark"}
            onPress={opening.mutate}
          />
        )}
        <ErrorNotice error={opening.error} />
      </StatusView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
