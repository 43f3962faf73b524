import type { LucideIcon } from "lucide-react-native";
import Images from "lucide-react-native/icons/images";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { cornerRadius, DISABLED_OPACITY, palette, space } from "../../../theme/tokens";

const SHUTTER_SIZE = 76;
const SIDE_BUTTON_SIZE = 48;

interface CaptureControlsProps {
  canTakePhoto: boolean;
  isBusy: boolean;
  onTakePhoto: () => void;
  onImport: () => void;
  onShowTips: () => void;
}

export function CaptureControls(props: CaptureControlsProps): ReactElement {
  const { canTakePhoto, isBusy } = props;
  return (
    <View style={styles.row}>
      <SideButton icon={Images} label="Import" isDisabled={isBusy} onPress={props.onImport} />
      <Pressable
        role="button"
        aria-label="Take photo"
        aria-busy={isBusy}
        disabled={isBusy || !canTakePhoto}
        onPress={() => props.onTakePhoto()}
        style={[styles.shutter, !canTakePhoto && styles.disabled]}
      >
        {({ pressed }) => (
          <View style={[styles.shutterCore, pressed && styles.pressedCore]}>
            {isBusy && <ActivityIndicator aria-hidden color={palette.dark} />}
          </View>
        )}
      </Pressable>
      <SideButton icon={Lightbulb} label="Tips" isDisabled={isBusy} onPress={props.onShowTips} />
    </View>
  );
}

interface SideButtonProps {
  icon: LucideIcon;
  label: string;
  isDisabled: boolean;
  onPress: () => void;
}

function SideButton({ icon: Icon, label, isDisabled, onPress }: SideButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.side, isDisabled && styles.disabled]}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.sideCircle, pressed && styles.pressedCircle]}>
            <Icon size={22} color={palette.onDark} />
          </View>
          <AppText variant="captionStrong" color="secondaryOnDark">
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  disabled: { opacity: DISABLED_OPACITY },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderWidth: 3,
    borderColor: palette.onDark,
    borderRadius: cornerRadius.round,
  },
  shutterCore: {
    flex: 1,
    justifyContent: "center",
    backgroundColor: palette.longAxis,
    borderRadius: cornerRadius.round,
  },
  pressedCore: { backgroundColor: palette.accent },
  side: { flex: 1, alignItems: "center", gap: space.xs },
  sideCircle: {
    width: SIDE_BUTTON_SIZE,
    height: SIDE_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.darkRaised,
    borderRadius: cornerRadius.round,
  },
  pressedCircle: { backgroundColor: palette.darkPressed },
});
