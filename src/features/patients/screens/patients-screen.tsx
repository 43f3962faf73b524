import Plus from "lucide-react-native/icons/plus";
import { useCallback, useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { useMainNavigation } from "../../../navigation/routes";
import { PendingCaptureBanner } from "../../capture/components/pending-capture-banner";
import { SyncAttentionBanner } from "../../sync/components/sync-attention-banner";
import { QuotaBanner } from "../../usage/components/quota-banner";
import { PatientList } from "../components/patient-list";

export function PatientsScreen(): ReactElement {
  const navigation = useMainNavigation();
  const [searchText, setSearchText] = useState("");

  // Stable, so that typing a search does not render the memoized rows again.
  const openPatient = useCallback(
    (patientId: string) => {
      Keyboard.dismiss();
      navigation.navigate("PatientDetail", { patientId });
    },
    [navigation],
  );

  function openEditor(): void {
    // The search could otherwise hide the new patient.
    setSearchText("");
    navigation.navigate("PatientEditor");
  }

  return (
    <ScreenLayout
      title="Patients"
      isScrollable={false}
      action={<Button label="New patient" icon={Plus} isCompact onPress={openEditor} />}
    >
      <PatientList
        searchText={searchText}
        onSearchTextChange={setSearchText}
        header={
          <>
            <PendingCaptureBanner />
            <SyncAttentionBanner />
            <QuotaBanner />
          </>
        }
        onSelect={openPatient}
        onCreate={openEditor}
      />
    </ScreenLayout>
  );
}
