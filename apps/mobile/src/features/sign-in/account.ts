import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { accountSchema, type Account } from '@trm/domain/sign-in/schemas';
import { useAtomValue } from 'jotai';
import { accountApiAtom, sessionAtom } from './session';

export function useAccount(): UseQueryResult<Account> {
  const api = useAtomValue(accountApiAtom);
  const session = useAtomValue(sessionAtom);
  return useQuery({
    queryKey: ['account', session?.memberId, session?.orgId],
    queryFn: () => api.request({ path: '/me', schema: accountSchema }),
    gcTime: 0,
  });
}
