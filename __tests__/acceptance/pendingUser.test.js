import { screen } from '@testing-library/react-native';

import { createMember } from '../../dev/testing/factories';
import {
  createFeedMembers,
  insertPosts,
  publishPost,
} from '../../dev/testing/feedFactories';
import { renderFeed } from '../support/feedSteps';

describe('a pending user', () => {
  it('reads the feed with a notice in place of the compose button', async () => {
    const { reader, author } = await createFeedMembers({
      verification: 'pending',
    });
    const post = await publishPost(author);

    await renderFeed(reader);

    expect(await screen.findByText(post.text)).toBeOnTheScreen();
    expect(
      screen.getByText('Posting opens after verification'),
    ).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: 'New post' }),
    ).not.toBeOnTheScreen();
  });

  it('is refused a post by the API', async () => {
    const member = await createMember({ verification: 'pending' });

    await expect(publishPost(member)).rejects.toMatchObject({ status: 403 });
  });

  it('is refused a raw SQL insert by the database', async () => {
    const member = await createMember({ verification: 'pending' });

    await expect(insertPosts(member, 1)).rejects.toThrow(/not verified/);
  });
});
