import {
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';

import { saveNotificationPrefs } from '../api/me';
import { queryKeys } from '../cache/queryKeys';
import { useCurrentUser } from './useCurrentUser';
import { useHttpClient } from './useHttpClient';

const MUTATION_ID = 'notificationPrefs';

/** The saved preferences with the pending changes applied, so a failed change undoes itself. */
export function useNotificationPrefs() {
  const savedPrefs = useCurrentUser().data.notificationPrefs;
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_ID], status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  return Object.assign({}, savedPrefs, ...pendingChanges);
}

/** The mutation takes only the changed preference, such as `{feed: false}`. */
export function useChangeNotificationPrefs() {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const userKey = queryKeys.currentUser();

  return useMutation({
    mutationKey: [MUTATION_ID],
    // Each request carries every preference, so the requests must run in order.
    scope: { id: MUTATION_ID },
    mutationFn: change =>
      saveNotificationPrefs(httpClient, {
        ...queryClient.getQueryData(userKey).notificationPrefs,
        ...change,
      }),
    async onSuccess(notificationPrefs) {
      // A GET /me in flight may have been answered before the save.
      await queryClient.cancelQueries({ queryKey: userKey });
      queryClient.setQueryData(userKey, user => ({
        ...user,
        notificationPrefs,
      }));
    },
  });
}
