import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { LucideIcon } from "lucide-react-native";
import Camera from "lucide-react-native/icons/camera";
import PawPrint from "lucide-react-native/icons/paw-print";
import Settings from "lucide-react-native/icons/settings";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../components/app-text";
import { useMeasureAction } from "../features/capture/store/use-measure-action";
import { cornerRadius, heights, palette, space } from "../theme/tokens";
import type { TabRoutes } from "./routes";

/** The bar has a fixed height, as the system's own tab bars do, so its labels scale less. */
const LABEL_MAX_FONT_SCALE = 1.3;
const MEASURE_BUTTON_SIZE = 58;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function renderTab(name: keyof TabRoutes, icon: LucideIcon): ReactElement {
    const isSelected = state.routeNames[state.index] === name;
    return (
      <Tab
        label={name}
        icon={icon}
        isSelected={isSelected}
        onPress={() => navigation.navigate(name)}
      />
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {renderTab("Patients", PawPrint)}
      <MeasureButton />
      {renderTab("Settings", Settings)}
    </View>
  );
}

interface TabProps {
  label: string;
  icon: LucideIcon;
  isSelected: boolean;
  onPress: () => void;
}

function Tab({ label, icon: Icon, isSelected, onPress }: TabProps): ReactElement {
  const color = isSelected ? "action" : "mutedText";
  return (
    <Pressable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.item}
    >
      {({ pressed }) => (
        <>
          <View style={[styles.pill, (isSelected || pressed) && styles.selectedPill]}>
            <Icon size={22} color={palette[color]} />
          </View>
          <AppText
            variant="captionStrong"
            color={color}
            maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          >
            {label}
          </AppText>
        </>
      )}
    </Pressable>
  );
}

function MeasureButton(): ReactElement {
  const { isLimitReached, startMeasurement } = useMeasureAction();
  return (
    <Pressable
      role="button"
      aria-label="Measure"
      disabled={isLimitReached}
      onPress={() => startMeasurement(null)}
      style={styles.item}
    >
      {({ pressed }) => (
        <>
          <View
            style={[
              styles.circle,
              pressed && styles.pressedCircle,
              isLimitReached && styles.disabledCircle,
            ]}
          >
            <Camera size={24} color={palette.onAction} />
          </View>
          <AppText
            variant="captionStrong"
            color={isLimitReached ? "mutedText" : "action"}
            maxFontSizeMultiplier={LABEL_MAX_FONT_SCALE}
          >
            Measure
          </AppText>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.cardOutline,
  },
  item: {
    flex: 1,
    height: heights.tabBar,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingBottom: space.sm,
  },
  pill: {
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: cornerRadius.card,
    overflow: "hidden",
  },
  selectedPill: { backgroundColor: palette.actionTint },
  circle: {
    width: MEASURE_BUTTON_SIZE,
    height: MEASURE_BUTTON_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.action,
    borderWidth: 3,
    borderColor: palette.card,
    borderRadius: cornerRadius.round,
  },
  pressedCircle: { backgroundColor: palette.actionPressed },
  disabledCircle: { backgroundColor: palette.fieldOutline },
});
