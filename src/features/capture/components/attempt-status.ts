import type { LucideIcon } from "lucide-react-native";
import CirclePause from "lucide-react-native/icons/circle-pause";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import HardDrive from "lucide-react-native/icons/hard-drive";
import ImageOff from "lucide-react-native/icons/image-off";
import Lock from "lucide-react-native/icons/lock";
import ScanSearch from "lucide-react-native/icons/scan-search";
import ServerCrash from "lucide-react-native/icons/server-crash";
import TimerOff from "lucide-react-native/icons/timer-off";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { REASON_ADVICE } from "../../measurements/domain/reasons";
import { LIMIT_MESSAGE } from "../../usage/domain/quota";
import { canStartAttempt, type Phase } from "../domain/capture";
import type { Failure } from "../domain/failure";
import { ANALYSIS_TIMEOUT_MS } from "../store/attempt-runner";

export type StoppedPhase = Exclude<Phase, { name: "running" | "measured" }>;

interface AttemptStatus {
  icon: LucideIcon;
  title: string;
  message: string;
}

const KEPT_NOTE = "The image is kept on this phone.";

function describeFailure(failure: Failure): AttemptStatus {
  switch (failure.kind) {
    case "connection":
      return {
        icon: WifiOff,
        title: "Could not reach the server",
        message: `Check your connection and try again. ${KEPT_NOTE}`,
      };
    case "timeout":
      return {
        icon: TimerOff,
        title: "This is taking too long",
        message: `No result came in ${ANALYSIS_TIMEOUT_MS / 1000} seconds. Trying again uses no extra preview.`,
      };
    case "limit":
      return { icon: Lock, title: LIMIT_MESSAGE, message: KEPT_NOTE };
    case "storage":
      return {
        icon: HardDrive,
        title: "This phone is out of storage",
        message: "Free some space for the result. Trying again uses no extra preview.",
      };
    case "refused":
      return { icon: ImageOff, title: "This image can’t be used", message: failure.message };
    case "server":
      return {
        icon: ServerCrash,
        title: "The server had a problem",
        message: `${failure.message} ${KEPT_NOTE}`,
      };
    case "unexpected":
      return { icon: CircleAlert, title: "Something went wrong", message: KEPT_NOTE };
  }
}

/** What the user reads about a capture that has no result and no running attempt. */
export function describeStoppedPhase(phase: StoppedPhase, isOnline: boolean): AttemptStatus {
  if (!isOnline && canStartAttempt(phase)) {
    return {
      icon: WifiOff,
      title: "Measurement needs an internet connection",
      message: `${KEPT_NOTE} Measure it when you are back online.`,
    };
  }
  switch (phase.name) {
    case "idle":
      return { icon: CirclePause, title: "Not measured yet", message: KEPT_NOTE };
    case "failed":
      return describeFailure(phase.failure);
    case "unmeasurable": {
      const { title, advice } = REASON_ADVICE[phase.reason];
      return {
        icon: ScanSearch,
        title: "Could not measure — retake",
        message: `${title}. ${advice}`,
      };
    }
  }
}
