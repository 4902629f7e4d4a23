import {
  noop,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { createPost, deletePost, fetchPost, reportPost } from '../api/posts';
import {
  findFeedPost,
  prependFeedPost,
  removeFeedPosts,
  updateFeedPost,
} from '../cache/postCache';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';

/** The query's data is null for a deleted or hidden post. Each result also updates the feeds. */
function buildPostOptions(httpClient, postId) {
  return {
    queryKey: queryKeys.post(postId),
    async queryFn({ client, signal }) {
      const post = await fetchPost(httpClient, postId, { signal });
      if (post) {
        updateFeedPost(client, postId, () => post);
      } else {
        removeFeedPosts(client, ({ id }) => id === postId);
      }
      return post;
    },
  };
}

export function usePost(postId) {
  const queryClient = useQueryClient();
  return useQuery({
    ...buildPostOptions(useHttpClient(), postId),
    initialData: () => findFeedPost(queryClient, postId),
  });
}

export function usePublishPost(cityId) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: draft => createPost(httpClient, cityId, draft),
    onSuccess(post) {
      prependFeedPost(queryClient, cityId, post);
    },
  });
}

/** The mutation takes the post. */
export function useDeletePost() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id }) => deletePost(httpClient, id),
    onSuccess(_response, { id }) {
      removeFeedPosts(queryClient, post => post.id === id);
      queryClient.setQueryData(queryKeys.post(id), null);
      queryClient.invalidateQueries({ queryKey: queryKeys.notifications() });
    },
  });
}

/** The mutation takes `{id, reason}`. */
export function useReportPost() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: ({ id, reason }) => reportPost(httpClient, id, reason),
    onSuccess(_response, { id }) {
      // This report may be the one that hid the post.
      queryClient.query(buildPostOptions(httpClient, id)).catch(noop);
    },
  });
}
