import LoadErrorView from './LoadErrorView';
import SkeletonRows from './SkeletonRows';

/**
 * Stands in for the content of a TanStack query that has no data: offline,
 * failed or loading.
 */
export default function QueryFallback({ query, skeleton = <SkeletonRows /> }) {
  if (query.isPaused || query.isError) {
    return (
      <LoadErrorView
        error={query.error}
        isOffline={query.isPaused}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
