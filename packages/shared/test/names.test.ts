import { expect, it } from 'vitest';
import { searchKey, similarlyNamed } from '../src/index.ts';

const clients = [
  'Mme Dupont',
  'Garage Dupont et Fils',
  'Jean Martin',
  'Paul Martin',
  'Éditions Clairvent',
  'Le Goff',
].map((name) => ({ name }));

it.each([
  ['dupond', ['Mme Dupont', 'Garage Dupont et Fils']],
  ['paul martin', ['Paul Martin']],
  ['EDITIONS CLAIRVENT', ['Éditions Clairvent']],
  ['Legoff', ['Le Goff']],
  ['Mme Durand', []],
  ['', []],
])('suggests for %j', (said, expected) => {
  expect(similarlyNamed(said, clients).map(({ name }) => name)).toEqual(expected);
});

it('searches without case or accents', () => {
  expect(searchKey('  Łucja  ŻAK, Cœur d’Été')).toBe("lucja zak, coeur d'ete");
});
