import { useQuery } from '@tanstack/react-query';
import type { CommonErrorCode, Endpoint } from '@wildland/core/api/endpoint';
import type { Result } from '@wildland/core/result';
import { useRuntime } from './useRuntime';

/** Calls a read-only endpoint when the component mounts. `result` is undefined while it loads. */
export function useEndpointQuery<Request, Response, ErrorCode extends string>(
  endpoint: Endpoint<Request, Response, ErrorCode>,
  body: NoInfer<Request>,
): { result: Result<Response, ErrorCode | CommonErrorCode> | undefined; reload: () => void } {
  const { api } = useRuntime();
  const { data, isFetching, refetch } = useQuery({
    queryKey: [endpoint.path, body],
    queryFn: ({ signal }) => api.callEndpoint(endpoint, body, signal),
  });
  const isRetrying = isFetching && data?.ok === false;
  return { result: isRetrying ? undefined : data, reload: () => void refetch() };
}
