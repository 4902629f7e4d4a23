/** @import * as Schema from './schema' */

const COMMENT_PAGE_SIZE = 100;

function buildIdempotencyOptions(idempotencyKey) {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

/** Resolves to null when the API answers that the row is deleted or hidden. */
function convertNotFoundToNull(request) {
  return request.catch(error => {
    if (error.isRefusal && error.status === 404) {
      return null;
    }
    throw error;
  });
}

/** @returns {Promise<Schema.PagePostOutput>} */
export function fetchPosts(httpClient, cityId, { tag, cursor, signal } = {}) {
  return httpClient.get(`/cities/${cityId}/posts`, {
    params: { tag, cursor },
    signal,
  });
}

/** @returns {Promise<Schema.PostOutput | null>} */
export function fetchPost(httpClient, postId, { signal } = {}) {
  return convertNotFoundToNull(httpClient.get(`/posts/${postId}`, { signal }));
}

/** @returns {Promise<Schema.PostOutput>} */
export function createPost(httpClient, cityId, { text, tag, idempotencyKey }) {
  return httpClient.post(
    `/cities/${cityId}/posts`,
    { text, tag },
    buildIdempotencyOptions(idempotencyKey),
  );
}

export function deletePost(httpClient, postId) {
  return convertNotFoundToNull(httpClient.delete(`/posts/${postId}`));
}

export function reportPost(httpClient, postId, reason) {
  return httpClient.post(`/posts/${postId}/report`, { reason });
}

/** @returns {Promise<Schema.PageCommentOutput>} */
export function fetchComments(httpClient, postId, { cursor, signal } = {}) {
  return httpClient.get(`/posts/${postId}/comments`, {
    params: { cursor, limit: COMMENT_PAGE_SIZE },
    signal,
  });
}

/** @returns {Promise<Schema.CommentOutput>} */
export function createComment(httpClient, postId, { text, idempotencyKey }) {
  return httpClient.post(
    `/posts/${postId}/comments`,
    { text },
    buildIdempotencyOptions(idempotencyKey),
  );
}

export function deleteComment(httpClient, commentId) {
  return convertNotFoundToNull(httpClient.delete(`/comments/${commentId}`));
}

export function reportComment(httpClient, commentId, reason) {
  return httpClient.post(`/comments/${commentId}/report`, { reason });
}
