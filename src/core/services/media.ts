import type { Ref } from "react";

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Size {
  x: number;
  y: number;
}

/** A temporary image file. `width` and `height` are pixels after EXIF orientation. */
export interface SourceImage extends Size {
  uri: string;
}

export interface CroppedImage extends SourceImage {
  /**
   * The selected area in source pixels, before any resize. The minimum size is checked against it,
   * because the iOS cropper upscales a small selection.
   */
  cropRectangle: Rectangle;
}

export interface ImageCropper {
  /**
   * Opens the crop and rotate screen. The output keeps the selection's aspect ratio and is at most
   * `maxSide` pixels on its longer side. Resolves to null on cancel.
   */
  cropImage(source: SourceImage, maxSide: number): Promise<CroppedImage | null>;
}

export interface PhotoLibrary {
  /** Needs no permission. Resolves to null on cancel. */
  pickImage(): Promise<SourceImage | null>;
  /** Needs the `photoLibrary` permission. */
  saveImage(uri: string): Promise<void>;
}

export interface CameraHandle {
  /** Takes a full-resolution JPEG with the flash off. */
  takePhoto(): Promise<SourceImage>;
}

/** The live view of the back camera. It fills its parent and needs the `camera` permission. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  isActive: boolean;
  /** Called when the device has no back camera or the capture session fails. */
  onUnavailable(): void;
}

export interface PdfRenderer {
  /** Renders `html` on A4 pages and resolves to the URI of a temporary `<fileName>.pdf`. */
  renderPdf(html: string, fileName: string): Promise<string>;
}
