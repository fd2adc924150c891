import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listProfiles, type Profile } from '@/core/api/generated';
import { PERSISTED_QUERY_OPTIONS } from '@/core/query/queryClient';

export const PROFILES_QUERY_KEY = ['profiles'];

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
