export const FEED_REQUEST = 'GET /cities/*/posts';
export const SEEDED_POST_TEXT = 'Pantavel 40 and DSR are back in stock';

export async function openFeed(app, login) {
  await app.open({ login });
  await app.openTab('Feed');
}

/** Screens under the current one stay in the page, so text alone is ambiguous. */
export function getPostCard(page, text) {
  return page.getByRole('article').filter({ hasText: text });
}

export function openSeededPost(page) {
  return getPostCard(page, SEEDED_POST_TEXT).click();
}
