import type { Member } from '@spineout/logic';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getResponseData } from '@/api/api-client';
import type { components } from '@/api/generated';
import { selectRows } from '@/database/row-reader';
import { useSession } from '@/features/session/SessionContext';
import { useLocalQuery } from '@/features/session/useLocalQuery';

export type Invite = components['schemas']['Invite'];
type MemberDetails = components['schemas']['MemberDetails'];

export const INVITES_QUERY_KEY = ['invites'];

export function useMembers(): UseQueryResult<Member[]> {
  return useLocalQuery({
    queryKey: ['staffMembers'],
    tables: ['members'],
    read: (executor) => selectRows(executor, 'members', 'ORDER BY displayName COLLATE NOCASE'),
  });
}

/** Requests the e-mail address and last sync time, which are not stored on phones. */
export function useMemberDetails(memberId: string): UseQueryResult<MemberDetails | undefined> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['staffMemberDetails'],
    queryFn: () => getResponseData(api.GET('/members')),
    select: ({ members }) => members.find((member) => member.id === memberId),
  });
}

export function useInvites(): UseQueryResult<Invite[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: INVITES_QUERY_KEY,
    // A new member uses up an invite, and a former administrator's invites are revoked.
    meta: { tables: ['members'] },
    queryFn: () => getResponseData(api.GET('/invites')),
    select: ({ invites }) => invites,
  });
}
