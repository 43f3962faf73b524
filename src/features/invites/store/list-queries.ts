import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "../../../account/account-context";
import { readData, type ApiClient } from "../../../core/api/api-client";

/** A list that the server holds. */
export interface ListResource<Item> {
  queryKey: string[];
  fetchItems(routes: ApiClient["routes"], signal: AbortSignal): Promise<{ data?: Item[] }>;
}

export function useListQuery<Item>({
  queryKey,
  fetchItems,
}: ListResource<Item>): UseQueryResult<Item[]> {
  const { routes } = useApi();
  return useQuery({ queryKey, queryFn: ({ signal }) => readData(fetchItems(routes, signal)) });
}

/** Refetches the list also after a failure, because the server may have applied the change. */
export function useListMutation<Item, Variables, Result>(
  { queryKey }: ListResource<Item>,
  sendChange: (routes: ApiClient["routes"], variables: Variables) => Promise<Result>,
  updateItems: (items: Item[], result: Result, variables: Variables) => Item[],
): UseMutationResult<Result, Error, Variables> {
  const { routes } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendChange(routes, variables),
    onSuccess: (result, variables) =>
      queryClient.setQueryData<Item[]>(
        queryKey,
        (items) => items && updateItems(items, result, variables),
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
