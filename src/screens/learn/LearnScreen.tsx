import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProGate} from '../../components/ProGate';
import {Screen} from '../../components/Screen';
import {PaywallView} from '../paywall/components/PaywallView';
import {LearnList} from './components/LearnList';

export function LearnScreen(): ReactElement {
  const {t} = useTranslation('learn');
  return (
    <ProGate fallback={<PaywallView placement="stack" />}>
      <Screen title={t('title')} isScrollable={false}>
        <LearnList />
      </Screen>
    </ProGate>
  );
}
