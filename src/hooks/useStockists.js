import { fetchCompanyStockists } from '../api/companies';
import { fetchMedicineStockists } from '../api/medicines';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { useLookupOptions } from './useLookupPolicy';
import { usePaginatedQuery } from './usePaginatedQuery';

export function useMedicineStockists(medicineId, cityId, options) {
  const httpClient = useHttpClient();
  const lookupOptions = useLookupOptions();
  return usePaginatedQuery({
    queryKey: queryKeys.medicineStockists(medicineId, cityId),
    fetchPage: page =>
      fetchMedicineStockists(httpClient, medicineId, { cityId, ...page }),
    ...lookupOptions,
    ...options,
  });
}

export function useCompanyStockists(companyId, cityId) {
  const httpClient = useHttpClient();
  const lookupOptions = useLookupOptions();
  return usePaginatedQuery({
    queryKey: queryKeys.companyStockists(companyId, cityId),
    fetchPage: page =>
      fetchCompanyStockists(httpClient, companyId, { cityId, ...page }),
    ...lookupOptions,
  });
}
