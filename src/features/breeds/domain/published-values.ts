import type { ScoreKind } from "../../measurements/domain/scores";

/** The statistic as the source reports it, in vertebrae. */
export type Statistic =
  | { type: "meanAndSd"; mean: number; sd: number }
  | { type: "referenceInterval"; low: number; high: number }
  | { type: "medianAndRange"; median: number; low: number; high: number };

export interface PublishedValue {
  statistic: Statistic;
  dogCount: number;
  citation: string;
}

const BAGARDI = "Bagardi et al., Vet Radiol Ultrasound 2022;63:156–163";
const WANG = "Wang et al., Am J Vet Res 2025, doi:10.2460/ajvr.25.02.0058";
const WIEGEL = "Wiegel et al., PLoS One 2022;17(9):e0274085";

export const ALL_BREEDS_VALUES: Record<ScoreKind, PublishedValue> = {
  vhs: {
    statistic: { type: "meanAndSd", mean: 9.7, sd: 0.5 },
    dogCount: 100,
    citation: "Buchanan, Vet Clin North Am Small Anim Pract 2000, PMID 10768239",
  },
  vlas: {
    statistic: { type: "referenceInterval", low: 1.4, high: 2.2 },
    dogCount: 80,
    citation: "Vezzosi et al., Vet Radiol Ultrasound 2020;61(5):507–511",
  },
};

/** Keyed by the canonical name that `findBreed` returns. */
export const BREED_VALUES: Record<string, Partial<Record<ScoreKind, PublishedValue>>> = {
  "American Eskimo": {
    vhs: {
      statistic: { type: "referenceInterval", low: 9.5, high: 11.5 },
      dogCount: 190,
      citation: WANG,
    },
    vlas: {
      statistic: { type: "referenceInterval", low: 1.7, high: 2.4 },
      dogCount: 190,
      citation: WANG,
    },
  },
  "Australian Cattle Dog": {
    vhs: {
      statistic: { type: "meanAndSd", mean: 10.5, sd: 0.5 },
      dogCount: 20,
      citation: "Luciani et al., “Vertebral heart size in healthy Australian Cattle Dog”, 2019",
    },
  },
  Beagle: {
    vhs: {
      statistic: { type: "meanAndSd", mean: 10.3, sd: 0.4 },
      dogCount: 19,
      citation: "Kraetschmer et al., J Small Anim Pract 2008, doi:10.1111/j.1748-5827.2007.00531.x",
    },
  },
  // The source's "95% range" is a confidence interval of the mean, so it is not used.
  "Cavalier King Charles Spaniel": {
    vhs: {
      statistic: { type: "meanAndSd", mean: 10.08, sd: 0.56 },
      dogCount: 30,
      citation: BAGARDI,
    },
    vlas: {
      statistic: { type: "meanAndSd", mean: 1.79, sd: 0.3 },
      dogCount: 30,
      citation: BAGARDI,
    },
  },
  Dachshund: {
    vhs: {
      statistic: { type: "medianAndRange", median: 10.3, low: 9.25, high: 11.55 },
      dogCount: 51,
      citation: "“Breed-specific vertebral heart scale for the Dachshund”, JAAHA 53(2):73",
    },
  },
  Kangal: {
    vhs: {
      statistic: { type: "meanAndSd", mean: 9.7, sd: 0.67 },
      dogCount: 120,
      citation: "Turk J Vet Anim Sci 29(3), article 21",
    },
  },
  // The source gives VLAS as an interquartile range, which holds only half of the dogs.
  Maltese: {
    vhs: {
      statistic: { type: "meanAndSd", mean: 9.53, sd: 0.46 },
      dogCount: 81,
      citation: "Baisan and Vulpe, Vet Radiol Ultrasound 2022;63(1):18–22",
    },
  },
  "Miniature Australian Shepherd": {
    vhs: {
      statistic: { type: "referenceInterval", low: 9.4, high: 11.5 },
      dogCount: 208,
      citation: WANG,
    },
    vlas: {
      statistic: { type: "referenceInterval", low: 1.7, high: 2.5 },
      dogCount: 208,
      citation: WANG,
    },
  },
  "Norwich Terrier": {
    vhs: {
      statistic: { type: "meanAndSd", mean: 10.6, sd: 0.6 },
      dogCount: 61,
      citation: "Taylor et al., Vet Radiol Ultrasound 2020;61:10–15",
    },
  },
  Pug: {
    vhs: {
      statistic: { type: "referenceInterval", low: 10.1, high: 12.8 },
      dogCount: 32,
      citation: WIEGEL,
    },
    vlas: {
      statistic: { type: "referenceInterval", low: 1.1, high: 2.8 },
      dogCount: 30,
      citation: WIEGEL,
    },
  },
  // The source's "left-to-right" beam direction is right-lateral recumbency.
  Whippet: {
    vhs: {
      statistic: { type: "meanAndSd", mean: 11.3, sd: 0.5 },
      dogCount: 44,
      citation: "Bavegems et al., Vet Radiol Ultrasound 2005;46:400–403",
    },
  },
};
