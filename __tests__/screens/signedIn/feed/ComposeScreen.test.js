import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../dev/testing/factories';
import { publishPost } from '../../../../dev/testing/feedFactories';
import { fetchPosts } from '../../../../src/api/posts';
import { PUBLISH_REQUEST, renderCompose } from '../../../support/feedSteps';
import { pressButton } from '../../../support/inputSteps';

const TEXT = 'Telvanta 40 arrived this morning.';
const DAILY_POST_LIMIT = 10;

let member;

beforeEach(async () => {
  member = await createMember();
});

async function listStoredTexts() {
  const { items } = await fetchPosts(member.httpClient, member.city.id);
  return items.map(post => post.text);
}

function publishPosts(postCount) {
  return Promise.all(
    Array.from({ length: postCount }, () => publishPost(member)),
  );
}

/** The server stores the post, but the app sees a failure. */
async function publishWithLostResponse(app) {
  const restoreResponses = app.dropResponses(PUBLISH_REQUEST);
  await pressButton(app, 'Publish');
  await screen.findByText('Could not publish');
  restoreResponses();
}

it('publishes a tagged post and shows it in the feed', async () => {
  const app = await renderCompose(member, TEXT);

  await app.user.press(
    screen.getByRole('checkbox', { name: 'Stock available' }),
  );
  await pressButton(app, 'Publish');

  await screen.findByRole('heading', { name: 'Trade feed' });
  expect(await screen.findByText(TEXT)).toBeOnTheScreen();
  expect(app.getRequests(PUBLISH_REQUEST)[0].body).toEqual({
    text: TEXT,
    tag: 'stock',
  });
});

it('starts empty after a post was published', async () => {
  const app = await renderCompose(member, TEXT);
  await pressButton(app, 'Publish');

  await pressButton(app, 'New post');

  expect(await screen.findByLabelText('Your update')).toHaveDisplayValue('');
});

it('clears a reopened form when its slow request succeeds', async () => {
  const app = await renderCompose(member, TEXT);
  const releaseResponses = app.holdResponses(PUBLISH_REQUEST);
  await pressButton(app, 'Publish');
  await pressButton(app, 'Close');
  await pressButton(app, 'New post');

  releaseResponses();

  await waitFor(() =>
    expect(screen.getByLabelText('Your update')).toHaveDisplayValue(''),
  );
});

it('keeps the draft when publishing fails', async () => {
  const app = await renderCompose(member, TEXT);
  app.failRequests(PUBLISH_REQUEST);

  await pressButton(app, 'Publish');

  expect(await screen.findByText('Your draft is saved.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your update')).toHaveDisplayValue(TEXT);
});

it('stores one post and uses one unit of the allowance when a draft is sent twice', async () => {
  const app = await renderCompose(member, TEXT);
  await publishWithLostResponse(app);

  await pressButton(app, 'Retry');

  await screen.findByRole('heading', { name: 'Trade feed' });
  expect(await listStoredTexts()).toEqual([TEXT]);
  await expect(publishPosts(DAILY_POST_LIMIT - 1)).resolves.toHaveLength(9);
});

it('restores the draft and its idempotency key after a restart', async () => {
  const app = await renderCompose(member, TEXT);
  await waitFor(() => expect(app.getStoredText()).toContain(TEXT));
  await publishWithLostResponse(app);

  const restartedApp = await app.restart();
  await restartedApp.openTab('Feed');
  await pressButton(restartedApp, 'New post');
  await pressButton(restartedApp, 'Publish');

  await screen.findByRole('heading', { name: 'Trade feed' });
  expect(await listStoredTexts()).toEqual([TEXT]);
});

it('publishes text that was edited after a lost response as a new post', async () => {
  const app = await renderCompose(member, TEXT);
  await publishWithLostResponse(app);

  await app.user.paste(
    screen.getByLabelText('Your update'),
    'Telvanta 80 too.',
  );
  await pressButton(app, 'Retry');

  await screen.findByRole('heading', { name: 'Trade feed' });
  expect(await listStoredTexts()).toEqual(['Telvanta 80 too.', TEXT]);
});

it("shows the server's message at the daily limit", async () => {
  await publishPosts(DAILY_POST_LIMIT);
  const app = await renderCompose(member, TEXT);

  await pressButton(app, 'Publish');

  expect(await screen.findByText(/10 posts/)).toBeOnTheScreen();
});

it('accepts 1,000 emoji, as the server does', async () => {
  const text = '💊'.repeat(1000);
  const app = await renderCompose(member, text);
  expect(screen.getByText('1000/1000')).toBeOnTheScreen();

  await pressButton(app, 'Publish');

  await screen.findByRole('heading', { name: 'Trade feed' });
  expect(await listStoredTexts()).toEqual([text]);
});

it.each([
  ['1,001 emoji', '💊'.repeat(1001), 'Too long by 1 character'],
  ['only spaces', '   ', 'Write your update first'],
])(
  'refuses %s, as the server does',
  async (_description, text, expectedError) => {
    const app = await renderCompose(member, text);

    await pressButton(app, 'Publish');

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(app.getRequests(PUBLISH_REQUEST)).toEqual([]);
    await expect(publishPost(member, text)).rejects.toMatchObject({
      status: 422,
    });
  },
);
