import { act, screen } from '@testing-library/react-native';

import {
  addComment,
  createFeedMembers,
  publishPost,
} from '../../../../../dev/testing/feedFactories';
import { fetchBlockedFirms } from '../../../../../src/api/blockedFirms';
import { renderFeed, renderPost } from '../../../../support/feedSteps';
import { pressButton } from '../../../../support/inputSteps';

let reader, author, post;

beforeEach(async () => {
  ({ reader, author } = await createFeedMembers());
  post = await publishPost(author);
});

async function deleteOwnPost(app) {
  await pressButton(app, 'Post options');
  await pressButton(app, 'Delete post');
  await pressButton(app, 'Delete');
}

function pressPostNotification(app) {
  const notification = { id: 'scripted', type: 'comment', targetId: post.id };
  return act(() => app.services.pushService.pressNotification(notification));
}

it('sends the chosen reason with a report, and keeps the post', async () => {
  const app = await renderFeed(reader);
  await pressButton(app, 'Post options');
  await pressButton(app, 'Report post');

  await app.user.press(screen.getByRole('radio', { name: 'Medical advice' }));
  await pressButton(app, 'Send report');

  await screen.findByText('Report sent');
  expect(app.getRequests('POST /posts/*/report')[0].body).toEqual({
    reason: 'Medical advice',
  });
  expect(screen.getByText(post.text)).toBeOnTheScreen();
});

it('reports a comment', async () => {
  const comment = await addComment(author, post);
  const app = await renderPost(reader, post);

  await pressButton(app, 'Comment options');
  await pressButton(app, 'Report comment');
  await pressButton(app, 'Send report');

  await screen.findByText('Report sent');
  expect(app.getRequests(`POST /comments/${comment.id}/report`)).toHaveLength(
    1,
  );
});

it('removes the posts of a blocked firm', async () => {
  const app = await renderFeed(reader);

  await pressButton(app, 'Post options');
  await pressButton(app, 'Block this firm');
  await pressButton(app, 'Block');

  expect(await screen.findByText(/^No posts in/)).toBeOnTheScreen();
  expect(await fetchBlockedFirms(reader.httpClient)).toMatchObject({
    items: [{ id: author.firm.id }],
  });
});

it('restores the posts of an unblocked firm', async () => {
  const app = await renderFeed(reader);
  await pressButton(app, 'Post options');
  await pressButton(app, 'View firm');
  await pressButton(app, 'Block this firm');
  await pressButton(app, 'Block');

  await pressButton(app, 'Unblock');
  await pressButton(app, 'Back');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('deletes an own post after confirmation, and returns to the feed', async () => {
  const app = await renderPost(author, post);

  await deleteOwnPost(app);

  expect(await screen.findByText(/^No posts in/)).toBeOnTheScreen();
});

it('completes a deletion that is retried after a lost response', async () => {
  const app = await renderFeed(author);
  const restoreResponses = app.dropResponses('DELETE /posts/*');
  await deleteOwnPost(app);
  await screen.findByRole('button', { name: 'Retry' });
  restoreResponses();

  await pressButton(app, 'Retry');

  expect(await screen.findByText('Post deleted')).toBeOnTheScreen();
});

it('does not cover the screen that a pressed notification opens', async () => {
  const app = await renderFeed(reader);
  await pressButton(app, 'Post options');

  await pressPostNotification(app);

  await screen.findByRole('heading', { name: 'Comments' });
  expect(
    screen.queryByText('View firm', { includeHiddenElements: true }),
  ).toBeNull();
});

it('keeps no offline copy of a deleted own post', async () => {
  const app = await renderPost(author, post);
  await deleteOwnPost(app);
  await screen.findByText(/^No posts in/);
  await app.setIsOnline(false);

  await pressPostNotification(app);

  expect(
    await screen.findByRole('heading', {
      name: 'This post is no longer available',
    }),
  ).toBeOnTheScreen();
});
