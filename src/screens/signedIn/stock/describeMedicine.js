import { formatPack } from '../../../utils/formatPack';
import { joinDetails } from '../../../utils/joinDetails';

/** Returns what tells medicines of one name apart. */
export function describeMedicine({ strength, pack, company }) {
  return joinDetails(strength, formatPack(pack), company.name);
}
