import type { Story } from '@/core/api/generated';

import { foldText } from './foldText';

const EXCERPT_LEADING_WORD_COUNT = 1;

// The store replaces a story object when it changes, so an entry is never stale.
const searchTextByStory = new WeakMap<Story, string>();

function getNarration({ pages = [] }: Story): string {
  return pages.map(({ text }) => text).join(' ');
}

/** Returns the folded title and narration of `story`, which is computed once. */
export function getSearchText(story: Story): string {
  let searchText = searchTextByStory.get(story);
  if (searchText === undefined) {
    searchText = foldText(`${story.title} ${getNarration(story)}`);
    searchTextByStory.set(story, searchText);
  }
  return searchText;
}

export function parseSearchTerms(query: string): string[] {
  return foldText(query).match(/\S+/g) ?? [];
}

export function containsAllTerms(story: Story, terms: string[]): boolean {
  return terms.every((term) => getSearchText(story).includes(term));
}

/** Returns the page text from the first term of `query` that the title lacks, if there is one. */
export function findExcerpt(story: Story, query: string): string | undefined {
  const term = parseSearchTerms(query).find((value) => !foldText(story.title).includes(value));
  if (term === undefined) return undefined;
  const words = story.pages?.find(({ text }) => foldText(text).includes(term))?.text.split(' ');
  if (words === undefined) return undefined;
  const wordIndex = words.findIndex((word) => foldText(word).includes(term));
  const startIndex = Math.max(wordIndex - EXCERPT_LEADING_WORD_COUNT, 0);
  return (startIndex > 0 ? '…' : '') + words.slice(startIndex).join(' ');
}
