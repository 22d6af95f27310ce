// Picks the state of a React Query result: skeleton, error with retry, or `children(data)`.
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

export default function QueryContent({ query, skeleton, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError) return <ErrorState onRetry={query.refetch} />;
  return <LoadingState>{skeleton}</LoadingState>;
}
