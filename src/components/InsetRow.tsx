import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {Icon} from './Icon';
import {ChevronRight} from './icons';
import {RowLabel, type RowLabelProps} from './RowLabel';

interface InsetRowProps extends RowLabelProps {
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
  const contentClassName = `min-h-[62px] flex-1 flex-row items-center gap-2.5 py-1.5 pr-2 ${leading ? 'pl-1.5' : 'pl-3.5'}`;
  const content = (
    <>
      {leading}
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
