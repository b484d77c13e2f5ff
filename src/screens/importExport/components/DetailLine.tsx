import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {IconComponent} from '../../../components/icons';
import {Text} from '../../../components/Text';

export function DetailLine({icon, text}: {icon: IconComponent; text: string}): ReactElement {
  return (
    <View className="flex-row items-start gap-2.5">
      <Icon icon={icon} size={19} color="accent" />
      <Text variant="bodySmall" className="flex-1">
        {text}
      </Text>
    </View>
  );
}
