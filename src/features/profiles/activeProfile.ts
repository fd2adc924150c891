import type { Profile } from '@/core/api/generated';
import { createPersistedStore } from '@/core/session/createPersistedStore';

import { useProfiles } from './profileQueries';

const useActiveProfileStore = createPersistedStore<{ profileId: string | null }>('activeProfile', {
  profileId: null,
});

export function setActiveProfileId(profileId: string): void {
  useActiveProfileStore.setState({ profileId });
}

/** Returns this device's choice, else the account's. It is undefined only with no profiles. */
export function useActiveProfile(): Profile | undefined {
  const profiles = useProfiles();
  const profileId = useActiveProfileStore((state) => state.profileId);
  return (
    profiles.find(({ id }) => id === profileId) ??
    profiles.find(({ isActive }) => isActive) ??
    profiles[0]
  );
}
