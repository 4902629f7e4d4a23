import { useReducedMotion } from '../hooks/useReducedMotion';

export function useStackOptions() {
  const isMotionReduced = useReducedMotion();
  return {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'fade' : undefined,
  };
}
