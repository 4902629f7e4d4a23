import { screen } from '@testing-library/react-native';

import { createMedicine, createMember } from '../../dev/testing/factories';
import { openMedicine } from '../support/directorySteps';
import { renderApp } from '../support/renderApp';

it('lists a medicine with the same composition under substitutes', async () => {
  const medicine = await createMedicine({ mrpPaise: 5000 });
  const substitute = await createMedicine({
    composition: medicine.composition,
    mrpPaise: 4000,
  });
  const app = await renderApp({ member: await createMember() });

  await openMedicine(app, medicine);

  expect(screen.getByText('₹50.00')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: '1 substitute' }),
  ).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: new RegExp(substitute.name) }),
  ).toHaveTextContent(/₹40\.00/);
});
