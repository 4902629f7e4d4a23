import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  addListing,
  confirmStock,
  fetchStock,
  removeListing,
  saveImport,
} from '../api/stock';
import { invalidateKeys } from '../cache/invalidateKeys';
import { dropLaterPages, updateCachedPages } from '../cache/pageCache';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { usePaginatedQuery } from './usePaginatedQuery';

const STOCK_DEPENDENT_KEYS = [
  queryKeys.stockSummary(),
  queryKeys.medicineStockists(),
  queryKeys.companyStockists(),
];

export function useStockList(searchText) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  // The next visit would otherwise refetch every page that was scrolled through.
  useEffect(
    () => () => dropLaterPages(queryClient, queryKeys.stock(searchText)),
    [queryClient, searchText],
  );

  return usePaginatedQuery({
    queryKey: queryKeys.stock(searchText),
    fetchPage: page => fetchStock(httpClient, searchText, page),
  });
}

/** A query of the stock list's `{totalCount, updatedAt}`. */
export function useStockSummary() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: queryKeys.stockSummary(),
    queryFn: ({ signal }) => fetchStock(httpClient, '', { limit: 1, signal }),
  });
}

function refetchListings(queryClient) {
  queryClient.invalidateQueries({ queryKey: queryKeys.stock() });
}

function removeCachedListing(queryClient, medicineId) {
  updateCachedPages(queryClient, queryKeys.stock(), page => ({
    ...page,
    items: page.items.filter(({ medicine }) => medicine.id !== medicineId),
    totalCount: page.totalCount - 1,
  }));
  // A request in flight would bring the row back.
  if (queryClient.isFetching({ queryKey: queryKeys.stock() })) {
    refetchListings(queryClient);
  }
}

function useStockMutation(sendRequest, updateListings = refetchListings) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: variables => sendRequest(httpClient, variables),
    onSuccess(_response, variables) {
      updateListings(queryClient, variables);
      invalidateKeys(queryClient, STOCK_DEPENDENT_KEYS);
    },
  });
}

/** The mutation takes the medicine's ID. */
export function useAddListing() {
  return useStockMutation(addListing);
}

/** The mutation takes the medicine's ID. */
export function useRemoveListing() {
  return useStockMutation(removeListing, removeCachedListing);
}

export function useConfirmStock() {
  return useStockMutation(confirmStock);
}

/** The mutation takes `{medicineIds, mappings, replacesList}`. */
export function useSaveImport() {
  return useStockMutation(saveImport);
}
