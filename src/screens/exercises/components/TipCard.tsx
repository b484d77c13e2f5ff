import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Check, X} from '../../../components/icons';
import {Text} from '../../../components/Text';

interface TipCardProps {
  title: string;
  tips: readonly string[];
  kind: 'cue' | 'mistake';
}

/** Lists form cues or mistakes. Renders nothing if `tips` is empty. */
export function TipCard({title, tips, kind}: TipCardProps): ReactElement | null {
  if (tips.length === 0) {
    return null;
  }
  const isCue = kind === 'cue';
  return (
    <Card title={title} className="gap-2.5">
      {tips.map((tip, index) => (
        <View key={index} className="flex-row items-start gap-2.5">
          <View
            className={`h-6 w-6 items-center justify-center rounded-full ${isCue ? 'bg-success-tint' : 'bg-danger-tint'}`}>
            <Icon
              icon={isCue ? Check : X}
              size={14}
              strokeWidth={2.75}
              color={isCue ? 'success' : 'danger'}
            />
          </View>
          <Text className="flex-1">{tip}</Text>
        </View>
      ))}
    </Card>
  );
}
