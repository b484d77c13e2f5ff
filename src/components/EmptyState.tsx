import type {ReactElement, ReactNode} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from './Icon';
import type {IconComponent} from './icons';
import {Text} from './Text';

/** In a lower window, `picture` would push the buttons out of view. */
const MIN_PICTURE_WINDOW_HEIGHT = 640;

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconComponent;
  /** Replaces `icon` in a 168 dp circle; 130 dp square fits. */
  picture?: ReactNode;
  tone?: 'accent' | 'danger';
  /** The buttons. */
  children?: ReactNode;
}

/** A picture, a sentence and the next action, for use inside a card or sheet. */
export function EmptyState({
  title,
  message,
  icon,
  picture,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const {height} = useWindowDimensions();
  const isPictureHidden = Boolean(picture) && height < MIN_PICTURE_WINDOW_HEIGHT;
  return (
    <View className="items-center gap-2 p-1.5">
      {!isPictureHidden && (
        <View
          aria-hidden
          className={`mb-1 items-center justify-center rounded-full ${picture ? 'h-[168px] w-[168px]' : 'h-20 w-20'} ${tone === 'danger' ? 'bg-danger-tint' : 'bg-accent-tint'}`}>
          {picture ?? (icon && <Icon icon={icon} size={34} color={tone} />)}
        </View>
      )}
      <Text variant="headline" role="heading" className="text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodySmall" color="textSecondary" className="text-center">
          {message}
        </Text>
      )}
      {children ? <View className="mt-2 gap-2 self-stretch">{children}</View> : null}
    </View>
  );
}
