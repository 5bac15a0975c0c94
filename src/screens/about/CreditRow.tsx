import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { useServices } from '../../hooks/useRuntime';
import { CREDIT_URLS, type CreditId } from './creditUrls';

/** Opens the credited project's site. If that fails, it shows the URL instead. */
export function CreditRow({ creditId }: { creditId: CreditId }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  const url = CREDIT_URLS[creditId];
  const description = t(`about.credits.${creditId}.description`);

  function openLink(): void {
    setHasFailed(false);
    device.openUrl(url).catch(() => setHasFailed(true));
  }

  return (
    <ListRow
      role="link"
      title={t(`about.credits.${creditId}.title`)}
      subtitle={hasFailed ? `${description}\n${t('about.linkFailed')}\n${url}` : description}
      trailing={<Icon name="open-in-new" size={18} color="textSecondary" />}
      onPress={openLink}
    />
  );
}
