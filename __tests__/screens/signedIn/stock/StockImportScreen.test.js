import { screen } from '@testing-library/react-native';

import { createFakeDocumentPicker } from '../../../../dev/fakes/device';
import {
  createMedicine,
  generateName,
} from '../../../../dev/testing/factories';
import {
  buildStockReport,
  fetchListedNames,
} from '../../../../dev/testing/stockFactories';
import { pressButton } from '../../../support/inputSteps';
import { renderStockList } from '../../../support/stockSteps';

const PREVIEW_REQUEST = 'POST /me/stock/import-preview';
const brand = generateName();
let weakTablet;
let strongTablet;

beforeAll(async () => {
  weakTablet = await createMedicine({
    name: `${brand} 20 Tablet`,
    composition: `${generateName()} 20 mg`,
  });
  strongTablet = await createMedicine({ name: `${brand} 40 Tablet` });
});

async function renderImport({
  items = [[`${brand} 40 TAB`, 5]],
  content = buildStockReport(items),
  medicines,
} = {}) {
  const documentPicker = createFakeDocumentPicker(
    () => new File([content], 'stock.csv'),
  );
  const { app, member } = await renderStockList({ medicines, documentPicker });
  await pressButton(app, 'Import from spreadsheet');
  return { app, member };
}

async function chooseWeakTablet(app) {
  await pressButton(app, 'Choose file');
  await pressButton(app, `Choose strength: ${brand}`);
  await app.user.press(
    await screen.findByRole('radio', { name: weakTablet.name }),
  );
  await pressButton(app, `Use ${weakTablet.name}`);
}

async function addOneMatch(app) {
  await pressButton(app, 'Add 1 matched medicine');
  await screen.findByText('1 medicine imported');
}

it('adds the matched rows to the list', async () => {
  const { app, member } = await renderImport({ medicines: [weakTablet] });
  await pressButton(app, 'Choose file');

  await addOneMatch(app);

  expect(await fetchListedNames(member)).toEqual([
    weakTablet.name,
    strongTablet.name,
  ]);
});

it('leaves out rows that were not reviewed', async () => {
  const { app, member } = await renderImport({
    items: [
      [`${brand} 40`, 5],
      [brand, 5],
      ['CARRY BAG', 5],
    ],
  });
  await pressButton(app, 'Choose file');

  await addOneMatch(app);

  expect(await fetchListedNames(member)).toEqual([strongTablet.name]);
});

it('needs no second review of a confirmed row', async () => {
  const { app } = await renderImport({ items: [[brand, 5]] });
  await chooseWeakTablet(app);
  await addOneMatch(app);

  await pressButton(app, 'Import from spreadsheet');
  await pressButton(app, 'Choose file');

  expect(
    await screen.findByRole('tab', { name: 'Matched, 1' }),
  ).toBeOnTheScreen();
});

it('replaces the list after saying how many listings will go', async () => {
  const { app, member } = await renderImport({ medicines: [weakTablet] });
  await pressButton(app, 'Choose file');

  await pressButton(app, 'Replace list');
  await screen.findByText(/^1 listing will be removed/);
  await pressButton(app, 'Replace my list');

  await screen.findByText('1 medicine imported');
  expect(await fetchListedNames(member)).toEqual([strongTablet.name]);
});

it('brings a skipped row back with Undo', async () => {
  const { app } = await renderImport({ items: [[brand, 5]] });
  await pressButton(app, 'Choose file');
  await pressButton(app, `Skip: ${brand}`);
  await screen.findByText('Nothing to check');

  await pressButton(app, 'Undo');

  expect(await screen.findByText('Strength missing')).toBeOnTheScreen();
});

it('asks before discarding reviewed rows', async () => {
  const { app } = await renderImport({ items: [[brand, 5]] });
  await chooseWeakTablet(app);

  await pressButton(app, 'Back');

  expect(await screen.findByText('Leave this import?')).toBeOnTheScreen();
});

it('cancels an upload', async () => {
  const { app } = await renderImport();
  app.holdResponses(PREVIEW_REQUEST);
  await pressButton(app, 'Choose file');

  await pressButton(app, 'Cancel');

  expect(
    await screen.findByRole('button', { name: 'Choose file' }),
  ).toBeOnTheScreen();
});

it('retries a failed upload with the same file', async () => {
  const { app } = await renderImport();
  const restoreRequests = app.failRequests(PREVIEW_REQUEST);
  await pressButton(app, 'Choose file');
  await screen.findByText('Could not import stock.csv');
  restoreRequests();

  await pressButton(app, 'Retry');

  expect(await screen.findByText(strongTablet.name)).toBeOnTheScreen();
});

it("shows the server's message for a PDF", async () => {
  const { app } = await renderImport({ content: '%PDF-1.7' });

  await pressButton(app, 'Choose file');

  expect(await screen.findByText(/as Excel or CSV/)).toBeOnTheScreen();
});

it('refuses a file over 10 MB without uploading it', async () => {
  const { app } = await renderImport({
    content: new Uint8Array(11 * 1024 * 1024),
  });

  await pressButton(app, 'Choose file');

  await screen.findByText(/larger than 10 MB/);
  expect(app.getRequests(PREVIEW_REQUEST)).toEqual([]);
});
