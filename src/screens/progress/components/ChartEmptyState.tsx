import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {IconComponent} from '../../../components/icons';
import {Text} from '../../../components/Text';

interface ChartEmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** Small buttons. */
  children?: ReactNode;
}

/** A compact empty state, since a new user sees several at once. */
export function ChartEmptyState({
  icon,
  title,
  message,
  children,
}: ChartEmptyStateProps): ReactElement {
  return (
    <View className="mt-1 flex-row gap-3">
      <View className="h-[50px] w-[50px] items-center justify-center rounded-full bg-accent-tint">
        <Icon icon={icon} size={24} color="accent" />
      </View>
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="rowTitle">{title}</Text>
        <Text variant="secondary">{message}</Text>
        {children ? (
          <View className="-mb-1 mt-0.5 flex-row flex-wrap gap-x-2">{children}</View>
        ) : null}
      </View>
    </View>
  );
}
