// `decisions` maps a row number to the medicine that the user chose, or to null
// for a skipped row.

/** Sorts rows by status, after `decisions`. Skipped rows are in no group. */
export function groupImportRows(rows, decisions) {
  const groups = {
    matched: [],
    needs_review: [],
    not_found: [],
    out_of_stock: [],
  };
  for (const row of rows) {
    const medicine = decisions[row.rowNumber];
    if (medicine === undefined) {
      groups[row.status].push(row);
    } else if (medicine !== null) {
      groups.matched.push({ ...row, status: 'matched', medicine });
    }
  }
  return groups;
}

/** A report with one row per batch names a medicine several times. */
export function listMedicineIds(matchedRows) {
  return [...new Set(matchedRows.map(row => row.medicine.id))];
}

/** Lists the user's own choices, which the server remembers for the next import. */
export function listMappings(rows, decisions) {
  return rows
    .filter(row => decisions[row.rowNumber])
    .map(row => ({ text: row.text, medicineId: decisions[row.rowNumber].id }));
}
