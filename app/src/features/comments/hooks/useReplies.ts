import { api, type Comment, type Reply } from '@bogosa/contract';
import { useState } from 'react';
import { useApiList } from '@/services/api';

interface Replies {
  shown: Reply[];
  remaining: number;
  isLoading: boolean;
  error: Error | null;
  showMore: () => void;
}

/** The replies that came with a comment, and the rest a page at a time when asked for. */
export function useReplies({ id, replies, replyCount }: Comment): Replies {
  const [isExpanded, setExpanded] = useState(false);
  const pages = useApiList(api.listReplies, { params: { id } }, { enabled: isExpanded });
  const loaded = (isExpanded && pages.data) || [];
  const byId = new Map([...loaded, ...replies].map((reply) => [reply.id, reply]));
  const shown = [...byId.values()].sort((a, b) => (a.id < b.id ? -1 : 1));

  return {
    shown,
    remaining: replyCount - shown.length,
    isLoading: pages.isFetching,
    error: pages.error,
    showMore: () => {
      if (!isExpanded) setExpanded(true);
      else void (pages.hasNextPage ? pages.fetchNextPage() : pages.refetch());
    },
  };
}
