import { selectSavedResults } from '../../src/utils/selectSavedResults';

const PANTAVEL = {
  id: '1',
  name: 'Pantavel 40',
  composition: 'Pantoprazole 40 mg',
};
const PARACIP = {
  id: '2',
  name: 'Paracip 500',
  composition: 'Paracetamol 500 mg',
};

it.each(['paracip', 'paracetamol 500'])(
  'finds a medicine by %p',
  searchText => {
    const responses = [{ medicines: [PANTAVEL, PARACIP], savedAt: 1 }];

    expect(selectSavedResults(responses, searchText).medicines).toMatchObject([
      PARACIP,
    ]);
  },
);

it('keeps only the latest copy of a medicine', () => {
  const responses = [
    { medicines: [{ ...PARACIP, mrpPaise: 1000 }], savedAt: 1 },
    { medicines: [{ ...PARACIP, mrpPaise: 1200 }], savedAt: 2 },
  ];

  expect(selectSavedResults(responses).medicines).toMatchObject([
    { mrpPaise: 1200 },
  ]);
});

it('selects the latest 20 medicines and reports the oldest time among them', () => {
  const responses = Array.from({ length: 25 }, (_, index) => ({
    medicines: [{ ...PARACIP, id: String(index) }],
    savedAt: index,
  }));

  const { medicines, savedAt } = selectSavedResults(responses);

  expect(medicines).toHaveLength(20);
  expect(savedAt).toBe(5);
});
