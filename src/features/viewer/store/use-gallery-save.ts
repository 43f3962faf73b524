import { useMutation } from "@tanstack/react-query";
import type { ImageVariant } from "../../../core/database/image-files";
import { useServices } from "../../../core/services/services";
import { useImageUri } from "../../measurements/store/measurement-queries";

export interface GallerySave {
  /** False while the file is missing or a save is running. */
  canSave: boolean;
  /** Set when the last attempt had no permission. */
  refusal: "denied" | "blocked" | null;
  error: unknown;
  saveImage(): void;
}

export function useGallerySave(
  imageId: string,
  variant: ImageVariant,
  onSaved: () => void,
): GallerySave {
  const { permissions, photoLibrary } = useServices();
  const { data: uri } = useImageUri(imageId, variant);
  const mutation = useMutation({
    async mutationFn(imageUri: string) {
      const status = await permissions.requestPermission("photoLibrary");
      if (status !== "granted") {
        return status;
      }
      await photoLibrary.saveImage(imageUri);
      onSaved();
      return null;
    },
  });

  return {
    canSave: Boolean(uri) && !mutation.isPending,
    refusal: mutation.data ?? null,
    error: mutation.error,
    saveImage() {
      if (uri) {
        mutation.mutate(uri);
      }
    },
  };
}
