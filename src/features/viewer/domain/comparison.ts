import type { Measurement, StudyImage } from "../../measurements/domain/measurement";

export interface ImagedStudy extends Measurement {
  image: StudyImage;
}

export interface StudyPair {
  earlier: ImagedStudy;
  later: ImagedStudy;
}

export function hasImage(study: Measurement): study is ImagedStudy {
  return study.image !== null;
}

/**
 * Returns the two of `studies`, newest first, that `chosenIds` names. The newest others replace
 * an id that is absent or deleted. Null when there are fewer than two studies.
 */
export function selectStudyPair(studies: ImagedStudy[], chosenIds: string[]): StudyPair | null {
  const chosen = studies.filter(({ id }) => chosenIds.includes(id));
  const others = studies.filter(({ id }) => !chosenIds.includes(id));
  const selected = [...chosen, ...others].slice(0, 2);
  const [later, earlier] = studies.filter((study) => selected.includes(study));
  return later && earlier ? { earlier, later } : null;
}
