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
import type { Invite } from "../domain/invite";

const INVITES_KEY = ["invites"];

export function useInvites(): UseQueryResult<Invite[]> {
  const { routes } = useApi();
  return useQuery({
    queryKey: INVITES_KEY,
    queryFn: ({ signal }) => readData(routes.GET("/invites", { signal })),
  });
}

/** Reloads the list also after a failure, because the server may have applied the change. */
function useInviteMutation<Variables>(
  sendChange: (variables: Variables) => Promise<{ data?: Invite }>,
): UseMutationResult<Invite, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => readData(sendChange(variables)),
    onSuccess: (invite) =>
      queryClient.setQueryData<Invite[]>(INVITES_KEY, (invites = []) =>
        invites.some(({ code }) => code === invite.code)
          ? invites.map((other) => (other.code === invite.code ? invite : other))
          : [invite, ...invites],
      ),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: INVITES_KEY }),
  });
}

export function useCreateInvite(): UseMutationResult<
  Invite,
  Error,
  Schemas["CreateInviteRequest"]
> {
  const { routes } = useApi();
  return useInviteMutation((body) => routes.POST("/invites", { body }));
}

export function useRevokeInvite(): UseMutationResult<Invite, Error, string> {
  const { routes } = useApi();
  return useInviteMutation((code) =>
    routes.POST("/invites/{code}/revoke", { params: { path: { code } } }),
  );
}
