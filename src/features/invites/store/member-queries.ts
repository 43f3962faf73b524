import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useApi } from "../../../account/account-context";
import { readData } from "../../../core/api/api-client";
import type { Schemas } from "../../../core/api/types";

export type Member = Schemas["MemberSummary"];

const MEMBERS_KEY = ["members"];

export function useMembers(): UseQueryResult<Member[]> {
  const { routes } = useApi();
  return useQuery({
    queryKey: MEMBERS_KEY,
    queryFn: ({ signal }) => readData(routes.GET("/members", { signal })),
  });
}

export function useRemoveMember(): UseMutationResult<unknown, Error, string> {
  const { routes } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => routes.DELETE("/members/{userId}", { params: { path: { userId } } }),
    onSuccess: (_response, userId) =>
      queryClient.setQueryData<Member[]>(MEMBERS_KEY, (members) =>
        members?.filter((member) => member.userId !== userId),
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: MEMBERS_KEY }),
  });
}
