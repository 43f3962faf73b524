import { useMutation } from "@tanstack/react-query";
import Dog from "lucide-react-native/icons/dog";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { CheckboxRow } from "../../../components/checkbox-row";
import { ErrorNotice, Notice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import type { MainScreenProps } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { TipCard, type Tip } from "../components/tip-card";
import { useTipsStore } from "../store/capture-context";

const TIPS: Tip[] = [
  { fault: "glare", title: "Dark room", message: "Dim the lights so the screen has no glare." },
  { fault: "offCenter", title: "Center the image", message: "Keep all four edges in view." },
  { fault: "tilt", title: "Face it squarely", message: "Hold the phone parallel to the screen." },
  { fault: "flash", title: "No flash", message: "Its reflection hides the heart and spine." },
];

export function CaptureTipsScreen({
  navigation,
  route,
}: MainScreenProps<"CaptureTips">): ReactElement {
  const { isDismissed, setDismissed, markSeen } = useTipsStore();
  const dismissal = useMutation({ mutationFn: setDismissed });

  function closeTips(): void {
    markSeen();
    if (route.params) {
      navigation.replace("Capture", route.params);
    } else {
      navigation.goBack();
    }
  }

  return (
    <ScreenLayout
      title="Capture tips"
      onBack={navigation.goBack}
      footer={<Button label={route.params ? "Continue" : "Done"} onPress={closeTips} />}
    >
      <View style={styles.list}>
        <Notice
          tone="info"
          icon={Dog}
          title="Dogs, right-lateral thorax only"
          message="Results on cats and on left views are not guaranteed."
        />
        {TIPS.map((tip) => (
          <TipCard key={tip.fault} {...tip} />
        ))}
        <CheckboxRow
          label="Don’t show these tips again"
          isChecked={isDismissed}
          onChange={dismissal.mutate}
        />
        <ErrorNotice error={dismissal.error} />
      </View>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
