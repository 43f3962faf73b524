import type { CalendarDate } from "../calendar-date";

export type PermissionName = "camera" | "photoLibrary";

/** `denied` can be requested again; `blocked` can only be changed in the system settings. */
export type PermissionStatus = "granted" | "denied" | "blocked";

export interface Permissions {
  checkPermission(name: PermissionName): Promise<PermissionStatus>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

/** Both methods resolve without error when the user dismisses the sheet. */
export interface ShareSheet {
  shareText(text: string): Promise<void>;
  sharePdf(uri: string): Promise<void>;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface DeviceDetails {
  model: string;
  systemName: string;
  systemVersion: string;
  appVersion: string;
}

/** The platform's date picker. It is open while mounted. */
export interface DatePickerProps {
  title: string;
  value: CalendarDate;
  maximumDate: CalendarDate;
  onConfirm(value: CalendarDate): void;
  onCancel(): void;
}
