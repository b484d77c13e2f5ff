import type {ReactElement, ReactNode} from 'react';
import {Pressable} from 'react-native';
import {GradientTile} from '../../../components/gradients';
import {Icon} from '../../../components/Icon';
import {ChevronRight, type IconComponent} from '../../../components/icons';
import {RowLabel} from '../../../components/RowLabel';

interface LinkCardProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  tag?: ReactNode;
  onPress(): void;
}

export function LinkCard({icon, onPress, ...labelProps}: LinkCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="flex-row items-center gap-2.5 rounded-card bg-surface p-3.5 active:opacity-70">
      <GradientTile className="h-11 w-11 rounded-row">
        <Icon icon={icon} color="surface" />
      </GradientTile>
      <RowLabel {...labelProps} />
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Pressable>
  );
}
