import type { StyleProp, TextStyle } from 'react-native';

/** Upper bounds on how far stacked marks extend beyond their line, in ems. */
const INK_OVERFLOWS_EM = {
  tajawal: { top: 0.45, bottom: 0.15 },
  amiri: { top: 0.1, bottom: 0.25 },
};

type VerticalSpacingKey = `${'margin' | 'padding'}${'' | 'Top' | 'Bottom' | 'Vertical'}`;

/** A text style that leaves vertical spacing to `getInkPadding`. Set spacing on a parent view. */
export type UnspacedTextStyle = StyleProp<TextStyle & Partial<Record<VerticalSpacingKey, never>>>;

/**
 * Android and iOS, unlike a browser, clip glyphs at the text view's edge. This enlarges the view to
 * contain the marks of its first and last line, and leaves the layout unchanged.
 */
export function getInkPadding(
  typeface: keyof typeof INK_OVERFLOWS_EM,
  fontSize: number,
): TextStyle {
  const { top, bottom } = INK_OVERFLOWS_EM[typeface];
  const paddingTop = Math.ceil(top * fontSize);
  const paddingBottom = Math.ceil(bottom * fontSize);
  return { paddingTop, paddingBottom, marginTop: -paddingTop, marginBottom: -paddingBottom };
}
