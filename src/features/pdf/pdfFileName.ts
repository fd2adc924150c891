/** File systems allow 255 bytes. The rest is for the extension and a receiver's " (2)". */
const MAX_STEM_BYTES = 240;
const DEFAULT_STEM = 'Lullaleaf story';
/** Characters that a file system, or Android's URI parser, refuses. */
const RESERVED_CHARACTERS = /[/\\:*?"<>|[\]^]/g;
/** The distance from an ASCII character to its full-width form. */
const FULL_WIDTH_OFFSET = 0xfee0;

function convertToFullWidth(character: string): string {
  return String.fromCharCode(character.charCodeAt(0) + FULL_WIDTH_OFFSET);
}

function truncateToBytes(text: string, maxBytes: number): string {
  const codePoints = [...text];
  while (new TextEncoder().encode(codePoints.join('')).length > maxBytes) codePoints.pop();
  return codePoints.join('');
}

/** Returns a file name that reads like `title` and is valid on phones and computers. */
export function formatPdfFileName(title: string): string {
  const stem = title
    .replace(RESERVED_CHARACTERS, convertToFullWidth)
    .replace(/\s+/g, ' ')
    .replace(/^[. ]+/, '');
  return `${truncateToBytes(stem, MAX_STEM_BYTES).trim() || DEFAULT_STEM}.pdf`;
}
