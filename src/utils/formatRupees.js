import { formatCount } from './formatCount';

const PAISE_PER_RUPEE = 100;

export function formatRupees(paise) {
  const rupees = Math.floor(paise / PAISE_PER_RUPEE);
  const fraction = String(paise % PAISE_PER_RUPEE).padStart(2, '0');
  return `₹${formatCount(rupees)}.${fraction}`;
}
