import { errorCodes, pick, types } from '@react-native-documents/picker';

const SPREADSHEET_TYPES = [types.csv, types.xls, types.xlsx, types.plainText];
const BINARY_MIME_TYPE = 'application/octet-stream';

/** Resolves to null when the user closes the picker. */
export async function pickSpreadsheet() {
  try {
    const [{ uri, name, size, type }] = await pick({ type: SPREADSHEET_TYPES });
    return {
      name,
      size,
      formPart: { uri, name, type: type ?? BINARY_MIME_TYPE },
    };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}
