import { collapseWhitespace, TermIndex } from './term-index.js';
import { readVocabularyFile } from './vocabulary-files.js';

interface City {
  name: string;
  aliases?: string[];
  /** The name of the entry for the metropolitan region that contains this city. */
  region?: string;
}

const SUGGESTION_LIMIT = 8;
const LOCALITY_PATTERN = /\([^()]*\)/g;
const LOCATION_SEPARATOR_PATTERN = /[,;/|&\n]| - | and | or /i;

// A state or country after a city is not a second city: "Pune, Maharashtra" must not match "Nagpur, Maharashtra".
const STATE_INDEX = new TermIndex(readVocabularyFile<string>('states.json'), (state) => [state]);
const CITIES = readVocabularyFile<City>('cities.json');
const CITY_INDEX = new TermIndex(CITIES, (city) => [city.name, ...(city.aliases ?? [])]);
// Most stored locations are one canonical name, which needs no parsing.
const KEYS_BY_NAME = new Map(CITIES.map(({ name }) => [name, parseCityKeys(name)]));

/** Returns the canonical name of a known city. */
export function findCity(input: string): string | undefined {
  return CITY_INDEX.findEntry(input)?.name;
}

/** Returns the canonical name of a known city, and any other input as typed. */
export function canonicalizeCity(input: string): string {
  return findCity(input) ?? collapseWhitespace(input);
}

function getCityNames(locationPart: string): string[] {
  const cities = CITY_INDEX.findMatches(locationPart).map((match) => match.entry);
  if (cities.length === 0) return [collapseWhitespace(locationPart)];
  return cities.flatMap(({ name }) => [
    name,
    ...CITIES.filter((city) => city.region === name).map((city) => city.name),
  ]);
}

function parseCityKeys(location: string): string[] {
  const names = location
    .replace(LOCALITY_PATTERN, ' ')
    .split(LOCATION_SEPARATOR_PATTERN)
    .filter((part, partIndex) => partIndex === 0 || !STATE_INDEX.findEntry(part))
    .flatMap(getCityNames);
  const localityNames = (location.match(LOCALITY_PATTERN) ?? []).flatMap(
    (locality) => CITY_INDEX.findEntry(locality)?.name ?? [],
  );
  return [...new Set([...names, ...localityNames].filter(Boolean).map((name) => name.toLowerCase()))];
}

/**
 * Returns a comparison key for each city of `location`, such as "Noida (Sector 16), Pune". A region stands for all
 * of its cities. Two locations match when they share a key.
 */
export function getCityKeys(location: string): string[] {
  return KEYS_BY_NAME.get(location)?.slice() ?? parseCityKeys(location);
}

export function suggestCities(prefix: string): string[] {
  return CITY_INDEX.suggestEntries(prefix, SUGGESTION_LIMIT).map((city) => city.name);
}
