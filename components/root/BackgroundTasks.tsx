import { useAccountLifecycle } from '@/hooks/useAccountLifecycle';
import { useConditionsBackfill } from '@/hooks/useConditionsBackfill';
import { useModelUpdates } from '@/hooks/useModelUpdates';
import { usePhotoCleanup } from '@/hooks/usePhotoCleanup';
import { useGalleryRecovery } from '@/hooks/usePhotoImport';
import { useReportSender } from '@/hooks/useReportSender';
import { useSubscriptionLifecycle } from '@/hooks/useSubscriptionLifecycle';
import { useSyncLifecycle } from '@/hooks/useSyncLifecycle';

/** Runs the work that continues whichever screen is mounted. */
export function BackgroundTasks(): null {
  useAccountLifecycle();
  useSyncLifecycle();
  useModelUpdates();
  useGalleryRecovery();
  usePhotoCleanup();
  useSubscriptionLifecycle();
  useReportSender();
  useConditionsBackfill();
  return null;
}
