import type { ReactElement } from "react";
import { AppText } from "../../../components/app-text";
import { CheckboxRow } from "../../../components/checkbox-row";
import { useHasImageFile } from "../store/use-send-report";

const LABEL = "Include the radiograph";

interface ImageConsentProps {
  imageId: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** It renders nothing when the radiograph is not on this device. */
export function ImageConsent({
  imageId,
  ...checkboxProps
}: ImageConsentProps): ReactElement | null {
  if (!useHasImageFile(imageId).data) {
    return null;
  }
  return (
    <CheckboxRow label={LABEL} {...checkboxProps}>
      <AppText variant="bodyStrong">{LABEL}</AppText>
      <AppText variant="caption" color="mutedText">
        It is kept with your report, along with any names that show in it.
      </AppText>
    </CheckboxRow>
  );
}
