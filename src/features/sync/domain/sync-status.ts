import { formatTimestamp } from "../../../core/calendar-date";
import { getErrorMessage } from "../../../core/errors";
import { formatCount } from "../../../core/text";

export interface Progress {
  phase: "uploadingRecords" | "downloadingRecords" | "uploadingImages" | "downloadingImages";
  completedCount: number;
  /** Null while the total is unknown. */
  totalCount: number | null;
}

/** A change that the server refused. The record stays on this device. */
export interface Refusal {
  id: string;
  subject: string;
  reason: string;
}

/** Unsynced work that a deletion on another device discarded. */
export interface Loss {
  id: number;
  message: string;
}

export interface SyncSummary {
  /** Records and images that exist only on this device, refused ones included. */
  waitingCount: number;
  refusals: Refusal[];
  losses: Loss[];
}

export interface PipelineStatus {
  progress: Progress | null;
  /** The failure of the last run, or null. */
  error: unknown;
}

export interface SyncStatus extends SyncSummary {
  isEnabled: boolean;
  lastSyncedAt: string | null;
  records: PipelineStatus;
  images: PipelineStatus;
}

export interface StatusLine {
  state: "offline" | "syncing" | "failed" | "waiting" | "synced";
  title: string;
  details: string[];
  /** From 0 to 1, or null without a measurable transfer. */
  fraction: number | null;
}

const PHASE_TITLES: Record<Progress["phase"], string> = {
  uploadingRecords: "Uploading records",
  downloadingRecords: "Downloading records",
  uploadingImages: "Uploading images",
  downloadingImages: "Downloading images",
};

function describeProgress({ phase, completedCount, totalCount }: Progress): StatusLine {
  return {
    state: "syncing",
    title: PHASE_TITLES[phase],
    details: [
      totalCount === null ? `${completedCount} so far` : `${completedCount} of ${totalCount}`,
    ],
    fraction: totalCount === null ? null : completedCount / totalCount,
  };
}

export function describeStatus(status: SyncStatus, isOnline: boolean): StatusLine {
  const { lastSyncedAt, waitingCount } = status;
  const progress = status.records.progress ?? status.images.progress;
  const error = status.records.error ?? status.images.error;
  const lastSynced =
    lastSyncedAt === null ? "Not synced yet" : `Last synced ${formatTimestamp(lastSyncedAt)}`;
  const waiting = `${formatCount(waitingCount, "change")} waiting`;
  const summaryLines = waitingCount > 0 ? [waiting, lastSynced] : [lastSynced];

  if (!isOnline) {
    const details = ["Sync resumes when you are back online.", ...summaryLines];
    return { state: "offline", title: "Offline", details, fraction: null };
  }
  if (progress !== null) {
    return describeProgress(progress);
  }
  if (error !== null) {
    const details = [getErrorMessage(error), ...summaryLines];
    return { state: "failed", title: "Sync did not finish", details, fraction: null };
  }
  if (lastSyncedAt === null) {
    return { state: "syncing", title: "Starting sync", details: summaryLines, fraction: null };
  }
  return waitingCount > 0
    ? { state: "waiting", title: waiting, details: [lastSynced], fraction: null }
    : { state: "synced", title: "Up to date", details: [lastSynced], fraction: null };
}
