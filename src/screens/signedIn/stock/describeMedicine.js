import { formatPack } from '../../../utils/formatPack';
import { joinDetails } from '../../../utils/joinDetails';

export function describePack({ strength, pack }) {
  return joinDetails(strength, formatPack(pack));
}

/** Returns what tells medicines of one name apart. */
export function describeMedicine(medicine) {
  return joinDetails(describePack(medicine), medicine.company.name);
}
