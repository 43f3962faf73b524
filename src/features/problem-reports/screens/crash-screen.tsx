import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { StatusView } from "../../../components/status-view";
import { getErrorMessage, StorageFullError } from "../../../core/errors";
import { SignOutDialog } from "../../settings/components/sign-out-dialog";

interface CrashScreenProps {
  error: unknown;
  /** Reporting and signing out need a session. */
  isSignedIn: boolean;
  onRetry: () => void;
  onReport: () => void;
}

export function CrashScreen({
  error,
  isSignedIn,
  onRetry,
  onReport,
}: CrashScreenProps): ReactElement {
  const [isSigningOut, setIsSigningOut] = useState(false);
  const message =
    error instanceof StorageFullError
      ? getErrorMessage(error)
      : "Vertecor ran into a problem. Trying again does not delete any of your records.";

  return (
    <ScreenLayout>
      <StatusView icon={CircleAlert} tone="error" title="Something went wrong" message={message}>
        <Button label="Try again" onPress={onRetry} />
        {isSignedIn && (
          <>
            <Button label="Report a problem" variant="secondary" onPress={onReport} />
            <Button label="Sign out" variant="plain" onPress={() => setIsSigningOut(true)} />
          </>
        )}
      </StatusView>
      {isSigningOut && <SignOutDialog onClose={() => setIsSigningOut(false)} />}
    </ScreenLayout>
  );
}
