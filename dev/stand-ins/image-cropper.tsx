import { useRef, useState, type ReactElement } from "react";
import {
  Cropper,
  getTransformedImageSize,
  type CropperRef,
  type CropperState,
} from "react-advanced-cropper";
import "react-advanced-cropper/dist/style.css";
import "react-advanced-cropper/dist/themes/corners.css";
import type { CroppedImage, ImageCropper, SourceImage } from "../../src/core/services/media";
import { encodeJpeg } from "./blobs";
import { openDialog, SystemDialog } from "./system-dialog";

interface CropScreenProps {
  source: SourceImage;
  maxSide: number;
  onClose(result: CroppedImage | null): void;
}

/** Rotates by a quarter turn and selects the whole image again. */
function rotateClockwise(cropper: CropperRef): void {
  cropper.rotateImage(90, { transitions: false, immediately: true });
  cropper.setState(
    (state) => {
      const wholeImage = state && { left: 0, top: 0, ...getTransformedImageSize(state) };
      return state && { ...state, coordinates: wholeImage, visibleArea: wholeImage };
    },
    { transitions: false, immediately: true },
  );
  cropper.reconcileState({ transitions: false });
}

async function exportSelection(cropper: CropperRef, maxSide: number): Promise<CroppedImage> {
  const canvas = cropper.getCanvas();
  const selection = cropper.getCoordinates();
  if (!canvas || !selection) {
    throw new Error("exportSelection was called before the cropper loaded its image");
  }
  const { left, top, width, height } = selection;
  // The cropper truncates fractional sizes, which can put an image one pixel under the minimum.
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  return { ...(await encodeJpeg(canvas, size)), cropRectangle: { x: left, y: top, width, height } };
}

function CropScreen({ source, maxSide, onClose }: CropScreenProps): ReactElement {
  const cropperRef = useRef<CropperRef>(null);
  const [isReady, setIsReady] = useState(false);

  async function confirmSelection(): Promise<void> {
    setIsReady(false);
    onClose(await exportSelection(cropperRef.current!, maxSide));
  }

  return (
    <SystemDialog title="Crop and rotate" variant="full-screen" onCancel={() => onClose(null)}>
      <Cropper
        ref={cropperRef}
        src={source.uri}
        checkOrientation={false}
        defaultSize={(state: CropperState) => getTransformedImageSize(state)}
        stencilProps={{ grid: true }}
        onReady={() => setIsReady(true)}
      />
      <footer>
        <button onClick={() => onClose(null)}>Cancel</button>
        <button disabled={!isReady} onClick={() => rotateClockwise(cropperRef.current!)}>
          Rotate
        </button>
        <button disabled={!isReady} onClick={confirmSelection}>
          Use image
        </button>
      </footer>
    </SystemDialog>
  );
}

export const imageCropper: ImageCropper = {
  cropImage: (source, maxSide) =>
    openDialog<CroppedImage | null>((close) => (
      <CropScreen source={source} maxSide={maxSide} onClose={close} />
    )),
};
