import type { ReactElement } from 'react';
import { Pressable, type ViewProps } from 'react-native';
import { useRuntime } from '../../hooks/useRuntime';
import { countTasbeeh } from '../../tasks/tasbeeh';

/** Counts a tap anywhere on it. A screen reader skips it and uses the counter. */
export function TapArea(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const runtime = useRuntime();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={() => countTasbeeh(runtime)} {...props} />
  );
}
