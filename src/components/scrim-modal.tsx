import { useEffect, type ReactElement, type ReactNode } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { palette } from "../theme/tokens";

interface ScrimModalProps {
  /** Called by a tap on the scrim, Android's back button and iOS's escape gesture. */
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed backdrop of dialogs and sheets. It is open while mounted. */
export function ScrimModal({ onClose, style, children }: ScrimModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  // `KeyboardAvoidingView` does not detect a keyboard that was open before it mounted.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.content, style]} onAccessibilityEscape={onClose}>
          <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  content: { flex: 1 },
});
