import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationFailureNote } from '../../components/location/LocationFailureNote';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { useLocationStatus } from '../../hooks/useActiveLocation';
import { useRecord } from '../../hooks/useRecord';
import { useRuntime } from '../../hooks/useRuntime';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import type { ScreenProps } from '../../navigation/types';
import { refreshLocation } from '../../tasks/refreshLocation';
import { switchToHomeLocation } from '../../tasks/switchToHomeLocation';

export function LocationOptionsScreen({
  navigation,
  route,
}: ScreenProps<'LocationOptions'>): ReactElement {
  const { target } = route.params;
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isLocating = useLocationStatus() === 'locating';
  const home = useRecord('homeLocation', location => location);
  const current = useRecord('currentLocation', location => location);
  const isAwayFromHome = home && current && (home.lat !== current.lat || home.lon !== current.lon);
  const isRequestPending = useRef(false);

  async function locateByGps(): Promise<void> {
    // Android refuses a second permission request while the prompt of the first is open.
    if (isRequestPending.current) {
      return;
    }
    isRequestPending.current = true;
    const hasFix = await refreshLocation(runtime, { shouldPrompt: true, target });
    isRequestPending.current = false;
    if (hasFix && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Sheet title={t(`location.${target}.title`)} subtitle={t(`location.${target}.subtitle`)}>
      <LocationFailureNote />
      <ListCard>
        <ListRow
          icon="crosshairs-gps"
          title={t(isLocating ? 'location.locating' : 'location.useGps')}
          subtitle={t('location.useGpsHint')}
          onPress={locateByGps}
        />
        <ListRow
          icon="magnify"
          title={t('location.chooseCity')}
          subtitle={t('location.chooseCityHint')}
          onPress={() => navigation.replace('CitySearch', { target })}
        />
        {target === 'current' && isAwayFromHome && (
          <ListRow
            icon="home-outline"
            title={t('location.useHome')}
            subtitle={formatLocationLabel(t, home)}
            onPress={() => {
              switchToHomeLocation(runtime);
              navigation.goBack();
            }}
          />
        )}
      </ListCard>
    </Sheet>
  );
}
