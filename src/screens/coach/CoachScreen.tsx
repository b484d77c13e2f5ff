import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Sparkles} from '../../components/icons';
import {ProGate} from '../../components/ProGate';
import {SegmentedControl} from '../../components/SegmentedControl';
import {TabScreen} from '../../components/TabScreen';
import {useIsKeyboardVisible} from '../../components/useIsKeyboardVisible';
import {LearnList} from '../learn/components/LearnList';
import {PaywallView} from '../paywall/components/PaywallView';
import {ChatView} from './components/ChatView';

const SEGMENTS = ['chat', 'learn'] as const;

export function CoachScreen(): ReactElement {
  const {t} = useTranslation(['coach', 'common']);
  const navigation = useNavigation();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('chat');
  return (
    <ProGate fallback={<PaywallView placement="tab" />}>
      <TabScreen
        title={t('common:tabs.Coach')}
        isScrollable={false}
        actions={
          <Button
            label={t('newProgram')}
            icon={Sparkles}
            variant="surface"
            size="pill"
            className="shrink"
            onPress={() => navigation.navigate('GenerateProgram')}
          />
        }
        header={
          !isKeyboardVisible && (
            <SegmentedControl
              accessibilityLabel={t('segments.label')}
              options={SEGMENTS.map(value => ({value, label: t(`segments.${value}`)}))}
              value={segment}
              onChange={setSegment}
            />
          )
        }>
        {/* The chat stays mounted, so that it keeps its draft and a message on its way. */}
        <View className="flex-1" style={{display: segment === 'chat' ? 'flex' : 'none'}}>
          <ChatView />
        </View>
        {segment === 'learn' && <LearnList />}
      </TabScreen>
    </ProGate>
  );
}
