import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useRecordExport } from '@/hooks/useAccountActions';
import { useColors } from '@/hooks/useColors';

import { SceneThumbnail } from './SceneThumbnail';

export function ExportRow(): ReactElement {
  const colors = useColors();
  const { exportRecords, isExporting } = useRecordExport();
  return (
    <ListRow
      title="Export your journal"
      subtitle="Every record in one JSON file. Photos aren't included."
      leading={<SceneThumbnail scene="empty-hatch-log" />}
      trailing={
        isExporting ? (
          <ActivityIndicator aria-label="Exporting" color={colors.primary} />
        ) : (
          <Icon name="export-variant" color="muted-foreground" />
        )
      }
      onPress={isExporting ? undefined : exportRecords}
    />
  );
}
