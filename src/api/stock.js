/** @import * as Schema from './schema' */

// A stock file, or thousands of IDs, outlasts the default timeout on a poor network.
const IMPORT_TIMEOUT_MS = 120_000;
const IMPORT_OPTIONS = { timeout: IMPORT_TIMEOUT_MS };

/** @returns {Promise<Schema.StockListOutput>} */
export function fetchStock(httpClient, searchText, { cursor, limit, signal }) {
  const params = { q: searchText, cursor, limit };
  return httpClient.get('/me/stock', { params, signal });
}

export function addListing(httpClient, medicineId) {
  return httpClient.patch('/me/stock', { addMedicineIds: [medicineId] });
}

export function removeListing(httpClient, medicineId) {
  return httpClient.patch('/me/stock', { removeMedicineIds: [medicineId] });
}

export function confirmStock(httpClient) {
  return httpClient.post('/me/stock/confirm');
}

/** @returns {Promise<Schema.ImportPreviewOutput>} */
export function previewImport(httpClient, file, { signal, onUploadProgress }) {
  const form = new FormData();
  form.append('file', file.formPart);
  return httpClient.post('/me/stock/import-preview', form, {
    ...IMPORT_OPTIONS,
    signal,
    onUploadProgress,
  });
}

export async function countReplacedListings(httpClient, medicineIds) {
  const { removedCount } = await httpClient.post(
    '/me/stock/replace-preview',
    { medicineIds },
    IMPORT_OPTIONS,
  );
  return removedCount;
}

/** Both requests are idempotent, so a failed import can be sent again. */
export async function saveImport(
  httpClient,
  { medicineIds, mappings, replacesList },
) {
  if (mappings.length > 0) {
    await httpClient.post(
      '/me/stock/import-mappings',
      { mappings },
      IMPORT_OPTIONS,
    );
  }
  if (replacesList) {
    await httpClient.put('/me/stock', { medicineIds }, IMPORT_OPTIONS);
  } else {
    await httpClient.patch(
      '/me/stock',
      { addMedicineIds: medicineIds },
      IMPORT_OPTIONS,
    );
  }
}
