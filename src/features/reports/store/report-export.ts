import { useMutation, useQuery } from "@tanstack/react-query";
import { useRef } from "react";
import { RECORDS_QUERY_KEY, useAccount, useProfile } from "../../../account/account-context";
import { getToday } from "../../../core/calendar-date";
import { useServices } from "../../../core/services/services";
import type { Measurement } from "../../measurements/domain/measurement";
import { listStoredOverlays, readOverlays } from "../data/overlays";
import { formatReportFileName, listImageIds, type ReportRequest } from "../domain/report";
import { renderReportHtml } from "../domain/report-html";

export interface ReportExport {
  /** Renders the PDF and opens the share sheet. It is ignored while an export is running. */
  exportReport: () => void;
  isExporting: boolean;
  error: Error | null;
}

export function useReportExport(
  content: Pick<ReportRequest, "patient" | "studies" | "totalStudyCount">,
): ReportExport {
  const { files, pdfRenderer, shareSheet } = useServices();
  const { accountKey } = useAccount();
  const { clinic, displayName } = useProfile();
  const isRunning = useRef(false);

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (request: ReportRequest) => {
      const overlays = await readOverlays(files, accountKey, listImageIds(request.studies));
      const html = renderReportHtml({ ...request, overlays });
      await shareSheet.sharePdf(await pdfRenderer.renderPdf(html, formatReportFileName(request)));
    },
    onSettled: () => {
      isRunning.current = false;
    },
  });

  function exportReport(): void {
    if (!isRunning.current) {
      isRunning.current = true;
      mutate({ ...content, clinicName: clinic.name, authorName: displayName, date: getToday() });
    }
  }

  return { exportReport, isExporting: isPending, error };
}

/** Returns the ids of the images of `studies` whose overlay is not on this device. */
export function useMissingImageIds(studies: Measurement[]): string[] {
  const { files } = useServices();
  const { accountKey } = useAccount();
  const imageIds = listImageIds(studies);
  const { data: storedIds = imageIds } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, "stored-overlays", imageIds],
    queryFn: () => listStoredOverlays(files, accountKey, imageIds),
  });
  return imageIds.filter((id) => !storedIds.includes(id));
}
