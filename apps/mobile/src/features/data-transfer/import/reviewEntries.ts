import {
  createTextMatcher,
  extractDigits,
  foldText,
} from "@faunaday/shared/domains/records/rules/textSearch";
import type { ImportSample, MatchStatus } from "@faunaday/shared/types/api";
import { chunk } from "es-toolkit";

/** A card is rendered whole, and a breeder may have thousands of animals. */
const MAX_ANIMALS_PER_CARD = 10;

export interface ReviewEntry extends ImportSample {
  id: string;
  searchText: string;
}

export function buildReviewEntries(samples: ImportSample[]): ReviewEntry[] {
  return samples.flatMap(({ client, animals: allAnimals }, sampleIndex) => {
    const animalPages = allAnimals.length > 0 ? chunk(allAnimals, MAX_ANIMALS_PER_CARD) : [[]];
    return animalPages.map((animals, pageIndex) => {
      const texts = [
        [client?.firstName, client?.lastName, client?.email, extractDigits(client?.phone ?? "")],
        ...animals.map(({ name, breed, microchip }) => [name, breed, microchip]),
      ];
      const searchText = foldText(texts.flat().join(" "));
      return { id: `${sampleIndex}:${pageIndex}`, client, animals, searchText };
    });
  });
}

export function hasStatus({ client, animals }: ImportSample, status: MatchStatus): boolean {
  return client?.status === status || animals.some((animal) => animal.status === status);
}

export function searchReviewEntries(entries: ReviewEntry[], query: string): ReviewEntry[] {
  const matchesText = createTextMatcher(query);
  return entries.filter(({ searchText }) => matchesText(searchText));
}
