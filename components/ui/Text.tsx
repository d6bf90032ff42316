import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import {
  MAX_FONT_SCALE,
  MAX_HEADING_FONT_SCALE,
  MAX_TITLE_FONT_SCALE,
} from '@/lib/theme/tokens';

const VARIANT_CLASSES = {
  display: 'font-fraunces text-[40px] leading-[48px]',
  title: 'font-fraunces text-[28px] leading-[34px]',
  heading: 'font-fraunces text-[20px] leading-[26px]',
  subheading: 'font-inter-semibold text-[17px] leading-[22px]',
  body: 'font-inter text-[16px] leading-[23px]',
  label: 'font-inter-semibold text-[15px] leading-[20px]',
  detail: 'font-inter text-[14px] leading-[19px]',
  caption: 'font-inter-medium text-[12px] leading-[16px]',
  tag: 'font-inter-semibold text-[13px] leading-[18px]',
};

type Variant = keyof typeof VARIANT_CLASSES;

const MAX_FONT_SCALES_BY_VARIANT: Partial<Record<Variant, number>> = {
  display: MAX_TITLE_FONT_SCALE,
  title: MAX_TITLE_FONT_SCALE,
  heading: MAX_HEADING_FONT_SCALE,
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  'muted-foreground': 'text-muted-foreground',
  primary: 'text-primary',
  'primary-foreground': 'text-primary-foreground',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  white: 'text-white',
  'illustration-foreground': 'text-illustration-foreground',
};

export type TextColor = keyof typeof COLOR_CLASSES;

interface Props extends TextProps {
  variant?: Variant;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  className,
  ...props
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={
        MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE
      }
      className={clsx(
        VARIANT_CLASSES[variant],
        COLOR_CLASSES[color],
        className
      )}
      {...props}
    />
  );
}
