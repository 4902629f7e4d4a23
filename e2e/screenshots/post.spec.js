import { createMember } from '../../dev/testing/factories';
import { addComment, publishPost } from '../../dev/testing/feedFactories';
import { getPostCard, openFeed, openSeededPost } from '../support/feedSteps';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const LONGEST_FIRM =
  'Shree Siddhivinayak Pharmaceutical and Surgical Distributors Private Limited';
const LONG_SENTENCE =
  'Telvanta-40/80/AM/H/CT/Beta/Trio/LN/AMH/Forte arrived with a 10+1 scheme. ';
const DRAFT_TEXT =
  'Telvanta 40 and Telvanta 80 arrived this morning. 200 boxes available. Delivery across Pune by evening.';

test('post detail', async ({ app, page }) => {
  await openFeed(app, 'wholesaler');
  const releaseResponses = await app.holdResponses('GET /posts/*/comments');
  await openSeededPost(page);
  await app.saveScreenshot('post-loading');

  await releaseResponses();
  await expect(getButton(page, 'Delete comment')).toBeVisible();
  await app.saveScreenshot('post');

  await getButton(page, 'Comment options').first().click();
  await app.saveScreenshot('post-comment-menu');
  await getButton(page, 'Close').click();

  await getButton(page, 'Post options').click();
  await getButton(page, 'Delete post').click();
  await app.saveScreenshot('post-delete');
  await getButton(page, 'Cancel').click();

  await app.setIsOnline(false);
  await app.saveScreenshot('post-offline');
  await app.setIsOnline(true);

  await app.failRequests('POST /posts/*/comments');
  await page.getByLabel('Write a comment').fill('Kept aside for you.');
  await getButton(page, 'Send').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshot('post-comment-failed');
});

test('post detail of a pending firm', async ({ app, page }) => {
  await openFeed(app, 'pending');
  await app.failRequests('GET /posts/*/comments');
  await openSeededPost(page);
  await expect(getButton(page, 'Try again')).toBeVisible();
  await app.saveScreenshot('post-pending-error');
});

test('longest name and text', async ({ app, page }) => {
  const author = await createMember({
    name: LONGEST_FIRM,
    type: 'distributor',
  });
  const post = await publishPost(author, LONG_SENTENCE.repeat(5), 'stock');
  await openFeed(app, await createMember({ city: author.city }));
  await expect(getPostCard(page, 'Telvanta')).toBeVisible();
  await app.saveScreenshot('feed-longest');

  await getPostCard(page, 'Telvanta').click();
  await page.getByText('No comments yet').scrollIntoViewIfNeeded();
  await app.saveScreenshot('post-no-comments');

  await addComment(author, post, LONG_SENTENCE);
  await page.getByLabel('Write a comment').fill(LONG_SENTENCE.repeat(7));
  await getButton(page, 'Comment options').scrollIntoViewIfNeeded();
  await app.saveScreenshot('post-longest');
});

test('compose', async ({ app, page }) => {
  await openFeed(app, 'wholesaler');
  await getButton(page, 'New post').click();
  await app.saveScreenshot('compose-empty');

  await page.getByLabel('Your update').fill(LONG_SENTENCE.repeat(14));
  await app.saveScreenshot('compose-too-long');

  await page.getByRole('checkbox', { name: 'Stock available' }).click();
  await page.getByLabel('Your update').fill(DRAFT_TEXT);
  await app.saveScreenshot('compose');

  await app.setIsOnline(false);
  await app.saveScreenshot('compose-offline');
  await app.setIsOnline(true);

  await app.failRequests('POST /cities/*/posts');
  await getButton(page, 'Publish').click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await app.saveScreenshot('compose-failed');
});
