import LoadErrorView from './LoadErrorView';
import SkeletonRows from './SkeletonRows';

/**
 * Stands in for the content of a TanStack query that has no data: offline,
 * failed or loading.
 */
export default function QueryFallback({
  query,
  skeleton = <SkeletonRows />,
  isCompact,
}) {
  if (query.isPaused || query.isError) {
    return (
      <LoadErrorView
        error={query.error}
        isOffline={query.isPaused}
        isCompact={isCompact}
        onRetry={query.refetch}
      />
    );
  }
  return skeleton;
}
