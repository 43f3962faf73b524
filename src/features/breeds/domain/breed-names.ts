import { normalizeText } from "../../../core/text";
import aliases from "./breed-aliases.json";

interface Breed {
  name: string;
  /** The normalized words of the name and of each alias. */
  spellings: string[][];
}

function splitWords(text: string): string[] {
  return normalizeText(text)
    .split(/[ .-]/)
    .filter((word) => word !== "");
}

function buildBreeds(aliasesByName: Record<string, string[]>): Breed[] {
  return Object.entries(aliasesByName).map(([name, breedAliases]) => ({
    name,
    spellings: [name, ...breedAliases].map(splitWords),
  }));
}

const PURE_BREEDS = buildBreeds(aliases.breeds);
const ALL_BREEDS = [...PURE_BREEDS, ...buildBreeds(aliases.crosses)];

const NAME_BY_SPELLING = new Map(
  PURE_BREEDS.flatMap(({ name, spellings }) => spellings.map((words) => [words.join(""), name])),
);

/**
 * Returns the canonical name when the whole of `text` is a breed's name or alias, ignoring case,
 * accents, spaces and hyphens. A cross, such as "Cavalier x" or "Cavapoo", returns null.
 */
export function findBreed(text: string): string | null {
  return NAME_BY_SPELLING.get(splitWords(text).join("")) ?? null;
}

/** Returns up to `limit` names in which each word of `text` starts a word, best match first. */
export function suggestBreeds(text: string, limit: number): string[] {
  const typedWords = splitWords(text);
  if (typedWords.length === 0) {
    return [];
  }
  const listMatches = (isMatch: (words: string[]) => boolean): string[] =>
    ALL_BREEDS.filter(({ spellings }) => spellings.some(isMatch)).map(({ name }) => name);

  const typedKey = typedWords.join("");
  const names = new Set([
    ...listMatches((words) => words.join("") === typedKey),
    ...listMatches((words) => words.join("").startsWith(typedKey)),
    ...listMatches((words) =>
      typedWords.every((typedWord) => words.some((word) => word.startsWith(typedWord))),
    ),
  ]);
  return [...names].slice(0, limit);
}
