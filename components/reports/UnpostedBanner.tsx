import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import {
  REFUSAL_MESSAGES,
  type ListedReport,
} from '@/lib/domain/reports/reportQueue';

export function UnpostedBanner({
  report,
}: {
  report: ListedReport;
}): ReactElement | null {
  if (report.isPosted) return null;
  return report.refusal ? (
    <Banner
      tone="danger"
      icon="cloud-alert-outline"
      title="Not posted"
      message={REFUSAL_MESSAGES[report.refusal]}
    />
  ) : (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title="Waiting to post"
      message="Only you can see it until it's sent."
    />
  );
}
