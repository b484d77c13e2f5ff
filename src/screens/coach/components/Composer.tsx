import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, TextInput, View} from 'react-native';
import {Chip, ChipRow} from '../../../components/Chip';
import {IconButton} from '../../../components/IconButton';
import {ArrowUp} from '../../../components/icons';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {MAX_MESSAGE_LENGTH} from '../../../models/coach';
import {TEXT_STYLES} from '../../../themes/typography';
import {useTheme} from '../../../themes/useTheme';

const QUICK_PROMPTS = ['swap', 'form', 'motivation', 'shorter', 'move', 'target'] as const;
const LENGTH_WARNING = MAX_MESSAGE_LENGTH - 200;
const LOW_MESSAGE_COUNT = 5;

interface ComposerProps {
  draft: string;
  canSend: boolean;
  remainingMessageCount: number;
  onChangeDraft(draft: string): void;
  onSend(text: string): void;
}

export function Composer({
  draft,
  canSend,
  remainingMessageCount,
  onChangeDraft,
  onSend,
}: ComposerProps): ReactElement {
  const {t} = useTranslation('coach');
  const {colors, colorScheme} = useTheme();
  const isOnline = useIsOnline();
  const text = draft.trim();
  const isTooLong = text.length > MAX_MESSAGE_LENGTH;

  function sendDraft(): void {
    onSend(text);
    onChangeDraft('');
  }

  return (
    <View className="gap-1">
      <OfflineNotice message={t('chat.offline')} />
      {isOnline && draft === '' && (
        <ChipRow>
          {QUICK_PROMPTS.map(prompt => (
            <Chip
              key={prompt}
              label={t(`prompts.${prompt}`)}
              background="surface"
              isDisabled={!canSend}
              onPress={() => onSend(t(`prompts.${prompt}`))}
            />
          ))}
        </ChipRow>
      )}
      <View className="rounded-[26px] bg-surface p-1">
        {text.length > LENGTH_WARNING && (
          <Text
            variant="secondary"
            color={isTooLong ? 'danger' : undefined}
            className="px-3.5 pt-1.5"
            aria-live="polite">
            {t(isTooLong ? 'chat.tooLong' : 'chat.length', {
              length: text.length,
              max: MAX_MESSAGE_LENGTH,
            })}
          </Text>
        )}
        {remainingMessageCount <= LOW_MESSAGE_COUNT && (
          <Text variant="secondary" className="px-3.5 pt-1.5">
            {t('chat.remaining', {count: remainingMessageCount})}
          </Text>
        )}
        <View className="flex-row items-end gap-1">
          <TextInput
            multiline
            aria-label={t('chat.input')}
            placeholder={t('chat.input')}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.accent}
            keyboardAppearance={colorScheme}
            maxFontSizeMultiplier={1.6}
            value={draft}
            onChangeText={onChangeDraft}
            className="max-h-28 min-h-11 flex-1 rounded-[22px] px-3.5 py-3"
            style={[styles.input, {color: colors.textPrimary, outlineColor: colors.accent}]}
          />
          <IconButton
            icon={ArrowUp}
            shape="circle"
            variant="filled"
            accessibilityLabel={t('chat.send')}
            isDisabled={!canSend || text === '' || isTooLong}
            onPress={sendDraft}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // No `lineHeight`: iOS adds the extra height above each line, which moves the text off center.
  input: {fontFamily: TEXT_STYLES.body.fontFamily, fontSize: TEXT_STYLES.body.fontSize},
});
