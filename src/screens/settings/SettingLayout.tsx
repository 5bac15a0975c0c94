import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { spacing } from '../../theme';

interface SettingLayoutProps {
  title: string;
  subtitle?: string;
  description?: string;
  children: ReactNode;
}

/** The frame of a screen that edits one setting. */
export function SettingLayout({
  title,
  subtitle,
  description,
  children,
}: SettingLayoutProps): ReactElement {
  return (
    <Screen header={<ScreenHeader title={title} subtitle={subtitle} />}>
      <ScrollBody>
        {description ? (
          <View style={styles.description}>
            <Text color="textSecondary">{description}</Text>
          </View>
        ) : null}
        {children}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ description: { margin: spacing.xs } });
