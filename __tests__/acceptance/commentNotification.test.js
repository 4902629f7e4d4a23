import { screen } from '@testing-library/react-native';

import { addComment, createFeedMembers } from '../../dev/testing/feedFactories';
import { fetchPosts } from '../../src/api/posts';
import { renderCompose } from '../support/feedSteps';
import { pressButton } from '../support/inputSteps';

it('counts a comment and notifies the author of the post', async () => {
  const { reader, author } = await createFeedMembers();
  const app = await renderCompose(author, 'Telvanta 40 arrived today.');
  await pressButton(app, 'Publish');
  await screen.findByRole('button', { name: 'No comments' });
  const { items: posts } = await fetchPosts(reader.httpClient, reader.city.id);

  await addComment(reader, posts[0]);

  expect(
    await screen.findByRole('button', { name: '1 comment' }),
  ).toBeOnTheScreen();
  await app.openTab('Notifications, 1 unread');
  expect(
    await screen.findByText(`${reader.firm.name} commented`),
  ).toBeOnTheScreen();
  expect(app.services.pushService.tray.history).toMatchObject([
    { type: 'comment', targetId: posts[0].id },
  ]);
});
