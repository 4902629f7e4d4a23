import { screen, waitFor } from '@testing-library/react-native';

import { createMember } from '../../../../dev/testing/factories';
import {
  addComment,
  addReports,
  createFeedMembers,
  publishPost,
} from '../../../../dev/testing/feedFactories';
import { deletePost } from '../../../../src/api/posts';
import { fonts } from '../../../../src/styles/tokens';
import { pressButton } from '../../../support/inputSteps';
import { renderApp } from '../../../support/renderApp';

async function renderNotifications(member) {
  const app = await renderApp({ member });
  await app.openTab('Notifications');
  return app;
}

function expectNoTabBadge() {
  return waitFor(() =>
    expect(
      screen.getByRole('tab', { name: /^Notifications/ }),
    ).toHaveAccessibleName('Notifications'),
  );
}

async function createCommentedPost() {
  const { reader, author } = await createFeedMembers();
  const post = await publishPost(author);
  await addComment(reader, post);
  return { reader, author, post };
}

it('shows "Nothing yet" without notifications', async () => {
  await renderNotifications(await createMember({ verification: 'pending' }));

  expect(await screen.findByText('Nothing yet')).toBeOnTheScreen();
});

it('opens the post of a comment and marks the notification as read', async () => {
  const { author, post } = await createCommentedPost();
  const app = await renderNotifications(author);

  await pressButton(app, /^Unread.*commented/);

  expect(await screen.findByText(post.text)).toBeOnTheScreen();
  await pressButton(app, 'Back');
  await expectNoTabBadge();
});

it('shows the subject of a title in bold', async () => {
  const { reader, author } = await createCommentedPost();

  await renderNotifications(author);

  expect(await screen.findByText(reader.firm.name)).toHaveStyle({
    fontFamily: fonts.bold,
  });
});

it('opens Profile for a verification result', async () => {
  const app = await renderNotifications(await createMember());

  await pressButton(app, /Your licence is verified/);

  expect(
    await screen.findByRole('tab', { name: 'Profile', selected: true }),
  ).toBeOnTheScreen();
});

it('marks all notifications as read', async () => {
  const { author } = await createCommentedPost();
  const app = await renderNotifications(author);

  await pressButton(app, 'Mark all read');

  await expectNoTabBadge();
  expect(
    screen.queryByRole('button', { name: /^Unread/ }),
  ).not.toBeOnTheScreen();
});

it.each([
  ['deleted', ({ author, post }) => deletePost(author.httpClient, post.id)],
  ['hidden', ({ author, post }) => addReports(post, author.city, 3)],
])(
  'explains that a %s post is no longer available',
  async (_description, removePost) => {
    const { author, post } = await createCommentedPost();
    await removePost({ author, post });
    const app = await renderNotifications(author);

    await pressButton(app, /commented/);

    expect(
      await screen.findByRole('heading', {
        name: 'This post is no longer available',
      }),
    ).toBeOnTheScreen();
  },
);
