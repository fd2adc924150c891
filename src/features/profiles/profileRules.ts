import type { AgeBand, Catalog, Profile } from '@/core/api/generated';
import { getLanguageLabel } from '@/features/catalog/catalogQueries';

export const MAX_PROFILE_COUNT = 6;

export function formatAgeBand(ageBand: AgeBand): string {
  return ageBand.replace('-', '–');
}

export function formatProfileSummary(profile: Profile, catalog: Catalog): string {
  return `${formatAgeBand(profile.ageBand)} · ${getLanguageLabel(catalog, profile.language)}`;
}
