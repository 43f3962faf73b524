import Images from "lucide-react-native/icons/images";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { AppText } from "../../../components/app-text";
import { BottomSheet } from "../../../components/bottom-sheet";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView, StatusView } from "../../../components/status-view";
import type { MainScreenProps } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { StudyCard } from "../../measurements/components/study-card";
import { DISCLAIMER } from "../../measurements/domain/measurement";
import { useMeasurements } from "../../measurements/store/measurement-queries";
import { usePatient } from "../../patients/store/patient-queries";
import { ComparedStudy } from "../components/compared-study";
import { OverlayToggle } from "../components/overlay-toggle";
import { ScoreDifferences } from "../components/score-differences";
import { hasImage, selectStudyPair } from "../domain/comparison";
import { INITIAL_ZOOM } from "../domain/zoom";

export function CompareStudiesScreen({
  route,
  navigation,
}: MainScreenProps<"CompareStudies">): ReactElement {
  const { patientId } = route.params;
  const { data: patient } = usePatient(patientId);
  const { data: measurements, error, isPending, refetch } = useMeasurements(patientId);
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  // While the user replaces one study of the pair, the id of the other.
  const [keptId, setKeptId] = useState<string | null>(null);

  const studies = measurements?.filter(hasImage) ?? [];
  const pair = selectStudyPair(studies, chosenIds);

  if (pair === null) {
    return (
      <ScreenLayout title="Compare studies" onBack={navigation.goBack}>
        {isPending && <SkeletonRows />}
        {error && (
          <LoadErrorView title="Could not load the studies" error={error} onRetry={refetch} />
        )}
        {measurements && (
          <StatusView
            icon={Images}
            title="Nothing to compare yet"
            message="Comparing needs two studies with a radiograph."
          >
            <Button label="Go back" onPress={navigation.goBack} />
          </StatusView>
        )}
      </ScreenLayout>
    );
  }

  const { earlier, later } = pair;
  const sharedProps = { comparedImages: [earlier.image, later.image], zoom, isOverlayVisible };
  return (
    <ScreenLayout
      title="Compare studies"
      subtitle={patient?.name}
      isDark
      isScrollable={false}
      onBack={navigation.goBack}
      action={<OverlayToggle isVisible={isOverlayVisible} onChange={setIsOverlayVisible} />}
      footer={
        <>
          <ScoreDifferences {...pair} />
          <AppText variant="caption" color="secondaryOnDark" maxFontSizeMultiplier={1.3}>
            Scaled to the same vertebral length. {DISCLAIMER}
          </AppText>
        </>
      }
    >
      <View style={styles.stack}>
        <ComparedStudy study={earlier} onReplace={() => setKeptId(later.id)} {...sharedProps} />
        <ComparedStudy study={later} onReplace={() => setKeptId(earlier.id)} {...sharedProps} />
      </View>
      {keptId !== null && (
        <BottomSheet title="Choose a study" onClose={() => setKeptId(null)}>
          <View style={styles.choices}>
            {studies
              .filter(({ id }) => id !== keptId)
              .map((study) => (
                <StudyCard
                  key={study.id}
                  study={study}
                  onPress={() => {
                    setChosenIds([keptId, study.id]);
                    setKeptId(null);
                  }}
                />
              ))}
          </View>
        </BottomSheet>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, gap: 2 },
  choices: { gap: space.sm },
});
