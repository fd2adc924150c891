import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTalkActivities, type TalkActivity } from '@/core/api/generated';
import { PERSISTED_QUERY_OPTIONS } from '@/core/query/queryClient';

export function useTalkActivitiesQuery(profileId: string): UseQueryResult<TalkActivity[]> {
  return useQuery({
    queryKey: ['talkActivities', profileId],
    queryFn: () => listTalkActivities({ profileId }),
    ...PERSISTED_QUERY_OPTIONS,
  });
}
