import { useCurrentUser } from './useCurrentUser';

/** The `{id, name}` of the city of the signed-in user's firm. */
export function useOwnCity() {
  const { firm } = useCurrentUser().data;
  return { id: firm.cityId, name: firm.city };
}
