import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSyncStatus, type SyncStatus } from '@/hooks/useSync';
import { BRAND_COLORS } from '@/lib/theme/tokens';

const FAILED_STYLE = { backgroundColor: BRAND_COLORS.orange };

function getBadgeContent(status: SyncStatus): {
  label: string;
  icon: IconName;
} {
  const count = status.pendingCount.toLocaleString('en-US');
  if (status.failedCount > 0)
    return { label: `${count} not synced`, icon: 'cloud-alert-outline' };
  if (status.pendingCount > 0)
    return { label: `${count} to sync`, icon: 'cloud-upload-outline' };
  if (!status.isSignedIn)
    return { label: 'Sync is off', icon: 'cloud-off-outline' };
  if (!status.isOnline) return { label: 'Offline', icon: 'cloud-off-outline' };
  if (status.failure)
    return { label: "Can't sync", icon: 'cloud-alert-outline' };
  if (status.lastSyncedAt === null)
    return { label: 'Syncing', icon: 'cloud-sync-outline' };
  return { label: 'Up to date', icon: 'cloud-check-outline' };
}

/** The pill on a navy header that counts unsynced records and opens the Sync screen. */
export function SyncBadge(): ReactElement {
  const status = useSyncStatus();
  const { label, icon } = getBadgeContent(status);

  return (
    <Touchable
      label={label}
      accessibilityHint="Opens sync details"
      onPress={() => router.push('/sync')}
      className="min-h-12 shrink justify-center"
    >
      <View
        className="flex-row items-center gap-1.5 rounded-2xl bg-white/15 px-3 py-1.5"
        style={status.failedCount > 0 && FAILED_STYLE}
      >
        <Icon name={icon} size={16} color="white" />
        <Text variant="tag" color="white" className="shrink">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
