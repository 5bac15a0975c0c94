import { NavigationContainerRefContext, useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Banner } from '../components/app/Banner';
import { StorageFaultBanner } from '../components/app/StorageFaultBanner';
import { useRuntime } from '../hooks/useRuntime';
import { dismissBanner } from '../tasks/banners';
import { spacing } from '../theme';
import { openLink } from './openLink';

/** Drawn inside the focused route, because on iOS a sheet covers anything outside the navigator. */
export function BannerLayer(): ReactElement | null {
  const runtime = useRuntime();
  const navigation = useContext(NavigationContainerRefContext);
  const reminders = useStore(runtime.session.banners, state => state.queue);
  const top = useSafeAreaInsets().top + spacing.sm;
  if (!useIsFocused() || !navigation) {
    return null;
  }
  return (
    <View style={[styles.layer, { top }]}>
      {reminders.map(({ id, title, body, link }) => (
        <Banner
          key={id}
          icon="bell-outline"
          title={title}
          message={body}
          onPress={() => {
            dismissBanner(runtime, id);
            openLink(navigation, link);
          }}
          onDismiss={() => dismissBanner(runtime, id)}
        />
      ))}
      <StorageFaultBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: spacing.md, right: spacing.md, gap: spacing.sm },
});
