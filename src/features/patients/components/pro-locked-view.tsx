import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { Button } from "../../../components/button";
import { StatusView } from "../../../components/status-view";
import { useMainNavigation } from "../../../navigation/routes";

/** `featureName` starts a sentence, as in "Manual entry". */
export function ProLockedView({ featureName }: { featureName: string }): ReactElement {
  const navigation = useMainNavigation();
  return (
    <StatusView
      icon={Lock}
      tone="neutral"
      title={`${featureName} is part of Pro`}
      message="Your clinic is on the free tier. Ask your clinic about Pro."
    >
      <Button label="Go back" onPress={navigation.goBack} />
    </StatusView>
  );
}
