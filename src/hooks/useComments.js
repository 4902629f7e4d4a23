import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  createComment,
  deleteComment,
  fetchComments,
  reportComment,
} from '../api/posts';
import {
  dropLaterPages,
  updateCachedItems,
  updateCachedPages,
} from '../cache/pageCache';
import { queryKeys } from '../cache/queryKeys';
import { findPage } from '../utils/pages';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';

function removeCachedComment(queryClient, { id, postId }) {
  updateCachedItems(queryClient, queryKeys.comments(postId), comments =>
    comments.filter(comment => comment.id !== id),
  );
}

function appendCachedComment(queryClient, comment) {
  // A retried request returns a comment that the list may already hold.
  removeCachedComment(queryClient, comment);
  updateCachedPages(queryClient, queryKeys.comments(comment.postId), page =>
    page.nextCursor ? page : { ...page, items: [...page.items, comment] },
  );
}

function invalidateThread(queryClient, postId) {
  queryClient.invalidateQueries({ queryKey: queryKeys.post(postId) });
  queryClient.invalidateQueries({ queryKey: queryKeys.comments(postId) });
}

/** New comments follow the loaded ones, so a refetch requests only the last loaded page. */
export function useComments(postId) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  // The next visit refetches the thread from its start.
  useEffect(
    () => () => dropLaterPages(queryClient, queryKeys.comments(postId)),
    [queryClient, postId],
  );

  return usePaginatedQuery({
    queryKey: queryKeys.comments(postId),
    fetchPage: ({ cursor, signal }, cachedPages) =>
      findPage(cachedPages.slice(0, -1), cursor) ??
      fetchComments(httpClient, postId, { cursor, signal }),
  });
}

export function useAddComment(postId) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: draft => createComment(httpClient, postId, draft),
    onSuccess: comment => appendCachedComment(queryClient, comment),
    // Also after a failure, which may mean that the post is gone.
    onSettled: () => invalidateThread(queryClient, postId),
  });
}

/** The mutation takes the comment. */
export function useDeleteComment() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: comment => deleteComment(httpClient, comment.id),
    onSuccess(_response, comment) {
      removeCachedComment(queryClient, comment);
      invalidateThread(queryClient, comment.postId);
    },
  });
}

/** The mutation takes `{id, reason}`. */
export function useReportComment() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: ({ id, reason }) => reportComment(httpClient, id, reason),
  });
}
