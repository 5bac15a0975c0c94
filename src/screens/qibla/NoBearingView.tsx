import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LocationFailureNote } from '../../components/location/LocationFailureNote';
import { EmptyState } from '../../components/ui/EmptyState';
import { ScrollBody } from '../../components/ui/ScrollBody';

/** Explains why there is no compass. `children` are the actions that resolve it. */
export function NoBearingView({
  children,
  ...props
}: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <EmptyState {...props}>
        <LocationFailureNote />
        {children}
      </EmptyState>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ content: { justifyContent: 'center' } });
