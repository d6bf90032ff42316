import type { ReactElement } from 'react';

import { WaterForm } from '@/components/waters/WaterForm';

export default function NewWaterScreen(): ReactElement {
  return <WaterForm />;
}
