export function invalidateKeys(queryClient, queryKeys) {
  queryKeys.forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
}
