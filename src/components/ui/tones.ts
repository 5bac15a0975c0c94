import type { ColorName } from '../../theme';

/** A tinted background and the colour that is legible on it. */
export const TONES = {
  primary: { tint: 'primaryTint', content: 'primary' },
  gold: { tint: 'goldTint', content: 'goldText' },
  danger: { tint: 'dangerTint', content: 'danger' },
  onGradient: { tint: 'onGradientFaint', content: 'onGradientGold' },
} as const satisfies Record<string, { tint: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;
