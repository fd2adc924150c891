import { formatPdfFileName } from './pdfFileName';

test.each([
  'Meera and the Sleepy Egg',
  '{{.Child}} and the Kite',
  '100%s and the Kite',
  'L’œuf d’Inès',
  'श्री कृष्ण की किताब',
  'മീരയ്ക്ക് എൻ്റെ പുസ്തകം',
  'نور الهدى',
  'Mia 🦄',
])('the title %j stays text in the file name', (title) => {
  expect(formatPdfFileName(title)).toBe(`${title}.pdf`);
});

test.each([
  ['<b>Al</b>', '＜b＞Al＜／b＞.pdf'],
  ['Who: "Al"?', 'Who： ＂Al＂？.pdf'],
  ['../../story', '／..／story.pdf'],
  ['[A|B]*\\', '［A｜B］＊＼.pdf'],
])('reserved characters of %j become their full-width forms', (title, expected) => {
  expect(formatPdfFileName(title)).toBe(expected);
});

test('a title of only dots and spaces gets the default name', () => {
  expect(formatPdfFileName(' .. ')).toBe('Lullaleaf story.pdf');
});

test('a long title is cut between code points to fit 255 bytes', () => {
  expect(formatPdfFileName(`a${'🦄'.repeat(100)}`)).toBe(`a${'🦄'.repeat(59)}.pdf`);
});
