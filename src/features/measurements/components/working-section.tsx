import type { ReactElement } from "react";
import { MenuGroup, MenuRow } from "../../../components/menu";
import { Section } from "../../../components/section";
import { formatCalendarDate, formatTimestamp } from "../../../core/calendar-date";
import type { Measurement } from "../domain/measurement";
import { formatAxisLength, type Result } from "../domain/result";
import { formatScore } from "../domain/scores";

interface WorkingSectionProps {
  result: Result;
  /** Undefined until the result is saved. */
  study?: Measurement;
}

/** How the scores add up, and who produced them, when and with which model. */
export function WorkingSection({ result, study }: WorkingSectionProps): ReactElement {
  const { analysis } = result;
  return (
    <Section title={analysis ? "How it was measured" : "Details"}>
      <MenuGroup>
        {analysis && (
          <MenuRow
            label="L + S = VHS"
            value={`${formatAxisLength(analysis.longAxisVertebrae)} + ${formatAxisLength(analysis.shortAxisVertebrae)} = ${formatScore(result.vhs)}`}
            description="The long and short axes, each counted in vertebrae from T4. The sum is rounded once."
          />
        )}
        {analysis && (
          <MenuRow
            label="VLAS"
            value={formatScore(result.vlas)}
            description="From the carina to the caudal left atrium, in vertebrae from T4."
          />
        )}
        {analysis && <MenuRow label="Model version" value={analysis.modelVersion} />}
        {study && <MenuRow label="Study date" value={formatCalendarDate(study.studyDate)} />}
        {study && (
          <MenuRow
            label={analysis ? "Measured by" : "Entered by"}
            value={study.createdByName}
            description={formatTimestamp(study.createdAt)}
          />
        )}
      </MenuGroup>
    </Section>
  );
}
