import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../Text';

interface ChartHeadlineProps {
  figure: string;
  caption: string;
  /** Tags after the caption. */
  children?: ReactNode;
}

export function ChartHeadline({figure, caption, children}: ChartHeadlineProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      <View accessible className="max-w-full flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="figure">{figure}</Text>
        <Text variant="secondary" className="shrink">
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}
