import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { FieldFrame, fieldStyles } from "../../../components/field-frame";
import { palette, space } from "../../../theme/tokens";
import { PatientPicker } from "../../patients/components/patient-picker";
import { usePatient } from "../../patients/store/patient-queries";

export const DELETED_MESSAGE = "That patient has been deleted. Choose another.";

interface PatientFieldProps {
  patientId: string;
  onChange: (patientId: string) => void;
}

export function PatientField({ patientId, onChange }: PatientFieldProps): ReactElement {
  const { data: patient } = usePatient(patientId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDeleted = patient === null;
  const text = isDeleted ? "Choose a patient" : (patient?.name ?? "");

  return (
    <FieldFrame
      label="Patient"
      hint={[patient?.breed, patient?.recordNo].filter(Boolean).join(" · ")}
      error={isDeleted ? DELETED_MESSAGE : undefined}
    >
      <Pressable
        role="button"
        aria-label={`Patient: ${text}`}
        onPress={() => setIsPickerOpen(true)}
        style={({ pressed }) => [
          fieldStyles.box,
          styles.box,
          isDeleted && fieldStyles.invalidBox,
          pressed && styles.pressed,
        ]}
      >
        <AppText color={isDeleted ? "mutedText" : "text"} style={styles.text}>
          {text}
        </AppText>
        <ChevronDown size={20} color={palette.mutedText} />
      </Pressable>
      {isPickerOpen && (
        <PatientPicker
          title="Choose a patient"
          onSelect={(selectedId) => {
            setIsPickerOpen(false);
            onChange(selectedId);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { paddingRight: space.md, paddingVertical: space.sm },
  pressed: { backgroundColor: palette.pressed },
  text: { flex: 1 },
});
