import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Catalog, getCatalog, type Language, type MoralId } from '@/core/api/generated';
import { PERSISTED_QUERY_OPTIONS } from '@/core/query/queryClient';

const CATALOG_STALE_TIME_MS = 60 * 60 * 1000;
const EMPTY_CATALOG: Catalog = {
  themes: [],
  morals: [],
  languages: [],
  skinTones: [],
  hairColors: [],
  outfitColors: [],
};

export function useCatalogQuery(): UseQueryResult<Catalog> {
  return useQuery({
    queryKey: ['catalog'],
    queryFn: getCatalog,
    staleTime: CATALOG_STALE_TIME_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
}

/** Returns the catalogue, which SignedInLayout loads before it renders any screen. */
export function useCatalog(): Catalog {
  return useCatalogQuery().data ?? EMPTY_CATALOG;
}

export function getMoralLabel(catalog: Catalog, moralId: MoralId): string {
  return catalog.morals.find(({ id }) => id === moralId)?.labelByLanguage.en ?? moralId;
}

export function getLanguageLabel(catalog: Catalog, language: Language): string {
  return catalog.languages.find(({ id }) => id === language)?.label ?? language;
}
