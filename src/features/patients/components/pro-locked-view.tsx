import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { StatusView } from "../../../components/status-view";

/** `featureName` starts a sentence, as in "Manual entry". */
export function ProLockedView({ featureName }: { featureName: string }): ReactElement {
  return (
    <StatusView
      icon={Lock}
      tone="neutral"
      title={`${featureName} is part of Pro`}
      message="Your clinic is on the free tier. Ask your clinic about Pro."
    />
  );
}
