import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/** TalkBack speaks changes to its content. Fabric would flatten a view with only `aria-live`. */
export function LiveRegion(props: ViewProps): ReactElement {
  return <View aria-live="polite" collapsable={false} {...props} />;
}
