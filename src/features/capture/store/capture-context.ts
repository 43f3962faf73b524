import { createContext } from "react";
import { useStore, type StoreApi } from "zustand";
import { useAccount } from "../../../account/account-context";
import { getImageFileName } from "../../../core/database/image-files";
import { useServices } from "../../../core/services/services";
import { useRequiredContext } from "../../../core/use-required-context";
import type { Capture } from "../domain/capture";
import type { CaptureState } from "./capture-store";
import type { TipsState } from "./tips-store";

export interface CaptureStores {
  captureStore: StoreApi<CaptureState>;
  tipsStore: StoreApi<TipsState>;
}

export const CaptureContext = createContext<CaptureStores | null>(null);

export function useCaptureStore<Slice>(selector: (state: CaptureState) => Slice): Slice {
  return useStore(useRequiredContext(CaptureContext, "CaptureContext").captureStore, selector);
}

export function useTipsStore(): TipsState {
  return useStore(useRequiredContext(CaptureContext, "CaptureContext").tipsStore);
}

/** Returns undefined once the capture is saved or discarded. */
export function useCapture(id: string): Capture | undefined {
  return useCaptureStore((state) => state.captures.find((capture) => capture.id === id));
}

export function useCaptureImageUri(id: string): string {
  const { accountKey } = useAccount();
  return useServices().files.getUri(getImageFileName(accountKey, id, "original"));
}
