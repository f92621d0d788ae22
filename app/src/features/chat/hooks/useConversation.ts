import { api, type Conversation } from '@bogosa/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { isNotFound, useApiQuery } from '@/services/api';
import { RECHECK_MS } from './useThread';

export interface ConversationState {
  /** Absent while it loads, and again once the member has lost access to it. */
  conversation: Conversation | undefined;
  query: UseQueryResult<Conversation>;
}

export function useConversation(id: string): ConversationState {
  const query = useApiQuery(
    api.getConversation,
    { params: { id } },
    { refetchInterval: RECHECK_MS },
  );
  return { query, conversation: isNotFound(query.error) ? undefined : query.data };
}
