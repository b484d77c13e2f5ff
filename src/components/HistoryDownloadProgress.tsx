import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from './ProgressBar';
import {Text} from './Text';

/** `progress` is from 0 to 1. */
export function HistoryDownloadProgress({progress}: {progress: number}): ReactElement {
  const {t} = useTranslation('account');
  return (
    <View className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {t('sync.downloading')}
        </Text>
        <Text variant="secondary">
          {t('sync.downloadPercent', {percent: Math.round(progress * 100)})}
        </Text>
      </View>
      <ProgressBar progress={progress} accessibilityLabel={t('sync.downloading')} />
    </View>
  );
}
