import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { createFakeNetwork } from '../../dev/fakes/device';
import { ServicesContext } from '../../src/hooks/useServices';

/**
 * The providers that a query hook needs, with a mock in place of the HTTP
 * client.
 */
export function createQueryWrapper() {
  const httpClient = { get: jest.fn() };
  const services = { httpClient, network: createFakeNetwork() };
  const queryClient = new QueryClient({
    defaultOptions: { queries: { gcTime: Infinity, retry: false } },
  });

  function Wrapper({ children }) {
    return (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          {children}
        </QueryClientProvider>
      </ServicesContext>
    );
  }

  return { wrapper: Wrapper, httpClient, queryClient };
}
