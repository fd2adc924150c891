import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { useProfiles } from '@/features/profiles/profileQueries';
import { Chip, ScrollRow } from '@/ui';

import { formatMonth } from './dates';
import { buildChildOptions, buildMonthOptions } from './filterOptions';
import { FilterSheet } from './FilterSheet';
import type { LibraryFilters, MonthSection } from './libraryRows';

type SheetName = 'month' | 'child';

interface FilterChipsProps {
  /** Every story, before filtering. */
  sections: MonthSection[];
  filters: LibraryFilters;
  onChange: (changes: Partial<LibraryFilters>) => void;
}

export function FilterChips({ sections, filters, onChange }: FilterChipsProps): ReactNode {
  const profiles = useProfiles();
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const profile = profiles.find(({ id }) => id === filters.profileId);
  const monthLabel = filters.monthIndex === null ? 'Any month' : formatMonth(filters.monthIndex);
  const childLabel = profile?.displayName ?? 'All children';
  const hasChildFilter = profiles.length > 1;

  function openSheet(name: SheetName): void {
    Keyboard.dismiss();
    setSheetName(name);
  }

  return (
    <>
      <ScrollRow>
        <Chip
          role="checkbox"
          label="Favourites"
          icon={filters.isFavouritesOnly ? 'heart' : 'heart-outline'}
          isSelected={filters.isFavouritesOnly}
          onPress={() => onChange({ isFavouritesOnly: !filters.isFavouritesOnly })}
        />
        <Chip
          aria-label={`${monthLabel}. Filter by month`}
          label={monthLabel}
          // Without this icon, part of the child chip is visible on the narrowest phone.
          icon={hasChildFilter ? undefined : 'calendar-clear-outline'}
          trailingIcon="chevron-down"
          isSelected={filters.monthIndex !== null}
          onPress={() => openSheet('month')}
        />
        {hasChildFilter && (
          <Chip
            aria-label={`${childLabel}. Filter by child`}
            label={childLabel}
            portraitUrl={profile?.portraitUrl}
            trailingIcon="chevron-down"
            isSelected={profile !== undefined}
            onPress={() => openSheet('child')}
          />
        )}
      </ScrollRow>
      {sheetName === 'month' && (
        <FilterSheet
          title="Which month?"
          options={buildMonthOptions(sections, filters)}
          selectedValue={filters.monthIndex}
          onSelect={(monthIndex) => onChange({ monthIndex })}
          onClose={() => setSheetName(null)}
        />
      )}
      {sheetName === 'child' && (
        <FilterSheet
          title="Whose stories?"
          options={buildChildOptions(sections, filters, profiles)}
          selectedValue={filters.profileId}
          onSelect={(profileId) => onChange({ profileId })}
          onClose={() => setSheetName(null)}
        />
      )}
    </>
  );
}
