import { getDishes, getPhrasebookCategories } from '../constants/languageData';
import { en } from './en';
import { tr } from './tr';

function listStrings(value, key = '') {
  return typeof value === 'string'
    ? [[key, value]]
    : Object.entries(value).flatMap(([name, child]) =>
        listStrings(child, `${key}.${name}`),
      );
}

function listKeys(strings) {
  return listStrings(strings)
    .map(([key]) => key)
    .sort();
}

function listPlaceholders(strings) {
  return listStrings(strings)
    .flatMap(([key, text]) =>
      (text.match(/{{.+?}}/g) ?? []).map(
        placeholder => `${key} ${placeholder}`,
      ),
    )
    .sort();
}

it('has the same keys in both languages', () => {
  expect(listKeys(tr)).toEqual(listKeys(en));
});

it('has the same placeholders in both languages', () => {
  expect(listPlaceholders(tr)).toEqual(listPlaceholders(en));
});

it('names every ingredient code of the glossary', () => {
  const codes = new Set(getDishes().flatMap(dish => dish.contains));

  expect(Object.keys(en.dishes.ingredients)).toEqual(
    expect.arrayContaining([...codes]),
  );
});

it('names every phrasebook category', () => {
  const ids = getPhrasebookCategories().map(category => category.id);

  expect(Object.keys(en.phrases.categories)).toEqual(
    expect.arrayContaining(ids),
  );
});
