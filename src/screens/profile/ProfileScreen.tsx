import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SyncBanner} from '../../components/SyncBanner';
import {TabScreen} from '../../components/TabScreen';
import {GoalsCard} from './components/GoalsCard';
import {IdentityCard} from './components/IdentityCard';
import {SettingsCards} from './components/SettingsCards';

export function ProfileScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <TabScreen title={t('tabs.Profile')}>
      <SyncBanner />
      <IdentityCard />
      <GoalsCard />
      <SettingsCards />
    </TabScreen>
  );
}
