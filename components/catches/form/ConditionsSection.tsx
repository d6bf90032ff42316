import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipField } from '@/components/ui/ChipField';
import { FormSection } from '@/components/ui/FormSection';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { SelectField } from '@/components/ui/SelectField';
import { TextField } from '@/components/ui/TextField';
import type { AutoFill } from '@/hooks/useConditions';
import { parseWaterTemp } from '@/lib/domain/catches/catchForm';
import { MOON_PHASE_LABELS, moonPhaseSchema } from '@/lib/domain/moonPhase';
import {
  PRESSURE_TREND_LABELS,
  pressureTrendSchema,
} from '@/lib/domain/records/catch';

import { AutoFillBanner } from '../conditions/AutoFillBanner';
import {
  CONDITION_QUANTITIES,
  getWeatherIcon,
  MEASURED_CONDITION_ICONS,
  type MeasuredCondition,
} from '../conditions/conditionDescriptions';
import { MoonPicture } from '../conditions/MoonPicture';
import { WarmWaterBanner } from '../WarmWaterBanner';
import { MeasurementField } from './MeasurementField';
import { useConditionField } from './useConditionField';

const MOON_PHASE_OPTIONS = moonPhaseSchema.options.map((phase) => ({
  value: phase,
  label: MOON_PHASE_LABELS[phase],
  picture: <MoonPicture phase={phase} />,
}));

interface Props {
  autoFill: AutoFill;
}

function MeasuredField({
  name,
  autoFill,
}: Props & { name: MeasuredCondition }): ReactElement {
  const { fieldProps, ...inputProps } = useConditionField(name, autoFill);
  return (
    <>
      <MeasurementField
        {...fieldProps}
        {...inputProps}
        quantity={CONDITION_QUANTITIES[name]}
        icon={MEASURED_CONDITION_ICONS[name]}
      />
      {name === 'waterTempC' && (
        <WarmWaterBanner waterTempC={parseWaterTemp(inputProps.value)} />
      )}
    </>
  );
}

function WeatherField({ autoFill }: Props): ReactElement {
  const { fieldProps, value, onChange, ...inputProps } = useConditionField(
    'weather',
    autoFill
  );
  return (
    <TextField
      {...fieldProps}
      {...inputProps}
      icon={getWeatherIcon(value)}
      placeholder="Such as overcast"
      returnKeyType="done"
      value={value ?? ''}
      onChangeText={onChange}
    />
  );
}

function PressureTrendField({ autoFill }: Props): ReactElement {
  const { fieldProps, value, onChange } = useConditionField(
    'pressureTrend',
    autoFill
  );
  return (
    <ChipField {...fieldProps}>
      {pressureTrendSchema.options.map((trend) => (
        <Chip
          key={trend}
          label={PRESSURE_TREND_LABELS[trend]}
          isSelected={trend === value}
          onPress={() => onChange(trend === value ? null : trend)}
        />
      ))}
    </ChipField>
  );
}

function MoonPhaseField({ autoFill }: Props): ReactElement {
  const { fieldProps, value, onChange } = useConditionField(
    'moonPhase',
    autoFill
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <SelectField
        {...fieldProps}
        value={value && MOON_PHASE_LABELS[value]}
        placeholder="Choose a phase"
        leading={value && <MoonPicture phase={value} size={32} />}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionSheet
          title="Moon phase"
          options={MOON_PHASE_OPTIONS}
          value={value}
          onSelect={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

export function ConditionsSection({ autoFill }: Props): ReactElement {
  return (
    <FormSection title="Conditions">
      {!autoFill.isFetching && (
        <AutoFillBanner
          status={autoFill.status}
          onRetry={autoFill.retryFetch}
        />
      )}
      <MeasuredField name="waterTempC" autoFill={autoFill} />
      <MeasuredField name="flowCfs" autoFill={autoFill} />
      <WeatherField autoFill={autoFill} />
      <MeasuredField name="airTempC" autoFill={autoFill} />
      <MeasuredField name="pressureHpa" autoFill={autoFill} />
      <PressureTrendField autoFill={autoFill} />
      <MoonPhaseField autoFill={autoFill} />
    </FormSection>
  );
}
