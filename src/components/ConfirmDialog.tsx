import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View} from 'react-native';
import {ThemeRoot} from '../themes/ThemeRoot';
import {Button} from './Button';
import {Text} from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const {t} = useTranslation();
  if (!isOpen) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onCancel}>
      <ThemeRoot>
        <View className="bg-scrim/40" style={StyleSheet.absoluteFill} />
        <KeyboardAvoidingView behavior="padding" className="flex-1">
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow items-center justify-center px-6 py-16">
            <View
              role="alertdialog"
              aria-label={title}
              className="w-full max-w-sm gap-2 rounded-sheet bg-surface p-5">
              <Text variant="headline" role="heading">
                {title}
              </Text>
              {message !== undefined && <Text color="textSecondary">{message}</Text>}
              {children}
              <View className="mt-3 gap-2">
                <Button
                  label={confirmLabel}
                  variant={isDestructive ? 'danger' : 'filled'}
                  isLoading={isLoading}
                  onPress={onConfirm}
                />
                <Button
                  label={cancelLabel ?? t('actions.cancel')}
                  variant="neutral"
                  isDisabled={isLoading}
                  onPress={onCancel}
                />
              </View>
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </ThemeRoot>
    </Modal>
  );
}
