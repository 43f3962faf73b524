import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { formatCalendarDate, getToday } from "../../../core/calendar-date";
import { cornerRadius, space } from "../../../theme/tokens";
import { formatAge } from "../domain/age";
import { formatIdentifiers, SEX_LABELS, type Patient } from "../domain/patient";
import { PatientInitial } from "./patient-initial";

const LONG_NAME_LENGTH = 20;

export function PatientHeader({ patient }: { patient: Patient }): ReactElement {
  const { name, birthDate, sex, weightKg } = patient;
  const identifiers = formatIdentifiers(patient);
  return (
    <View style={styles.header}>
      <View style={styles.identity}>
        <PatientInitial name={name} />
        <View style={styles.names}>
          <AppText role="heading" variant={name.length > LONG_NAME_LENGTH ? "subtitle" : "title"}>
            {name}
          </AppText>
          {identifiers !== "" && <AppText color="secondaryText">{identifiers}</AppText>}
        </View>
      </View>
      <View style={styles.facts}>
        <FactTile
          label={birthDate === null ? "Age" : `Born ${formatCalendarDate(birthDate)}`}
          value={birthDate && formatAge(birthDate, getToday())}
        />
        <FactTile label="Weight" value={weightKg === null ? null : `${weightKg} kg`} />
        <FactTile label="Sex" value={sex === "unknown" ? null : SEX_LABELS[sex]} />
      </View>
    </View>
  );
}

function FactTile({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <Card accessible aria-label={`${label}: ${value ?? "unknown"}`} style={styles.tile}>
      <AppText variant="label">{value ?? "–"}</AppText>
      <AppText variant="caption" color="mutedText">
        {label}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md },
  identity: { flexDirection: "row", gap: space.md },
  names: { flex: 1, justifyContent: "center" },
  facts: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  tile: {
    flexGrow: 1,
    maxWidth: "100%",
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: cornerRadius.control,
  },
});
