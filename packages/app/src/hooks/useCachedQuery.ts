import { useQuery } from "@tanstack/react-query";
import type { ApiClient } from "@toposcope/shared/api";
import type { AxiosResponse } from "axios";
import { useCallback } from "react";

import { getFetchedAt } from "../data/cachedApi";
import type { ApiQueryKey } from "../data/queryClient";
import { useAppData } from "../providers/AppDataContext";

export interface CachedQuery<Data> {
  data: Data | undefined;
  /** When the server last sent or confirmed `data`, in ISO 8601. */
  fetchedAt: string | undefined;
  error: Error | null;
  isError: boolean;
  isPending: boolean;
  refetch: () => void;
}

/**
 * Runs a GET operation of the generated SDK through map.db. Stored data shows at once, and is
 * replaced when a background revalidation finds a change.
 *
 * @example useCachedQuery([`/peaks/${id}`], (client) => getPeak({ client, path: { id } }));
 */
export function useCachedQuery<Data>(
  queryKey: ApiQueryKey,
  sendRequest: (client: ApiClient) => Promise<AxiosResponse<Data>>,
  { enabled = true } = {},
): CachedQuery<Data> {
  const { cachedApi } = useAppData();
  const { data, error, isError, isPending, refetch } = useQuery({
    queryKey,
    queryFn: async () => {
      const response = await sendRequest(cachedApi);
      return { body: response.data, fetchedAt: getFetchedAt(response) };
    },
    enabled,
    meta: { exposesAge: true },
  });

  return {
    data: data?.body,
    fetchedAt: data?.fetchedAt,
    error,
    isError,
    isPending,
    refetch: useCallback(() => void refetch(), [refetch]),
  };
}
