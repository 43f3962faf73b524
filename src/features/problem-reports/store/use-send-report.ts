import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { getAccountKey } from "../../../account/account";
import { useProfile, useSignedInSession } from "../../../account/account-context";
import { REQUEST_TIMEOUT_MS } from "../../../core/api/api-client";
import { getImageFileName } from "../../../core/database/image-files";
import { useServices } from "../../../core/services/services";
import { runWithTimeout } from "../../../core/timeout";

export interface ProblemReport {
  description: string;
  /** The result or crash that the report is about. */
  context?: object;
  /** The radiograph to attach. */
  imageId?: string;
}

/** It needs no local database, so it also works when opening the account failed. */
export function useSendReport(): (report: ProblemReport) => Promise<void> {
  const services = useServices();
  const { api, profile } = useSignedInSession();

  return async ({ description, context, imageId }) => {
    await runWithTimeout({ timeoutMs: REQUEST_TIMEOUT_MS }, (signal) =>
      api.sendForm("/bug-reports", {
        method: "POST",
        signal,
        fields: {
          description,
          device: JSON.stringify(services.getDeviceDetails()),
          ...(context && { context: JSON.stringify(context) }),
        },
        file:
          imageId === undefined
            ? undefined
            : {
                fieldName: "image",
                name: getImageFileName(getAccountKey(profile), imageId, "original"),
              },
      }),
    );
  };
}

/** `data` is false while a synced study's radiograph has not been downloaded. */
export function useHasImageFile(imageId: string): UseQueryResult<boolean> {
  const { files } = useServices();
  const fileName = getImageFileName(getAccountKey(useProfile()), imageId, "original");
  return useQuery({ queryKey: ["has-file", fileName], queryFn: () => files.hasFile(fileName) });
}
