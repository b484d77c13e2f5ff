import type {ReactElement} from 'react';
import {Pressable, View} from 'react-native';
import {RowLabel, type RowLabelProps} from './RowLabel';
import {Text} from './Text';
import {useIsTextLarge} from './useIsTextLarge';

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
  const isTextLarge = useIsTextLarge();
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-[58px] flex-row items-center gap-2.5 rounded-row border-2 px-3 py-1.5 active:opacity-70 ${isSelected ? 'border-accent bg-accent-tint' : 'border-surface-inset bg-surface-inset'}`}>
      <View
        className={`h-6 w-6 rounded-full ${isSelected ? 'border-[7px] border-accent bg-surface' : 'border-2 border-control-border'}`}
      />
      <View className={`flex-1 ${isTextLarge ? '' : 'flex-row items-center gap-2.5'}`}>
        <View className={`flex-row ${isTextLarge ? '' : 'flex-1'}`}>
          <RowLabel title={title} subtitle={subtitle} tag={tag} />
        </View>
        {value !== undefined && <Text variant="rowTitle">{value}</Text>}
      </View>
    </Pressable>
  );
}
