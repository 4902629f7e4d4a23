import { screen } from '@testing-library/react-native';

import {
  createFeedMembers,
  publishPost,
} from '../../dev/testing/feedFactories';
import { fetchSavedFirm } from '../support/accountSteps';
import { renderFeed } from '../support/feedSteps';
import { fillFields, pressButton } from '../support/inputSteps';

it('makes a verified firm pending and hides compose after a licence edit', async () => {
  const { reader, author } = await createFeedMembers();
  await publishPost(author);
  const app = await renderFeed(reader);
  await screen.findByRole('button', { name: 'New post' });

  await app.openTab('Profile');
  await pressButton(app, 'Edit profile');
  await fillFields(app, { 'Drug licence number': 'MH-PZ1-654321' });
  await pressButton(app, 'Save changes');
  await pressButton(app, 'Save and verify again');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await fetchSavedFirm(reader)).toMatchObject({
    verification: 'pending',
    licenceNumbers: ['MH-PZ1-654321'],
  });
  await app.openTab('Feed');
  await screen.findByText('Posting opens after verification');
  expect(screen.queryByRole('button', { name: 'New post' })).toBeNull();
});
