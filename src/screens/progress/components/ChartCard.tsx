import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';

interface ChartCardProps {
  title: string;
  /** A control or tag at the end of the title line. It moves below the title if they do not fit. */
  action?: ReactNode;
  children: ReactNode;
}

export function ChartCard({title, action, children}: ChartCardProps): ReactElement {
  return (
    <Card className="gap-1">
      <View className="-mb-1 -mt-2 min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="cardTitle" role="heading" className="py-2.5">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </Card>
  );
}
