import appConfig from '../../../app.json';
import { UI_LANGUAGES, type UiLanguage } from '../../domain/settings';
import { RESOURCES } from '../resources';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const PLACEHOLDER = /{{.*?}}/g;
const TRANSLATED = UI_LANGUAGES.filter(language => language !== 'en');

interface Tree {
  [name: string]: string | Tree;
}

interface Entry {
  key: string;
  text: string;
}

function flatten(tree: Tree, prefix = ''): Entry[] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : flatten(value, `${prefix}${name}.`),
  );
}

function appStrings(language: UiLanguage): Entry[] {
  return flatten(RESOURCES[language].translation);
}

function systemStrings(language: UiLanguage): Entry[] {
  const path = appConfig.expo.locales[language];
  return flatten(jest.requireActual<Tree>(`../../../${path}`));
}

function baseKey({ key }: Entry): string {
  return key.replace(PLURAL_SUFFIX, '');
}

function keysOf(entries: Entry[]): Set<string> {
  return new Set(entries.map(baseKey));
}

function placeholdersOf(entries: Entry[]): Set<string> {
  return new Set(
    entries.map(entry => {
      const placeholders = entry.text.match(PLACEHOLDER) ?? [];
      return [baseKey(entry), ...placeholders.sort()].join(' ');
    }),
  );
}

function pluralsOf(language: UiLanguage): Entry[] {
  return appStrings(language).filter(({ key }) => PLURAL_SUFFIX.test(key));
}

describe.each(TRANSLATED)('%s, beside English,', language => {
  it('has the same keys, plural forms aside', () => {
    expect(keysOf(appStrings(language))).toEqual(keysOf(appStrings('en')));
  });

  it('has the same placeholders in each string', () => {
    expect(placeholdersOf(appStrings(language))).toEqual(
      placeholdersOf(appStrings('en')),
    );
  });

  it('has the same keys for the system prompts', () => {
    expect(keysOf(systemStrings(language))).toEqual(
      keysOf(systemStrings('en')),
    );
  });
});

describe.each(UI_LANGUAGES)('%s', language => {
  it('gives each plural exactly the forms of the language', () => {
    const rules = new Intl.PluralRules(language).resolvedOptions();
    const wanted = [...keysOf(pluralsOf('en'))].flatMap(key =>
      rules.pluralCategories.map(form => `${key}_${form}`),
    );
    const written = pluralsOf(language).map(({ key }) => key);

    expect(written.sort()).toEqual(wanted.sort());
  });

  it('has no empty string', () => {
    const strings = [...appStrings(language), ...systemStrings(language)];

    expect(strings.filter(({ text }) => text.trim() === '')).toEqual([]);
  });
});

it('sets French punctuation off with non-breaking spaces', () => {
  const unspaced = /[^\u00a0][:;?!%»]|«[^\u00a0]/;

  expect(appStrings('fr').filter(({ text }) => unspaced.test(text))).toEqual(
    [],
  );
});
