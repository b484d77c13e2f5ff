import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

/** A row of figures with their labels, which wraps when they do not fit. */
export function StatTiles({
  stats,
}: {
  stats: readonly {label: string; value: string}[];
}): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-[7px]">
      {stats.map(({label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${value} ${label}`}
          className="min-w-[28%] grow items-center rounded-row bg-surface-inset px-2 py-2">
          <Text variant="cardTitle">{value}</Text>
          <Text variant="secondary">{label}</Text>
        </View>
      ))}
    </View>
  );
}
