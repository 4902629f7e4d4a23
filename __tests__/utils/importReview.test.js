import {
  groupImportRows,
  listMappings,
  listMedicineIds,
} from '../../src/utils/importReview';

const medicine = { id: 'pantavel-40' };
const matchedRow = {
  rowNumber: 2,
  text: 'PANTAVEL 40',
  status: 'matched',
  medicine,
};
const reviewRow = {
  rowNumber: 3,
  text: 'PANTAVEL',
  status: 'needs_review',
  medicine: null,
};
const rows = [matchedRow, reviewRow];

it('moves a row with a chosen medicine to the matched rows', () => {
  expect(groupImportRows(rows, { 3: medicine })).toMatchObject({
    matched: [matchedRow, { rowNumber: 3, medicine }],
    needs_review: [],
  });
});

it('leaves a skipped row out', () => {
  expect(groupImportRows(rows, { 2: null }).matched).toEqual([]);
});

it('lists a medicine once for several rows', () => {
  expect(listMedicineIds([matchedRow, matchedRow])).toEqual([medicine.id]);
});

it("lists only the user's own choices as mappings", () => {
  expect(listMappings(rows, { 3: medicine })).toEqual([
    { text: 'PANTAVEL', medicineId: medicine.id },
  ]);
});
