import {
  addComment,
  createFeedMembers,
  insertPosts,
  publishPost,
} from '../../dev/testing/feedFactories';
import { deletePost } from '../../src/api/posts';
import { getPostCard, openFeed } from '../support/feedSteps';
import { expect, test } from '../support/fixtures';
import { getButton, waitForHeading } from '../support/locators';

test("two firms see each other's post and comment without a refresh", async ({
  app,
  secondApp,
}) => {
  const { reader, author } = await createFeedMembers();
  const authorPage = app.page;
  const readerPage = secondApp.page;
  await openFeed(app, author);
  await openFeed(secondApp, reader);
  await waitForHeading(readerPage, 'No posts in');

  await getButton(authorPage, 'New post').click();
  await authorPage.getByLabel('Your update').fill('Telvanta 40 arrived today.');
  await getButton(authorPage, 'Publish').click();
  await getPostCard(readerPage, 'Telvanta 40 arrived today.').click();
  await getPostCard(authorPage, 'Telvanta 40 arrived today.').click();
  await expect(authorPage.getByText('No comments yet')).toBeVisible();

  await readerPage.getByLabel('Write a comment').fill('Keep 2 boxes for us.');
  await getButton(readerPage, 'Send').click();

  // Shorter than the polling interval, so only the socket can deliver the comment.
  await expect(authorPage.getByText('Keep 2 boxes for us.')).toBeVisible({
    timeout: 15_000,
  });
  await expect(getButton(authorPage, '1 comment')).toBeVisible();
});

test('a new and a deleted post leave the reading position unchanged', async ({
  app,
  page,
}) => {
  const { reader, author } = await createFeedMembers();
  await insertPosts(author, 15);
  const topPost = await publishPost(author);
  await openFeed(app, reader);
  // A phone has no scroll anchoring, which would hide a shift.
  await page.addStyleTag({ content: '* { overflow-anchor: none; }' });
  const visibleCard = getPostCard(page, 'Update 8');
  await visibleCard.scrollIntoViewIfNeeded();
  const expectedBox = await visibleCard.boundingBox();

  await deletePost(author.httpClient, topPost.id);
  await publishPost(author, 'Fresh stock today.');

  await expect(getButton(page, '1 new post')).toBeVisible();
  expect(await visibleCard.boundingBox()).toEqual(expectedBox);
  await getButton(page, '1 new post').click();
  await expect(getPostCard(page, 'Fresh stock today.')).toBeInViewport();
});

test('a sent comment scrolls into view under a long thread', async ({
  app,
  page,
}) => {
  const { reader, author } = await createFeedMembers();
  const post = await publishPost(author);
  await Promise.all(
    Array.from({ length: 15 }, () =>
      addComment(author, post, 'An earlier reply.'),
    ),
  );
  await openFeed(app, reader);
  await getButton(page, '15 comments').click();
  await expect(page.getByText('An earlier reply.')).toHaveCount(15);

  await page.getByLabel('Write a comment').fill('Keep 2 boxes for us.');
  await getButton(page, 'Send').click();

  await expect(page.getByText('You · Just now')).toBeInViewport();
});
