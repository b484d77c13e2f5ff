import type {ReactElement, ReactNode} from 'react';
import {View, type ViewProps} from 'react-native';
import {Text} from './Text';

const PADDING_CLASSES = {regular: 'p-3.5', compact: 'p-2.5', list: 'px-3.5 py-1', none: ''};

interface CardProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title line. */
  action?: ReactNode;
  padding?: keyof typeof PADDING_CLASSES;
}

export function Card({
  title,
  action,
  padding = 'regular',
  className = '',
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View
      className={`rounded-card bg-surface ${PADDING_CLASSES[padding]} ${className}`}
      {...viewProps}>
      {title !== undefined && (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <Text variant="cardTitle" role="heading" className="shrink">
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </View>
  );
}
