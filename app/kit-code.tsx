import { useState, type ReactElement } from 'react';

import { KitCodeForm } from '@/components/subscription/KitCodeForm';
import { KitLinkedScreen } from '@/components/subscription/KitLinkedScreen';

export default function KitCodeRoute(): ReactElement {
  const [isRedeemed, setIsRedeemed] = useState(false);
  return isRedeemed ? (
    <KitLinkedScreen />
  ) : (
    <KitCodeForm onRedeemed={() => setIsRedeemed(true)} />
  );
}
