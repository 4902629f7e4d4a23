import { useMutation, useQueryClient } from '@tanstack/react-query';

import { blockFirm, fetchBlockedFirms, unblockFirm } from '../api/blockedFirms';
import { invalidateKeys } from '../cache/invalidateKeys';
import { dropLaterPages, updateCachedItems } from '../cache/pageCache';
import { removeFeedPosts } from '../cache/postCache';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';

const BLOCK_DEPENDENT_KEYS = [
  queryKeys.blockedFirms(),
  queryKeys.latestPosts(),
  queryKeys.post(),
  queryKeys.comments(),
  queryKeys.notifications(),
];

function applyBlockState(queryClient, firmId, isBlocked) {
  queryClient.setQueryData(
    queryKeys.firm(firmId),
    firm => firm && { ...firm, isBlocked },
  );
  // A refetch would reuse some of their pages.
  dropLaterPages(queryClient, queryKeys.comments());
  dropLaterPages(queryClient, queryKeys.notifications());
  invalidateKeys(queryClient, BLOCK_DEPENDENT_KEYS);
}

export function useBlockedFirms() {
  const httpClient = useHttpClient();
  return usePaginatedQuery({
    queryKey: queryKeys.blockedFirms(),
    fetchPage: page => fetchBlockedFirms(httpClient, page),
  });
}

/** The mutation takes the firm's ID. */
export function useBlockFirm() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: firmId => blockFirm(httpClient, firmId),
    onSuccess(_response, firmId) {
      removeFeedPosts(queryClient, post => post.authorFirm.id === firmId);
      updateCachedItems(queryClient, queryKeys.comments(), comments =>
        comments.filter(comment => comment.authorFirm.id !== firmId),
      );
      applyBlockState(queryClient, firmId, true);
    },
  });
}

/** The mutation takes the firm's ID. */
export function useUnblockFirm() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: firmId => unblockFirm(httpClient, firmId),
    onSuccess(_response, firmId) {
      updateCachedItems(queryClient, queryKeys.blockedFirms(), firms =>
        firms.filter(firm => firm.id !== firmId),
      );
      applyBlockState(queryClient, firmId, false);
      // The firm's posts belong between the listed ones, so each feed starts again.
      queryClient.resetQueries({ queryKey: queryKeys.feed() });
    },
  });
}
