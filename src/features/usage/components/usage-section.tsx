import type { ReactElement } from "react";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { LIMIT_MESSAGE } from "../domain/quota";
import { useQuota } from "../store/use-quota";
import { UsageMeters } from "./usage-meters";

export function UsageSection(): ReactElement {
  const quota = useQuota();
  return (
    <Section title="Usage this month">
      <Card>
        <UsageMeters quota={quota} />
        {quota.isLimitReached && <Notice tone="warning" message={LIMIT_MESSAGE} />}
        <AppText variant="caption" color="mutedText">
          {quota.previews.limit === null
            ? "Pro has no monthly limits."
            : `A preview is one measurement attempt. Both counts reset on ${quota.resetDate} (UTC).`}
        </AppText>
      </Card>
    </Section>
  );
}
