import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stepper } from '../../components/ui/Stepper';
import { spacing, useTextScales } from '../../theme';

/** The widest value, "+30 min", at an interface scale of 1. */
const VALUE_WIDTH = 58;
/** With less room for the text than this, at a scale of 1, the stepper wraps below it. */
const MIN_TEXT_WIDTH = 96;

interface StepperRowProps extends Omit<ComponentProps<typeof Stepper>, 'valueWidth'> {
  /** The text beside the stepper. */
  children: ReactNode;
}

export function StepperRow({ children, ...props }: StepperRowProps): ReactElement {
  const { interfaceScale } = useTextScales();
  return (
    <View style={styles.row}>
      <View accessible style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * interfaceScale }]}>
        {children}
      </View>
      <Stepper {...props} valueWidth={VALUE_WIDTH * interfaceScale} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flexGrow: 1 },
});
