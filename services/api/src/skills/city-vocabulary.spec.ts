import { describe, expect, it } from 'vitest';
import { canonicalizeCity, getCityKeys, suggestCities } from './city-vocabulary.js';

describe('canonicalizeCity', () => {
  it.each([
    ['bangalore ', 'Bengaluru'],
    ['GURGAON', 'Gurugram'],
    [' Mandi  Gobindgarh', 'Mandi Gobindgarh'],
  ])('turns %j into %j', (input, expected) => {
    expect(canonicalizeCity(input)).toBe(expected);
  });
});

describe('getCityKeys', () => {
  it.each([
    ['bangalore', ['bengaluru']],
    ['Noida, Pune', ['noida', 'pune']],
    ['Bengaluru(HSR Layout, Hebbal +1)', ['bengaluru']],
    ['Whitefield (Bangalore)', ['whitefield', 'bengaluru']],
    ['Kochi/Cochin', ['kochi']],
    ['Navi Mumbai', ['navi mumbai']],
    ['Pune, Maharashtra, India', ['pune']],
    ['Mandi Gobindgarh', ['mandi gobindgarh']],
    ['', []],
  ])('gives %j the keys %j', (location, expected) => {
    expect(getCityKeys(location)).toEqual(expected);
  });

  it('expands a region to its cities', () => {
    expect(getCityKeys('Delhi / NCR')).toEqual(expect.arrayContaining(['delhi', 'noida', 'gurugram']));
  });
});

describe('suggestCities', () => {
  it('suggests the canonical name for the prefix of an alias', () => {
    expect(suggestCities('bang')).toEqual(['Bengaluru']);
  });
});
