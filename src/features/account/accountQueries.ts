import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Account, getAccount } from '@/core/api/generated';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/core/query/queryClient';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccountQuery(): UseQueryResult<Account> {
  return useQuery({ queryKey: ACCOUNT_QUERY_KEY, queryFn: getAccount, ...PERSISTED_QUERY_OPTIONS });
}

export function invalidateAccount(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
}
