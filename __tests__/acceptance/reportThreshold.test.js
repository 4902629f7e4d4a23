import { screen } from '@testing-library/react-native';

import {
  addReports,
  createFeedMembers,
  publishPost,
} from '../../dev/testing/feedFactories';
import { fetchPosts } from '../../src/api/posts';
import { renderFeed } from '../support/feedSteps';
import { pressButton } from '../support/inputSteps';

it('removes a post from the city feed at its third report', async () => {
  const { reader, author } = await createFeedMembers();
  const post = await publishPost(author);
  await addReports(post, reader.city, 2);
  const app = await renderFeed(reader);

  await pressButton(app, 'Post options');
  await pressButton(app, 'Report post');
  await pressButton(app, 'Send report');

  expect(
    await screen.findByText(`No posts in ${reader.city.name} yet`),
  ).toBeOnTheScreen();
  expect(await fetchPosts(author.httpClient, author.city.id)).toMatchObject({
    items: [],
  });
});
