import { QueryClientProvider } from '@tanstack/react-query';

import { createFakeNetwork } from '../../dev/fakes/device';
import { createFakePushService } from '../../dev/fakes/pushService';
import { createQueryClient } from '../../src/cache/createQueryClient';
import { ServicesContext } from '../../src/hooks/useServices';

/**
 * The providers that a query hook needs, with a mock in place of the HTTP
 * client.
 */
export function createQueryWrapper() {
  const httpClient = { get: jest.fn(), patch: jest.fn(), post: jest.fn() };
  const services = {
    httpClient,
    network: createFakeNetwork(),
    pushService: createFakePushService(),
  };
  const queryClient = createQueryClient();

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
