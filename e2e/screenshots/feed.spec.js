import { createMember } from '../../dev/testing/factories';
import {
  createFeedMembers,
  insertPosts,
  publishPost,
} from '../../dev/testing/feedFactories';
import { deletePost } from '../../src/api/posts';
import {
  FEED_REQUEST,
  getPostCard,
  openFeed,
  SEEDED_POST_TEXT,
} from '../support/feedSteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

function openPostMenu(page) {
  return getButton(getPostCard(page, SEEDED_POST_TEXT), 'Post options').click();
}

test('feed', async ({ app, page }) => {
  const restoreRequests = await app.failRequests(FEED_REQUEST);
  await openFeed(app, 'retailer');
  await waitForHeading(page, 'Could not load');
  await app.saveScreenshot('feed-error');

  const releaseResponses = await app.holdResponses(FEED_REQUEST);
  restoreRequests();
  await page.getByRole('radio', { name: 'Requirement' }).click();
  await app.saveScreenshot('feed-loading');

  await releaseResponses();
  await page.getByRole('radio', { name: 'All' }).click();
  await expect(getPostCard(page, SEEDED_POST_TEXT)).toBeVisible();
  await app.saveScreenshot('feed');

  await app.setIsOnline(false);
  await app.saveScreenshot('feed-offline');
  await openPostMenu(page);
  await app.saveScreenshot('feed-menu-offline');
});

test('post menu', async ({ app, page }) => {
  await openFeed(app, 'retailer');
  await openPostMenu(page);
  await app.saveScreenshot('feed-menu');

  await getButton(page, 'Report post').click();
  await page.getByRole('radio', { name: 'False or misleading' }).click();
  await app.saveScreenshot('feed-report');

  await getButton(page, 'Close').click();
  await openPostMenu(page);
  await getButton(page, 'Block this firm').click();
  await app.saveScreenshot('feed-block');
});

test('empty feed', async ({ app, page }) => {
  await openFeed(app, await createMember());
  await page.getByRole('radio', { name: 'News' }).click();
  await waitForHeading(page, 'No news yet');
  await app.saveScreenshot('feed-empty-tag');

  await page.getByRole('radio', { name: 'All' }).click();
  await waitForHeading(page, 'No posts in');
  await app.saveScreenshot('feed-empty');
});

test('live updates', async ({ app, page }) => {
  const { reader, author } = await createFeedMembers();
  const deletedPost = await publishPost(author);
  await publishPost(author, 'Closed on Monday for stock-taking.', 'news');
  await openFeed(app, reader);
  await expect(getPostCard(page, 'Closed on Monday')).toBeVisible();
  await deletePost(author.httpClient, deletedPost.id);
  await publishPost(author);
  await expect(getButton(page, '1 new post')).toBeVisible();
  await app.saveScreenshot('feed-new-posts');
});

test('next page', async ({ app, page }) => {
  const { reader, author } = await createFeedMembers();
  await insertPosts(author, 21);
  await app.holdResponses(/posts\?cursor=/);
  await openFeed(app, reader);
  await getPostCard(page, 'Update 20').scrollIntoViewIfNeeded();
  await page.getByRole('progressbar').scrollIntoViewIfNeeded();
  await app.saveScreenshot('feed-next-page');
});

for (const login of ['pending', 'rejected']) {
  test(`feed of a ${login} firm`, async ({ app, page }) => {
    await openFeed(app, login);
    await expect(getPostCard(page, SEEDED_POST_TEXT)).toBeVisible();
    await app.saveScreenshot(`feed-${login}`);
  });
}
