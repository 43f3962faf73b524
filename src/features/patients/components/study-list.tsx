import Rows2 from "lucide-react-native/icons/rows-2";
import type { ReactElement } from "react";
import { Button } from "../../../components/button";
import { Section } from "../../../components/section";
import { useMainNavigation } from "../../../navigation/routes";
import { StudyCard } from "../../measurements/components/study-card";
import type { Measurement } from "../../measurements/domain/measurement";
import { CollapsibleRows } from "./collapsible-rows";

interface StudyListProps {
  patientId: string;
  /** Newest first. */
  studies: Measurement[];
}

export function StudyList({ patientId, studies }: StudyListProps): ReactElement {
  const navigation = useMainNavigation();
  const canCompare = studies.filter((study) => study.image !== null).length >= 2;
  return (
    <Section
      title="Studies"
      action={
        canCompare && (
          <Button
            label="Compare"
            icon={Rows2}
            variant="plain"
            isCompact
            onPress={() => navigation.navigate("CompareStudies", { patientId })}
          />
        )
      }
    >
      <CollapsibleRows
        rows={studies.map((study) => (
          <StudyCard
            key={study.id}
            study={study}
            onPress={() => navigation.navigate("Study", { measurementId: study.id })}
          />
        ))}
        expandLabel={`Show all ${studies.length} studies`}
        collapseLabel="Show recent studies"
      />
    </Section>
  );
}
