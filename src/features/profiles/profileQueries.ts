import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listProfiles, type Profile } from '@/core/api/generated';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/core/query/queryClient';

const PROFILES_QUERY_KEY = ['profiles'];

const PROFILES_QUERY_OPTIONS = {
  queryKey: PROFILES_QUERY_KEY,
  queryFn: listProfiles,
  ...PERSISTED_QUERY_OPTIONS,
};
const NO_PROFILES: Profile[] = [];

export function useProfilesQuery(): UseQueryResult<Profile[]> {
  return useQuery(PROFILES_QUERY_OPTIONS);
}

/** Returns the profiles, which SignedInLayout loads before it renders any screen. */
export function useProfiles(): Profile[] {
  return useQuery({ ...PROFILES_QUERY_OPTIONS, refetchOnMount: false }).data ?? NO_PROFILES;
}

export function useProfile(profileId: string | undefined): Profile | undefined {
  return useProfiles().find(({ id }) => id === profileId);
}

export function invalidateProfiles(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: PROFILES_QUERY_KEY });
}

/** Applies a confirmed write to the cached profiles, and drops any listing that predates it. */
export async function updateCachedProfiles(
  update: (profiles: Profile[]) => Profile[],
): Promise<void> {
  await queryClient.cancelQueries({ queryKey: PROFILES_QUERY_KEY });
  queryClient.setQueryData<Profile[]>(PROFILES_QUERY_KEY, (profiles) => update(profiles ?? []));
}

/** Returns `records` with `record` in place of the one with its id, or else at the end. */
export function upsertById<Item extends { id: string }>(records: Item[], record: Item): Item[] {
  return records.some(({ id }) => id === record.id)
    ? records.map((current) => (current.id === record.id ? record : current))
    : [...records, record];
}
