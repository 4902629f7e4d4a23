import { createQueryClient } from '../../src/cache/createQueryClient';
import { queryKeys } from '../../src/cache/queryKeys';

it('keeps only the latest 100 unused queries of a resource in memory', async () => {
  const queryClient = createQueryClient();
  for (let number = 1; number <= 100; number += 1) {
    queryClient.setQueryData(queryKeys.medicineSearch(number), number, {
      updatedAt: number,
    });
  }

  await queryClient.query({
    queryKey: queryKeys.medicineSearch(101),
    queryFn: () => 101,
  });

  const cachedNumbers = queryClient.getQueriesData({}).map(([, data]) => data);
  expect(cachedNumbers).toHaveLength(100);
  expect(cachedNumbers).not.toContain(1);
});
