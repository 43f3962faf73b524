import type { ComponentProps, ReactElement } from "react";
import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { Notice } from "../../../components/notice";

const MAX_WINDOW_FRACTION = 0.36;

/** A `Notice` outside the screen's scroll view. With large text it scrolls instead of overflowing. */
export function PinnedNotice(props: ComponentProps<typeof Notice>): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_FRACTION;
  return (
    <ScrollView style={[styles.view, { maxHeight }]}>
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ view: { flexGrow: 0 } });
