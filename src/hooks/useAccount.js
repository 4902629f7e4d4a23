import { useMutation, useQueryClient } from '@tanstack/react-query';

import { deleteAccount, saveProfile } from '../api/me';
import { invalidateKeys } from '../cache/invalidateKeys';
import { queryKeys } from '../cache/queryKeys';
import { useHttpClient } from './useHttpClient';
import { useSignOut } from './useSignOut';

// These responses contain the user's own firm or depend on its city.
const PROFILE_DEPENDENT_KEYS = [
  queryKeys.medicine(),
  queryKeys.substitutes(),
  queryKeys.medicineStockists(),
  queryKeys.companyStockists(),
  queryKeys.firm(),
];

/** The mutation takes the body of PUT /me. */
export function useSaveProfile() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: profile => saveProfile(httpClient, profile),
    async onSuccess(user) {
      // A GET /me in flight may have been answered before the save.
      await queryClient.cancelQueries({ queryKey: queryKeys.currentUser() });
      queryClient.setQueryData(queryKeys.currentUser(), user);
      invalidateKeys(queryClient, PROFILE_DEPENDENT_KEYS);
    },
  });
}

export function useDeleteAccount() {
  const httpClient = useHttpClient();
  const signOut = useSignOut();

  return useMutation({
    mutationFn: () => deleteAccount(httpClient),
    onSuccess: signOut,
  });
}
