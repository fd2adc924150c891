import type { Profile } from '@/core/api/generated';

import { formatMonth } from './dates';
import type { FilterOption } from './FilterSheet';
import { filterSections, type LibraryFilters, type MonthSection } from './libraryRows';

// The count of an option is what choosing it would show, given the other filters.

function countMatches(sections: MonthSection[], filters: LibraryFilters): number {
  return filterSections(sections, filters).reduce((sum, { records }) => sum + records.length, 0);
}

export function buildMonthOptions(
  sections: MonthSection[],
  filters: LibraryFilters,
): FilterOption<number | null>[] {
  return [null, ...sections.map(({ monthIndex }) => monthIndex)].map((monthIndex) => ({
    value: monthIndex,
    label: monthIndex === null ? 'Any month' : formatMonth(monthIndex),
    storyCount: countMatches(sections, { ...filters, monthIndex }),
  }));
}

export function buildChildOptions(
  sections: MonthSection[],
  filters: LibraryFilters,
  profiles: Profile[],
): FilterOption<string | null>[] {
  const countStories = (profileId: string | null): number =>
    countMatches(sections, { ...filters, profileId });
  return [
    { value: null, label: 'All children', icon: 'people', storyCount: countStories(null) },
    ...profiles.map(({ id, displayName, portraitUrl }) => ({
      value: id,
      label: displayName,
      portraitUrl,
      storyCount: countStories(id),
    })),
  ];
}
