// A space after closing punctuation, unless a lower-case dialogue tag follows: “Yes!” said Noor.
const SENTENCE_BOUNDARY = /(?<=[.!?…।][”»\u00A0]*) (?![a-zà-ÿœ])/;
// A space after a comma or colon that leaves at least 12 characters for the next line.
const CLAUSE_BOUNDARY = /(?<=[,:]”?) (?=.{12})/;

/** The smallest unit that the narration keeps together on a line where it can. */
export type BreakLevel = 'clause' | 'sentence' | 'word';

/** Returns the sentences of `text`, each as a list of its phrases. */
export function splitNarration(text: string, breakLevel: BreakLevel): string[][] {
  if (breakLevel === 'word') return [[text]];
  return text
    .split(SENTENCE_BOUNDARY)
    .map((sentence) => (breakLevel === 'clause' ? sentence.split(CLAUSE_BOUNDARY) : [sentence]));
}

/** Joins the last two words with a no-break space when they are short, so that neither wraps alone. */
export function joinLastWords(phrase: string): string {
  return phrase.replace(/( [^ ]{1,8}) ([^ ]{1,8})$/, '$1\u00A0$2');
}
