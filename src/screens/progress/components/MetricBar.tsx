import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';

interface MetricBarProps {
  label: string;
  value: string;
  /** From 0 to 1. */
  progress: number;
  detail?: string;
}

export function MetricBar({label, value, progress, detail}: MetricBarProps): ReactElement {
  return (
    <View
      accessible
      aria-label={[label, value, detail].filter(Boolean).join(', ')}
      className="gap-1">
      <View className="flex-row items-baseline justify-between gap-2">
        <Text variant="bodySmall" className="shrink">
          {label}
        </Text>
        <Text variant="label">{value}</Text>
      </View>
      <ProgressBar progress={progress} accessibilityLabel={label} />
      {detail !== undefined && <Text variant="secondary">{detail}</Text>}
    </View>
  );
}
