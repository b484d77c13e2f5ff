import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {RowLabel, type RowLabelProps} from './RowLabel';
import {Text} from './Text';

interface RadioRowProps extends RowLabelProps {
  /** Shown at the end of the row, such as a price. */
  value?: string;
  isSelected: boolean;
  onPress(): void;
}

export function RadioRow({
  title,
  subtitle,
  tag,
  value,
  isSelected,
  onPress,
}: RadioRowProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-[58px] flex-row items-center gap-2.5 rounded-row border-2 px-3 py-1.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent-tint' : 'border-surface-inset bg-surface-inset'}`}>
      <View
        className={`h-6 w-6 rounded-full ${isSelected ? 'border-[7px] border-accent bg-surface' : 'border-2 border-control-border'}`}
      />
      <RowLabel title={title} subtitle={subtitle} tag={tag} />
      {value !== undefined && <Text variant="rowTitle">{value}</Text>}
    </Pressable>
  );
}
