import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

export interface RowLabelProps {
  title: string;
  subtitle?: string;
  /** Shown after the title. */
  tag?: ReactNode;
}

/** The text of a row. It takes the width that the row's other parts leave. */
export function RowLabel({title, subtitle, tag}: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center gap-x-1.5">
        <Text variant="rowTitle" className="max-w-full shrink">
          {title}
        </Text>
        {tag}
      </View>
      {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
    </View>
  );
}
