import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/IconButton';
import { ScreenHeader } from '../../components/ui/ScreenHeader';

interface ProgramHeaderProps {
  title: string;
  subtitle?: string;
}

export function ProgramHeader(props: ProgramHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenHeader
      {...props}
      dismissal="close"
      action={
        <IconButton
          icon="format-size"
          label={t('dua.options.title')}
          onPress={() => navigation.navigate('ReaderOptions')}
        />
      }
    />
  );
}
