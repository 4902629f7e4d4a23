import { screen } from '@testing-library/react-native';

import { publishPost } from '../../dev/testing/feedFactories';
import { renderProfile, submitDeletion } from '../support/accountSteps';
import {
  createStockedMedicine,
  openStockists,
} from '../support/directorySteps';
import { renderFeed } from '../support/feedSteps';

describe('deleting an account', () => {
  it('signs the user out and clears the phone', async () => {
    const { stockist } = await createStockedMedicine();
    const app = await renderProfile(stockist);
    expect(app.getStoredText()).toContain(stockist.firm.name);

    await submitDeletion(app);

    expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
    expect(await app.tokenStorage.loadTokens()).toBeNull();
    expect(app.getStoredText()).not.toContain(stockist.firm.name);
  });

  it("removes its posts and stock listings from another user's views", async () => {
    const { member, medicine, stockist } = await createStockedMedicine();
    const deletedPost = await publishPost(stockist, 'Fresh stock today.');
    const otherPost = await publishPost(member, 'Need 10 strips.');
    await submitDeletion(await renderProfile(stockist));
    await screen.findByLabelText('Mobile number');
    await screen.unmount();

    const app = await renderFeed(member);

    await screen.findByText(otherPost.text);
    expect(screen.queryByText(deletedPost.text)).toBeNull();
    await app.openTab('Search');
    await openStockists(app, medicine);
    expect(
      await screen.findByText(`No stockists listed in ${member.city.name}`),
    ).toBeOnTheScreen();
  });
});
