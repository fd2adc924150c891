import type { StoryRecord } from '@/features/stories/storyRecord';

import { getMonthIndex, getMonthStart } from './dates';
import { containsAllTerms, parseSearchTerms } from './storySearch';

export interface LibraryFilters {
  query: string;
  isFavouritesOnly: boolean;
  monthIndex: number | null;
  profileId: string | null;
}

export const NO_FILTERS: LibraryFilters = {
  query: '',
  isFavouritesOnly: false,
  monthIndex: null,
  profileId: null,
};

export interface MonthSection {
  monthIndex: number;
  records: StoryRecord[];
}

export type LibraryRow =
  | { kind: 'heading'; monthIndex: number; storyCount: number }
  | { kind: 'covers'; records: StoryRecord[] };

/** Groups `records`, which must be sorted newest first. */
export function groupByMonth(records: StoryRecord[]): MonthSection[] {
  const sections: MonthSection[] = [];
  let monthStartMs = Infinity;
  for (const record of records) {
    // Conversion to local time is slow on Hermes, so it is done once for each month.
    if (Date.parse(record.story.createdAt) < monthStartMs) {
      const monthIndex = getMonthIndex(record.story.createdAt);
      monthStartMs = getMonthStart(monthIndex).getTime();
      sections.push({ monthIndex, records: [] });
    }
    sections.at(-1)?.records.push(record);
  }
  return sections;
}

/** Keeps the stories that pass every filter, and the sections that still hold one. */
export function filterSections(sections: MonthSection[], filters: LibraryFilters): MonthSection[] {
  const terms = parseSearchTerms(filters.query);
  const isMatch = ({ story }: StoryRecord): boolean =>
    (!filters.isFavouritesOnly || story.favourite) &&
    (filters.profileId === null || story.profileId === filters.profileId) &&
    containsAllTerms(story, terms);
  return sections
    .filter(({ monthIndex }) => filters.monthIndex === null || monthIndex === filters.monthIndex)
    .map(({ monthIndex, records }) => ({ monthIndex, records: records.filter(isMatch) }))
    .filter(({ records }) => records.length > 0);
}

export function buildRows(sections: MonthSection[], columnCount: number): LibraryRow[] {
  const rows: LibraryRow[] = [];
  for (const { monthIndex, records } of sections) {
    rows.push({ kind: 'heading', monthIndex, storyCount: records.length });
    for (let startIndex = 0; startIndex < records.length; startIndex += columnCount) {
      rows.push({ kind: 'covers', records: records.slice(startIndex, startIndex + columnCount) });
    }
  }
  return rows;
}
