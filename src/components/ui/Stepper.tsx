import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { LiveRegion } from './LiveRegion';
import { Text } from './Text';

interface StepperProps {
  /** What is adjusted, for the names of the two buttons. */
  name: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  /** Reserves room for the widest `valueText`, so that the buttons do not move. */
  valueWidth?: number;
  onChange(value: number): void;
}

export function Stepper({
  name,
  value,
  valueText,
  min,
  max,
  valueWidth = 64,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon="minus"
        label={t('common.decrease', { name })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <LiveRegion style={{ width: valueWidth }}>
        <Text variant="label" isCentered>
          {valueText}
        </Text>
      </LiveRegion>
      <IconButton
        icon="plus"
        label={t('common.increase', { name })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
