import { addStock, createMember } from '../../dev/testing/factories';
import { pressButton } from './inputSteps';
import { renderApp } from './renderApp';

/** Opens the stock list of a new member, by default a verified wholesaler. */
export async function renderStockList({
  medicines = [],
  memberFields,
  ...serviceOverrides
} = {}) {
  const member = await createMember({ type: 'wholesaler', ...memberFields });
  await addStock(member, medicines);
  const app = await renderApp({ member, ...serviceOverrides });
  await app.openTab('Profile');
  await pressButton(app, 'My stock list');
  return { app, member };
}
