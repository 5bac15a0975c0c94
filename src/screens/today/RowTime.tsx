import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text, type TextProps } from '../../components/ui/Text';

export interface DisplayedTime {
  text: string;
  isEstimated: boolean;
}

interface RowTimeProps extends Pick<TextProps, 'variant' | 'color'> {
  time: DisplayedTime;
}

export function RowTime({ time, ...textProps }: RowTimeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.column}>
      <Text {...textProps}>{time.text}</Text>
      {time.isEstimated && (
        <Text variant="captionStrong" color="goldText" scale={1}>
          {t('prayer.estimated')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { alignItems: 'flex-end' } });
