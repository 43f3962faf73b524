import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, space } from "../theme/tokens";
import { AppText } from "./app-text";
import { FormScrollView } from "./form-scroll-view";
import { IconButton } from "./icon-button";
import { ScrimModal } from "./scrim-modal";

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  /** Pass false when `children` scroll themselves. The sheet then takes its full height. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** It is open while mounted. */
export function BottomSheet({
  title,
  onClose,
  isScrollable = true,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrimModal onClose={onClose} style={[styles.backdrop, { paddingTop: insets.top + space.xl }]}>
      <View
        style={[styles.sheet, !isScrollable && styles.fullHeight, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.header}>
          <AppText role="heading" variant="subtitle" style={styles.title}>
            {title}
          </AppText>
          <IconButton icon={X} label="Close" onPress={onClose} />
        </View>
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.content}>{children}</FormScrollView>
        ) : (
          children
        )}
      </View>
    </ScrimModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { justifyContent: "flex-end" },
  sheet: {
    flexShrink: 1,
    backgroundColor: palette.page,
    borderTopLeftRadius: space.xl,
    borderTopRightRadius: space.xl,
  },
  fullHeight: { flexGrow: 1 },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
});
