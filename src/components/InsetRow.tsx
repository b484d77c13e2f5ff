import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {ChevronRight} from './icons';
import {RowLabel, type RowLabelProps} from './RowLabel';
import {useIsTextLarge} from './useIsTextLarge';

interface InsetRowProps extends RowLabelProps {
  /** A decorative picture. With large text its width goes to the text. */
  leading?: ReactNode;
  /** Rendered outside the pressable area, so that it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  accessibilityLabel?: string;
  onPress?(): void;
}

/** A grey row inside a card or sheet. Siblings are 7 dp apart. */
export function InsetRow({
  title,
  subtitle,
  tag,
  leading,
  trailing,
  hasChevron = false,
  accessibilityLabel,
  onPress,
}: InsetRowProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const picture = isTextLarge ? null : leading;
  const contentClassName = `min-h-[62px] flex-1 flex-row items-center gap-2.5 py-1.5 pr-2 ${picture ? 'pl-1.5' : 'pl-3.5'}`;
  const content = (
    <>
      {picture}
      <RowLabel title={title} subtitle={subtitle} tag={tag} />
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </>
  );
  return (
    <View className="flex-row items-center rounded-row bg-surface-inset pr-1.5">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          onPress={onPress}
          className={`${contentClassName} active:opacity-60`}>
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
