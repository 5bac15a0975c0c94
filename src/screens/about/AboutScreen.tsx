import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { SectionTitle } from '../../components/ui/SectionTitle';
import { BrandCard } from './BrandCard';
import { CreditRow } from './CreditRow';
import { CREDIT_URLS, type CreditId } from './creditUrls';
import { NameCard } from './NameCard';
import { TanzilCard } from './TanzilCard';

const STATEMENTS = {
  privacy: [
    { key: 'noAccount', icon: 'account-off-outline', tone: 'primary' },
    { key: 'onDevice', icon: 'cellphone-lock', tone: 'primary' },
    { key: 'noHistory', icon: 'eye-off-outline', tone: 'primary' },
  ],
  texts: [
    { key: 'machineChecked', icon: 'text-box-check-outline', tone: 'primary' },
    { key: 'modelWritten', icon: 'pencil-outline', tone: 'primary' },
    { key: 'notReviewed', icon: 'alert-circle-outline', tone: 'gold' },
  ],
} as const;

const OTHER_CREDIT_IDS = (Object.keys(CREDIT_URLS) as CreditId[]).filter(id => id !== 'tanzil');

function StatementSection({ section }: { section: keyof typeof STATEMENTS }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t(`about.sections.${section}`)}</SectionTitle>
      <ListCard>
        {STATEMENTS[section].map(({ key, icon, tone }) => (
          <ListRow
            key={key}
            icon={icon}
            tone={tone}
            title={t(`about.statements.${key}.title`)}
            subtitle={t(`about.statements.${key}.message`)}
          />
        ))}
      </ListCard>
    </>
  );
}

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('about.title')} />}>
      <ScrollBody>
        <BrandCard />
        <NameCard />
        <StatementSection section="privacy" />
        <StatementSection section="texts" />
        <SectionTitle>{t('about.sections.credits')}</SectionTitle>
        <TanzilCard />
        <ListCard>
          {OTHER_CREDIT_IDS.map(creditId => (
            <CreditRow key={creditId} creditId={creditId} />
          ))}
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}
