import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/icon-button";

interface OverlayToggleProps {
  isVisible: boolean;
  onChange: (isVisible: boolean) => void;
}

export function OverlayToggle({ isVisible, onChange }: OverlayToggleProps): ReactElement {
  return (
    <IconButton
      icon={isVisible ? EyeOff : Eye}
      label={isVisible ? "Hide overlay" : "Show overlay"}
      variant="onDark"
      onPress={() => onChange(!isVisible)}
    />
  );
}
