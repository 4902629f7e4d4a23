import { screen } from '@testing-library/react-native';

import { createMember } from '../../../../dev/testing/factories';
import { blockFirm, fetchBlockedFirms } from '../../../../src/api/blockedFirms';
import { renderProfile } from '../../../support/accountSteps';
import { pressButton } from '../../../support/inputSteps';

async function renderBlockedFirm() {
  const member = await createMember();
  const { firm } = await createMember();
  await blockFirm(member.httpClient, firm.id);
  const app = await renderProfile(member);
  await pressButton(app, 'Blocked firms');
  return { app, member, firm };
}

it('unblocks a firm', async () => {
  const { app, member, firm } = await renderBlockedFirm();

  await pressButton(app, `Unblock ${firm.name}`);

  expect(await screen.findByText('No blocked firms')).toBeOnTheScreen();
  expect((await fetchBlockedFirms(member.httpClient)).items).toEqual([]);
});

it('keeps the firm listed and offers Retry when unblocking fails', async () => {
  const { app, firm } = await renderBlockedFirm();
  app.failRequests('DELETE /me/blocked-firms/*');

  await pressButton(app, `Unblock ${firm.name}`);

  await screen.findByRole('button', { name: 'Retry' });
  expect(screen.getByText(firm.name)).toBeOnTheScreen();
});
