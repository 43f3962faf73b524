import type { UseMutationResult, UseQueryResult } from "@tanstack/react-query";
import type { Schemas } from "../../../core/api/types";
import { useListMutation, useListQuery, type ListResource } from "./list-queries";

export type Member = Schemas["MemberSummary"];

const MEMBERS: ListResource<Member> = {
  queryKey: ["members"],
  fetchItems: (routes, signal) => routes.GET("/members", { signal }),
};

export function useMembers(): UseQueryResult<Member[]> {
  return useListQuery(MEMBERS);
}

export function useRemoveMember(): UseMutationResult<unknown, Error, string> {
  return useListMutation(
    MEMBERS,
    (routes, userId) => routes.DELETE("/members/{userId}", { params: { path: { userId } } }),
    (members, _response, userId) => members.filter((member) => member.userId !== userId),
  );
}
