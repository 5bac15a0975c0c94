import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GradientBackground } from '../../components/ui/GradientBackground';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useActiveLocation } from '../../hooks/useActiveLocation';
import { useRuntime } from '../../hooks/useRuntime';
import { formatLocationLabel } from '../../i18n/formatLocationLabel';
import type { ScreenProps } from '../../navigation/types';
import { refreshStaleLocation } from '../../tasks/refreshStaleLocation';
import { ColorSchemeContext } from '../../theme';
import { QiblaBody } from './QiblaBody';

export function QiblaScreen({ navigation }: ScreenProps<'Qibla'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const location = useActiveLocation();
  useEffect(() => {
    refreshStaleLocation(runtime);
  }, [runtime]);

  return (
    <ColorSchemeContext value="dark">
      <Screen
        background={
          <GradientBackground gradient="qibla" orientation="vertical" hasLattice={false} />
        }
        header={
          <ScreenHeader
            title={t('qibla.title')}
            subtitle={location ? formatLocationLabel(t, location) : undefined}
            dismissal="close"
            action={
              location && (
                <IconButton
                  icon="map-marker-outline"
                  label={t('qibla.changeLocation')}
                  onPress={() => navigation.navigate('LocationOptions', { target: 'current' })}
                />
              )
            }
          />
        }
      >
        <QiblaBody location={location} />
      </Screen>
    </ColorSchemeContext>
  );
}
