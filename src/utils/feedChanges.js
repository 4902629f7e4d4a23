import { isAfter } from 'date-fns/isAfter';

// Both functions compare the listed posts with a newer copy of the first page.

export function countNewPosts(listedPosts, latestPage) {
  const listedIds = new Set(listedPosts.map(post => post.id));
  // After a deletion, the first page ends with older posts that are not listed yet.
  const oldestTime = listedPosts.at(-1)?.createdAt ?? 0;
  return latestPage.items.filter(
    post => !listedIds.has(post.id) && isAfter(post.createdAt, oldestTime),
  ).length;
}

/** Returns the current version of `post`, with `isRemoved` if it was deleted or hidden. */
export function reconcilePost(post, { items, nextCursor }) {
  const latestPost = items.find(item => item.id === post.id);
  if (latestPost) {
    return latestPost;
  }
  const isWithinPage =
    !nextCursor || isAfter(post.createdAt, items.at(-1).createdAt);
  return isWithinPage ? { ...post, isRemoved: true } : post;
}
