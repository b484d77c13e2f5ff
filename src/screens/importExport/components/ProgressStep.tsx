import {usePreventRemove} from '@react-navigation/native';
import {useKeepAwake} from 'expo-keep-awake';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, View} from 'react-native';
import {Card} from '../../../components/Card';
import {ProgressRing} from '../../../components/ProgressRing';
import {Screen} from '../../../components/Screen';
import {Text} from '../../../components/Text';
import type {TransferActivity} from '../../../hooks/importExport/useTransferRunner';
import {useTheme} from '../../../themes/useTheme';

export function ProgressStep({activity}: {activity: TransferActivity}): ReactElement {
  const {t} = useTranslation('importExport');
  const {colors} = useTheme();
  const {stage, progress} = activity;
  const title = t(`progress.${stage}`);
  useKeepAwake(undefined, {suppressDeactivateWarnings: true});
  // A second visit could start another operation while this one is still writing.
  usePreventRemove(true, () => undefined);

  return (
    <Screen>
      <View className="grow justify-center">
        <Card className="items-center gap-2 py-8">
          <ProgressRing
            progress={progress ?? 0}
            accessibilityLabel={title}
            size={132}
            strokeWidth={11}>
            {progress === null || progress === 1 ? (
              // The native spinner keeps turning while the JavaScript thread is busy.
              <ActivityIndicator size="large" color={colors.accent} />
            ) : (
              <Text variant="figure" maxFontSizeMultiplier={1.3}>
                {t('progress.percent', {percent: Math.floor(progress * 100)})}
              </Text>
            )}
          </ProgressRing>
          <Text variant="headline" role="heading" aria-live="polite" className="mt-3 text-center">
            {title}
          </Text>
          <Text variant="bodySmall" color="textSecondary" className="text-center">
            {t('progress.message')}
          </Text>
        </Card>
      </View>
    </Screen>
  );
}
