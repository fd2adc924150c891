import { buildStory } from '@/testing/builders';

import { containsAllTerms, findExcerpt, parseSearchTerms } from './storySearch';

const ATOMIC_CHILLU_WORD = 'അവ\u0D7B';
const JOINER_CHILLU_WORD = 'അവ\u0D28\u0D4D\u200D';
const PRECOMPOSED_NUKTA_WORD = 'मे\u095B';
const COMBINING_NUKTA_WORD = 'मे\u091C\u093C';

function buildStoryWithText(text: string) {
  const story = buildStory({ title: 'The Sleepy Egg' });
  story.pages![3]!.text = text;
  return story;
}

test.each([
  ['another letter case', 'KITE', 'A red kite.'],
  ['a word of the title', 'sleepy', 'A red kite.'],
  ['words in any order across title and text', ' kite  egg ', 'A red kite.'],
  ['eleve for élève', 'eleve', 'Un élève.'],
  ['élève for its decomposed form', 'élève', 'Un e\u0301le\u0300ve.'],
  ['soeur for sœur', 'soeur', 'Sa sœur.'],
  ['a straight apostrophe for a curly one', "d'ines", 'Le chat d’Inès.'],
  ['an atomic chillu for the joiner encoding', ATOMIC_CHILLU_WORD, JOINER_CHILLU_WORD],
  ['the joiner encoding for an atomic chillu', JOINER_CHILLU_WORD, ATOMIC_CHILLU_WORD],
  ['one encoding of the nta conjunct for the other', 'എ\u0D7B\u0D4Dറെ', 'എ\u0D28\u0D4Dറെ'],
  ['one au vowel sign for the other', 'ക\u0D57തുകം', 'ക\u0D4Cതുകം'],
  ['precomposed ज़ for the combining form', PRECOMPOSED_NUKTA_WORD, COMBINING_NUKTA_WORD],
  ['combining ज़ for the precomposed form', COMBINING_NUKTA_WORD, PRECOMPOSED_NUKTA_WORD],
  ['a word typed without its nukta', 'मेज', PRECOMPOSED_NUKTA_WORD],
  ['anusvara for candrabindu', 'मां', 'माँ'],
  ['% as a literal', '%', 'It is 100% fluffy.'],
  ['( as a literal', '(', 'A kite (red).'],
])('search matches %s', (_name, query, text) => {
  const actual = containsAllTerms(buildStoryWithText(text), parseSearchTerms(query));

  expect(actual).toBe(true);
});

test.each([
  ['% as a wildcard', '%', 'A red kite.'],
  ['( as a group', '(kite)', 'A red kite.'],
  ['. as a wildcard', 'k.te', 'A red kite.'],
  ['a story that lacks one of the words', 'kite boat', 'A red kite.'],
  ['a Hindi word with another vowel', 'दिल', 'दाल'],
  ['half of a Malayalam vowel sign', 'പെ', 'പൊടി'],
])('search does not match %s', (_name, query, text) => {
  const actual = containsAllTerms(buildStoryWithText(text), parseSearchTerms(query));

  expect(actual).toBe(false);
});

test('an excerpt starts one word before the match, as the page spells it', () => {
  const story = buildStoryWithText('Ce matin, un élève chante.');

  expect(findExcerpt(story, 'eleve')).toBe('…un élève chante.');
});

test('a match in the title has no excerpt', () => {
  const story = buildStoryWithText('The egg wobbled.');

  expect(findExcerpt(story, 'egg')).toBeUndefined();
});
