import { useServices } from './useServices';

export function useHttpClient() {
  return useServices().httpClient;
}
