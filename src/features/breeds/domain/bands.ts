import { roundScore, type ScoreKind } from "../../measurements/domain/scores";
import { findBreed } from "./breed-names";
import {
  ALL_BREEDS_VALUES,
  BREED_VALUES,
  type PublishedValue,
  type Statistic,
} from "./published-values";

export interface ScoreRange {
  low: number;
  high: number;
}

/** A published value and the range that is drawn for it. */
export interface Band extends PublishedValue, ScoreRange {
  /** Null for the all-breeds fallback. */
  breed: string | null;
}

export const ALL_BREEDS_LABEL = "All breeds";

export const BAND_NOTE =
  "A band shows what one paper reports in healthy dogs. It is not a diagnostic limit, and papers on one breed differ.";

export const FALLBACK_NOTE =
  "Healthy dogs of some breeds, such as Bulldogs, Boston Terriers, Pomeranians and Boxers, have a higher VHS than the all-breeds band.";

function computeRange(statistic: Statistic): ScoreRange {
  if (statistic.type !== "meanAndSd") {
    return { low: statistic.low, high: statistic.high };
  }
  const { mean, sd } = statistic;
  return { low: roundScore(mean - 2 * sd), high: roundScore(mean + 2 * sd) };
}

/** Returns the band of `kind` for the breed that `breedText` names, or else the all-breeds band. */
export function findBand(breedText: string | null, kind: ScoreKind): Band {
  const breed = breedText === null ? null : findBreed(breedText);
  const breedValue = breed === null ? undefined : BREED_VALUES[breed]?.[kind];
  const value = breedValue ?? ALL_BREEDS_VALUES[kind];
  return { ...value, ...computeRange(value.statistic), breed: breedValue ? breed : null };
}

/** Formats as "9.0–11.2", and keeps a second decimal that the source reports. */
export function formatRange({ low, high }: ScoreRange): string {
  return [low, high].map((value) => value.toFixed(2).replace(/0$/, "")).join("–");
}

/** Formats as "All breeds, 8.7–10.7". */
export function formatBand(band: Band): string {
  return `${band.breed ?? ALL_BREEDS_LABEL}, ${formatRange(band)}`;
}

/** States which statistic the band is, and its sample size. */
export function describeStatistic({ statistic, dogCount }: Band): string {
  const sample = `${dogCount} healthy dogs`;
  switch (statistic.type) {
    case "meanAndSd":
      return `Mean ± 2 standard deviations, calculated from the paper's mean of ${statistic.mean} and SD of ${statistic.sd} in ${sample}. It is not a reference interval.`;
    case "referenceInterval":
      return `The paper's reference interval, from ${sample}.`;
    case "medianAndRange":
      return `The paper's range around a median of ${statistic.median} in ${sample}.`;
  }
}
