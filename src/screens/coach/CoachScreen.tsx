import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ProGate} from '../../components/ProGate';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabScreen} from '../../components/TabScreen';
import {LearnList} from '../learn/components/LearnList';
import {PaywallView} from '../paywall/components/PaywallView';

const SEGMENTS = ['chat', 'learn'] as const;

export function CoachScreen(): ReactElement {
  const {t} = useTranslation(['coach', 'common']);
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('chat');
  return (
    <ProGate fallback={<PaywallView placement="tab" />}>
      <TabScreen
        title={t('common:tabs.Coach')}
        isScrollable={false}
        header={
          <SegmentedControl
            accessibilityLabel={t('segments.label')}
            options={SEGMENTS.map(value => ({value, label: t(`segments.${value}`)}))}
            value={segment}
            onChange={setSegment}
          />
        }>
        {segment === 'learn' && <LearnList />}
      </TabScreen>
    </ProGate>
  );
}
