import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StateView } from '@/components/ui/StateView';
import { useAccount } from '@/hooks/useSession';
import type { FlowStationChoice } from '@/lib/domain/feeds/flowStation';
import type { Position } from '@/lib/domain/position';

import { NearbyFlowStations } from './NearbyFlowStations';

interface Props {
  position: Position | null;
  selectedId?: string;
  onSelect: (station: FlowStationChoice | null) => void;
  onClose: () => void;
}

function SheetContent({
  position,
  onClose,
  ...listProps
}: Props): ReactElement {
  const account = useAccount();

  function openSignIn(): void {
    onClose();
    router.push('/welcome');
  }

  if (!account) {
    return (
      <StateView
        scene="empty-map"
        title="Sign in to see gauges"
        message="A free account adds river flow and water temperature to your catches."
        action={{ label: 'Sign in', onPress: openSignIn }}
      />
    );
  }
  if (!position) {
    return (
      <StateView
        scene="location"
        title="Set a pin first"
        message="Once this water has a pin, the gauges around it show up here."
        action={{ label: 'Back to the water', onPress: onClose }}
      />
    );
  }
  return <NearbyFlowStations position={position} {...listProps} />;
}

export function FlowStationSheet(props: Props): ReactElement {
  const { selectedId, onSelect, onClose } = props;
  return (
    <Sheet
      title="Choose a gauge"
      onClose={onClose}
      footer={
        selectedId !== undefined && (
          <Button
            label="Use the nearest gauge"
            variant="secondary"
            onPress={() => onSelect(null)}
          />
        )
      }
    >
      <SheetContent {...props} />
    </Sheet>
  );
}
