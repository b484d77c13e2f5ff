import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {FadeIn, FadeOut} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../themes/useTheme';
import {DiscardDialog} from './DiscardDialog';
import {IconButton} from './IconButton';
import {X} from './icons';
import {useIsTopSheet} from './SheetHost';
import {Text} from './Text';

const FADE_DURATION_MS = 160;
/**
 * Must be above 0. When the keyboard shrinks its container, the library ignores a move to position
 * 0, which would leave the lower part of a tall sheet under the keyboard.
 */
const TOP_GAP = 8;
const TALL_SNAP_POINTS = ['88%'];

interface SheetProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** `content` fits and scrolls its children. `tall` has a fixed height, for a list that scrolls. */
  size?: 'content' | 'tall';
  children: ReactNode;
}

const UnsavedChangesContext = createContext<((hasUnsavedChanges: boolean) => void) | null>(null);

/** Makes the enclosing sheet ask before it is dismissed while `hasUnsavedChanges` is true. */
export function useSheetDiscardGuard(hasUnsavedChanges: boolean): void {
  const setHasUnsavedChanges = useContext(UnsavedChangesContext);
  useEffect(() => {
    setHasUnsavedChanges?.(hasUnsavedChanges);
    return () => setHasUnsavedChanges?.(false);
  }, [hasUnsavedChanges, setHasUnsavedChanges]);
}

/**
 * A bottom sheet above the whole app. `children` mount when it opens, in a portal: they have the
 * app's providers, but not those of the screen. Keep the state of an input inside `children`,
 * because props reach a portal one commit late, which moves the caret.
 */
export function Sheet({isOpen, ...sheetProps}: SheetProps): ReactElement | null {
  return isOpen ? (
    <Portal>
      <OpenSheet {...sheetProps} />
    </Portal>
  ) : null;
}

function OpenSheet({
  onClose,
  title,
  size = 'content',
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isTopSheet = useIsTopSheet();
  const [hasUnsavedChanges, setHasUnsavedChanges] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const [availableHeight, setAvailableHeight] = useState<number>();

  function requestClose(): void {
    if (hasUnsavedChanges) {
      setIsConfirming(true);
    } else {
      onClose();
    }
  }

  useEffect(() => Keyboard.dismiss(), []);

  const content = (
    <UnsavedChangesContext value={setHasUnsavedChanges}>
      <View className="flex-row items-center gap-2 pl-4 pr-3">
        <Text variant="headline" role="heading" maxFontSizeMultiplier={1.4} className="flex-1">
          {title}
        </Text>
        <IconButton
          icon={X}
          shape="small"
          accessibilityLabel={t('actions.close')}
          onPress={requestClose}
        />
      </View>
      <View
        className={`gap-2.5 px-4 pt-1 ${size === 'tall' ? 'flex-1' : ''}`}
        style={{paddingBottom: Math.max(insets.bottom, 16)}}>
        {children}
      </View>
    </UnsavedChangesContext>
  );

  return (
    <Animated.View
      aria-modal={isTopSheet}
      aria-hidden={!isTopSheet}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={requestClose}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      style={StyleSheet.absoluteFill}>
      <BackButtonListener onPress={requestClose} />
      <Pressable
        aria-hidden
        onPress={requestClose}
        className="bg-scrim/40"
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" className="flex-1">
        <View
          pointerEvents="box-none"
          className="flex-1"
          onLayout={event => setAvailableHeight(event.nativeEvent.layout.height - insets.top)}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top}
            maxDynamicContentSize={availableHeight && availableHeight - TOP_GAP}
            snapPoints={size === 'tall' ? TALL_SNAP_POINTS : undefined}
            enableDynamicSizing={size === 'content'}
            enableContentPanningGesture={size === 'content'}
            enablePanDownToClose={!hasUnsavedChanges}
            onClose={onClose}
            backgroundStyle={[styles.background, {backgroundColor: colors.surface}]}
            handleComponent={SheetHandle}>
            {size === 'tall' ? (
              // Absolute, so that a list cannot size its container and render every row.
              <View className="flex-1">
                <View style={StyleSheet.absoluteFill}>{content}</View>
              </View>
            ) : (
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                {content}
              </BottomSheetScrollView>
            )}
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
      <DiscardDialog
        isOpen={isConfirming}
        onDiscard={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Animated.View>
  );
}

/** Unlike the library's handle it is not announced as a control: the Close button is the control. */
function SheetHandle(): ReactElement {
  return (
    <View className="items-center py-2.5">
      <View className="h-[5px] w-[38px] rounded-full bg-border" />
    </View>
  );
}

/** Subscribes once, so that the sheet that opened last receives Android's back button first. */
function BackButtonListener({onPress}: {onPress(): void}): null {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
  return null;
}

const styles = StyleSheet.create({
  background: {borderRadius: 0, borderTopLeftRadius: 24, borderTopRightRadius: 24},
});
