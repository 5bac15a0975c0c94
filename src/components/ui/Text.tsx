import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import {
  fonts,
  getInkPadding,
  TAJAWAL_OFFSET_EM,
  textVariants,
  useColors,
  useTextScales,
  type ColorName,
  type TextVariant,
  type UnspacedTextStyle,
} from '../../theme';
import { Span } from './Span';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Replaces the user's interface scale: 1 for text inside a fixed-size drawing. */
  scale?: number;
  style?: UnspacedTextStyle;
}

/** Tajawal has no glyph for this ligature. */
const SALAWAT = 'ﷺ';
const salawatStyle = { fontFamily: fonts.scripture };
const centeredStyle = { textAlign: 'center' } as const;

function renderSalawatInAmiri(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !child.includes(SALAWAT)) {
    return child;
  }
  return child.split(SALAWAT).map((part, index) => (
    <Fragment key={index}>
      {index > 0 && <Span style={salawatStyle}>{SALAWAT}</Span>}
      {part}
    </Fragment>
  ));
}

/** Interface text in Tajawal, aligned to the start of the app's layout direction. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  scale,
  style,
  children,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  const { direction, language } = useLocale();
  const { interfaceScale } = useTextScales();
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const textScale = scale ?? interfaceScale;
  return (
    <NativeText
      accessibilityLanguage={language}
      allowFontScaling={false}
      {...props}
      style={[
        {
          fontFamily,
          fontSize: fontSize * textScale,
          lineHeight: lineHeight * textScale,
          top: fontSize * textScale * TAJAWAL_OFFSET_EM,
          color: colors[color],
          writingDirection: direction,
        },
        getInkPadding('tajawal', fontSize * textScale),
        isCentered && centeredStyle,
        style,
      ]}
    >
      {Children.map(children, renderSalawatInAmiri)}
    </NativeText>
  );
}
