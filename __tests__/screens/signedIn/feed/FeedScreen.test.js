import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createMember,
  setVerification,
} from '../../../../dev/testing/factories';
import {
  createFeedMembers,
  insertPosts,
  publishPost,
} from '../../../../dev/testing/feedFactories';
import { deletePost } from '../../../../src/api/posts';
import { FEED_REQUEST, renderFeed } from '../../../support/feedSteps';
import { pressButton } from '../../../support/inputSteps';

const NEXT_PAGE_REQUEST = /\/posts\?cursor=/;

async function renderFeedWithPost() {
  const { reader, author } = await createFeedMembers();
  const post = await publishPost(author);
  const app = await renderFeed(reader);
  await screen.findByText(post.text);
  return { app, author, post };
}

function waitForStoredFeed(app) {
  return waitFor(() =>
    expect(Object.keys(app.services.storage.entries).join()).toContain(
      '"feed"',
    ),
  );
}

function getList() {
  return screen.getByLabelText('Trade feed');
}

it('filters by tag', async () => {
  const { reader, author } = await createFeedMembers();
  await publishPost(author, 'Need 20 strips.', 'requirement');
  await publishPost(author, 'Closed on Monday.', 'news');
  const app = await renderFeed(reader);

  await app.user.press(
    await screen.findByRole('radio', { name: 'Requirement' }),
  );

  expect(await screen.findByText('Need 20 strips.')).toBeOnTheScreen();
  expect(screen.queryByText('Closed on Monday.')).not.toBeOnTheScreen();
});

it('opens the firm of an author', async () => {
  const { app, author } = await renderFeedWithPost();

  await pressButton(app, new RegExp(`^${author.firm.name}`));

  expect(
    await screen.findByRole('heading', { name: author.firm.name }),
  ).toBeOnTheScreen();
});

it('holds a new post behind the pill until the reader presses it', async () => {
  const { app, author } = await renderFeedWithPost();

  await publishPost(author, 'Fresh stock today.');

  await screen.findByRole('button', { name: '1 new post' });
  expect(screen.queryByText('Fresh stock today.')).not.toBeOnTheScreen();
  await pressButton(app, '1 new post');
  expect(await screen.findByText('Fresh stock today.')).toBeOnTheScreen();
});

it('shows the first post of an empty feed without a pill', async () => {
  const { reader, author } = await createFeedMembers();
  await renderFeed(reader);
  await screen.findByText(`No posts in ${reader.city.name} yet`);

  const post = await publishPost(author);

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
});

it('neither refetches nor drops older pages after a reconnect', async () => {
  const { reader, author } = await createFeedMembers();
  await insertPosts(author, 25);
  const app = await renderFeed(reader);
  await screen.findByText('Update 1');
  await fireEvent(getList(), 'endReached');
  await waitFor(() => expect(getList().props.data).toHaveLength(25));

  await app.setIsOnline(false);
  await publishPost(author);
  await app.setIsOnline(true);

  await screen.findByRole('button', { name: '1 new post' });
  expect(getList().props.data).toHaveLength(25);
  expect(app.getRequests(NEXT_PAGE_REQUEST)).toHaveLength(1);
});

it('replaces a post that was deleted meanwhile with a notice', async () => {
  const { app, author, post } = await renderFeedWithPost();

  await app.setIsForeground(false);
  await deletePost(author.httpClient, post.id);
  await app.setIsForeground(true);

  expect(
    await screen.findByText('This post is no longer available'),
  ).toBeOnTheScreen();
  expect(screen.queryByText(post.text)).not.toBeOnTheScreen();
});

it('shows new posts after a pull to refresh', async () => {
  const { author } = await renderFeedWithPost();
  await publishPost(author, 'Fresh stock today.');

  await act(() => getList().props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Fresh stock today.')).toBeOnTheScreen();
});

it('opens with the newest posts after a restart', async () => {
  const { app, author, post } = await renderFeedWithPost();
  await waitForStoredFeed(app);
  await deletePost(author.httpClient, post.id);
  await publishPost(author, 'Fresh stock today.');

  const restartedApp = await app.restart();
  await restartedApp.openTab('Feed');

  expect(await screen.findByText('Fresh stock today.')).toBeOnTheScreen();
  expect(getList().props.data).toHaveLength(1);
});

it('shows the cached feed read-only after an offline restart', async () => {
  const { app, post } = await renderFeedWithPost();
  await waitForStoredFeed(app);

  const restartedApp = await app.restart({ isOnline: false });
  await restartedApp.openTab('Feed');

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
  await pressButton(restartedApp, 'Post options');
  expect(
    screen.queryByRole('button', { name: 'Report post' }),
  ).not.toBeOnTheScreen();
});

it('offers a retry when the feed cannot be loaded', async () => {
  const app = await renderFeed(await createMember());
  app.failRequests(FEED_REQUEST);

  await app.user.press(await screen.findByRole('radio', { name: 'News' }));

  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

it('recovers from a load error on return to the foreground', async () => {
  const app = await renderFeed(await createMember());
  const restoreRequests = app.failRequests(FEED_REQUEST);
  await app.user.press(await screen.findByRole('radio', { name: 'News' }));
  await screen.findByRole('button', { name: 'Try again' });

  await app.setIsForeground(false);
  restoreRequests();
  await app.setIsForeground(true);

  expect(await screen.findByText('No news yet')).toBeOnTheScreen();
});

it('replaces the pending notice with the compose button on verification', async () => {
  const member = await createMember({ verification: 'pending' });
  await renderFeed(member);
  await screen.findByText('Posting opens after verification');

  await setVerification(member, 'verified');

  expect(
    await screen.findByRole('button', { name: 'New post' }),
  ).toBeOnTheScreen();
  expect(
    screen.queryByText('Posting opens after verification'),
  ).not.toBeOnTheScreen();
});
