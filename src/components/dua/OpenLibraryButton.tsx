import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';

export function OpenLibraryButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('library.browse')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Library' }, { pop: true })}
    />
  );
}
