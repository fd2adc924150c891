import { countCharacters, createTextSchema } from './text';

const schema = createTextSchema(5, 'Enter a name.');

test.each([
  ['an emoji', '🦄', 1],
  ['a decomposed accent', 'Zoe\u0308', 3],
  ['surrounding spaces', '  Al ', 2],
])('counts %s as the API does', (_, text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('converts a pasted line break to one space', () => {
  expect(schema.validate('Al \r\n Bo')).toEqual({ value: 'Al Bo' });
});

test.each([
  ['only spaces', '   ', 'Enter a name.'],
  ['U+0000', 'Al\u0000', 'hidden character'],
  ['text above the limit', 'Harshita', '5 characters'],
])('refuses %s and names the cause', (_, text, expectedMessage) => {
  expect(schema.validate(text).error?.message).toContain(expectedMessage);
});
