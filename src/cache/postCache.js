import {
  getCachedItems,
  updateCachedItems,
  updateCachedPages,
} from './pageCache';
import { queryKeys } from './queryKeys';

function updateFeeds(queryClient, updatePosts) {
  updateCachedItems(queryClient, queryKeys.feed(), updatePosts);
  updateCachedItems(queryClient, queryKeys.latestPosts(), updatePosts);
}

/** A first page that was requested before a write would undo it. */
function cancelFeedRefetches(queryClient) {
  queryClient.cancelQueries({
    queryKey: queryKeys.latestPosts(),
    predicate: query => query.state.data !== undefined,
  });
}

export function findFeedPost(queryClient, postId) {
  return getCachedItems(queryClient, queryKeys.feed()).find(
    post => post.id === postId && !post.isRemoved,
  );
}

export function updateFeedPost(queryClient, postId, updatePost) {
  updateFeeds(queryClient, posts =>
    posts.map(post => (post.id === postId ? updatePost(post) : post)),
  );
}

export function removeFeedPosts(queryClient, shouldRemove) {
  cancelFeedRefetches(queryClient);
  updateFeeds(queryClient, posts => posts.filter(post => !shouldRemove(post)));
}

/** Puts `newPost` at the top of the city's unfiltered feed. */
export function prependFeedPost(queryClient, cityId, newPost) {
  // A retried request returns a post that the feed may already hold.
  removeFeedPosts(queryClient, post => post.id === newPost.id);
  updateCachedPages(queryClient, queryKeys.feed(cityId, null), (page, index) =>
    index === 0 ? { ...page, items: [newPost, ...page.items] } : page,
  );
}
