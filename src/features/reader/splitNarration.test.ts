import { joinLastWords, splitNarration } from './splitNarration';

test.each([
  ['English', 'Drip, drop. “Is it time?” Not yet!', ['Drip, drop.', '“Is it time?”', 'Not yet!']],
  ['Hindi', 'बारिश आई। अब निकलोगे?', ['बारिश आई।', 'अब निकलोगे?']],
  [
    'French',
    '«\u00A0Déjà\u00A0?\u00A0» Pas encore\u00A0!',
    ['«\u00A0Déjà\u00A0?\u00A0»', 'Pas encore\u00A0!'],
  ],
])('splits %s at sentence ends', (_, text, expected) => {
  expect(splitNarration(text, 'sentence').flat()).toEqual(expected);
});

test('keeps a dialogue tag with its quotation', () => {
  expect(splitNarration('“Yes!” laughed Noor.', 'sentence')).toEqual([['“Yes!” laughed Noor.']]);
});

test('splits a sentence into its clauses', () => {
  expect(splitNarration('Down by the pond, Noor found an egg.', 'clause')).toEqual([
    ['Down by the pond,', 'Noor found an egg.'],
  ]);
});

test('does not split off a short last clause', () => {
  expect(splitNarration('Good night, Noor.', 'clause')).toEqual([['Good night, Noor.']]);
});

test('keeps a short last word with the word before it', () => {
  expect(joinLastWords('It was the Great Fire Show.')).toBe('It was the Great Fire\u00A0Show.');
});
