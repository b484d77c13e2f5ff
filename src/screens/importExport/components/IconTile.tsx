import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import type {IconComponent} from '../../../components/icons';

/** Has the size of an exercise thumbnail, for the leading slot of an inset row. */
export function IconTile({icon}: {icon: IconComponent}): ReactElement {
  return (
    <View className="h-[50px] w-[50px] items-center justify-center rounded-thumbnail bg-surface">
      <Icon icon={icon} color="accent" />
    </View>
  );
}
