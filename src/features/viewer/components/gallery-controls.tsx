import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { Button } from "../../../components/button";
import { IconButton } from "../../../components/icon-button";
import { ErrorNotice, Notice } from "../../../components/notice";
import { useShowToast } from "../../../components/toast";
import type { ImageVariant } from "../../../core/database/image-files";
import { useServices } from "../../../core/services/services";
import { useGallerySave } from "../store/use-gallery-save";

interface GalleryControls {
  saveButton: ReactElement;
  /** Permission guidance or the failure of the last save. */
  notice: ReactElement;
}

export function useGalleryControls(imageId: string, variant: ImageVariant): GalleryControls {
  const { permissions } = useServices();
  const showToast = useShowToast();
  const { canSave, refusal, error, saveImage } = useGallerySave(imageId, variant, () =>
    showToast("Saved to your gallery"),
  );

  return {
    saveButton: (
      <IconButton
        icon={Download}
        label="Save to gallery"
        variant="onDark"
        isDisabled={!canSave}
        onPress={saveImage}
      />
    ),
    notice:
      refusal === null ? (
        <ErrorNotice error={error} />
      ) : (
        <Notice
          tone="warning"
          title="Allow photo access to save"
          message={
            refusal === "blocked"
              ? "Turn on photo access for Vertecor in Settings, then save again."
              : "Vertecor needs it to add this image to your gallery."
          }
        >
          {refusal === "blocked" ? (
            <Button
              label="Open Settings"
              variant="secondary"
              isCompact
              onPress={() => void permissions.openSettings()}
            />
          ) : (
            <Button label="Allow access" variant="secondary" isCompact onPress={saveImage} />
          )}
        </Notice>
      ),
  };
}
