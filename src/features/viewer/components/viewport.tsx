import { useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import type { Size } from "../../../core/services/media";
import { palette } from "../../../theme/tokens";

interface ViewportProps {
  style: StyleProp<ViewStyle>;
  /** Called once the view has a size. */
  children: (size: Size) => ReactNode;
}

/** A black, clipping view that passes its measured size to its content. */
export function Viewport({ style, children }: ViewportProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="viewport"
      style={[styles.viewport, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0 && layout.height > 0) {
          setSize({ width: layout.width, height: layout.height });
        }
      }}
    >
      {size && children(size)}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { overflow: "hidden", backgroundColor: palette.black },
});
