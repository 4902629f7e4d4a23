import { screen } from '@testing-library/react-native';

import {
  addStock,
  createMember,
  getOperatorClient,
} from '../../dev/testing/factories';
import { fetchCities } from '../../src/api/cities';
import {
  createStockedMedicine,
  openStockists,
} from '../support/directorySteps';
import { pressButton } from '../support/inputSteps';
import { renderApp } from '../support/renderApp';

it('shows a Pune wholesaler to a Pune user and dials its number', async () => {
  const cities = await fetchCities(await getOperatorClient(), {
    query: 'Pune',
  });
  const { member, medicine, stockist } = await createStockedMedicine({
    memberFields: { city: cities.items[0] },
  });
  const otherCityStockist = await createMember({ type: 'wholesaler' });
  await addStock(otherCityStockist, [medicine]);
  const app = await renderApp({ member });

  await openStockists(app, medicine);
  await pressButton(app, `Call ${stockist.firm.name}`);

  expect(screen.getByText('1 stockist in Pune')).toBeOnTheScreen();
  expect(screen.getByText(stockist.firm.name)).toBeOnTheScreen();
  expect(screen.queryByText(otherCityStockist.firm.name)).toBeNull();
  expect(app.services.dialer.dialledNumbers).toEqual([stockist.firm.phone]);
});
