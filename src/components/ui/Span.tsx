import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

/** A run inside another text component, which inherits that component's style. */
export function Span(props: TextProps): ReactElement {
  return <NativeText allowFontScaling={false} {...props} />;
}
