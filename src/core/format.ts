/** Returns `count` with the matching noun, as in "1 story" and "2 stories". */
export function formatCount(count: number, singular: string, plural: string): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
