// A space after closing punctuation, unless a lower-case dialogue tag follows: “Yes!” said Noor.
const SENTENCE_BOUNDARY = /(?<=[.!?…।][”»\u00A0]*) (?![a-zà-ÿœ])/;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY);
}
