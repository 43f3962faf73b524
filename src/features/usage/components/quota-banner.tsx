import Gauge from "lucide-react-native/icons/gauge";
import type { ReactElement } from "react";
import { Notice } from "../../../components/notice";
import { formatCount } from "../../../core/text";
import { LIMIT_MESSAGE } from "../domain/quota";
import { useQuota } from "../store/use-quota";

/** The free tier's remaining previews and saves. It renders nothing on Pro. */
export function QuotaBanner(): ReactElement | null {
  const { previews, saves, isLimitReached, resetDate } = useQuota();
  if (previews.remaining === null || saves.remaining === null) {
    return null;
  }
  const remainingText = `${formatCount(previews.remaining, "preview")} left · ${formatCount(saves.remaining, "save")} left`;
  return isLimitReached ? (
    <Notice
      tone="warning"
      title={LIMIT_MESSAGE}
      message={`${remainingText}. Resets on ${resetDate}.`}
    />
  ) : (
    <Notice tone="info" icon={Gauge} message={`${remainingText} this month`} />
  );
}
