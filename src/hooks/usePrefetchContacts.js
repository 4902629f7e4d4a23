import { useCompany } from './useCompany';
import { useCanPrefetchStockists } from './useLookupPolicy';
import { useOwnCity } from './useOwnCity';
import { useMedicineStockists } from './useStockists';

const PREFETCH_OPTIONS = { notifyOnChangeProps: [], refetchOnReconnect: false };

/**
 * Caches the stockists and the company of `medicine`, so that a later call
 * works offline.
 */
export function usePrefetchContacts(medicine) {
  const city = useOwnCity();
  const canPrefetchStockists = useCanPrefetchStockists();

  useCompany(medicine.company.id, PREFETCH_OPTIONS);
  useMedicineStockists(medicine.id, city.id, {
    ...PREFETCH_OPTIONS,
    enabled: canPrefetchStockists,
  });
}
