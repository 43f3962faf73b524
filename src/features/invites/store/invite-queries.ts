import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import { readData } from "../../../core/api/api-client";
import type { Schemas } from "../../../core/api/types";
import type { Invite } from "../domain/invite";
import { useListMutation, useListQuery, type ListResource } from "./list-queries";

const INVITES: ListResource<Invite> = {
  queryKey: ["invites"],
  fetchItems: (routes, signal) => routes.GET("/invites", { signal }),
};

function upsertInvite(invites: Invite[], invite: Invite): Invite[] {
  return invites.some(({ code }) => code === invite.code)
    ? invites.map((other) => (other.code === invite.code ? invite : other))
    : [invite, ...invites];
}

export function useInvites(): UseQueryResult<Invite[]> {
  return useListQuery(INVITES);
}

export function useCreateInvite(): UseMutationResult<
  Invite,
  Error,
  Schemas["CreateInviteRequest"]
> {
  return useListMutation(
    INVITES,
    (routes, body) => readData(routes.POST("/invites", { body })),
    upsertInvite,
  );
}

export function useRevokeInvite(): UseMutationResult<Invite, Error, string> {
  return useListMutation(
    INVITES,
    (routes, code) =>
      readData(routes.POST("/invites/{code}/revoke", { params: { path: { code } } })),
    upsertInvite,
  );
}
