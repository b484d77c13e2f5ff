import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, TextInput, View} from 'react-native';
import {Checkbox} from '../../../components/Checkbox';
import {FieldError} from '../../../components/Field';
import {Icon} from '../../../components/Icon';
import {Trophy} from '../../../components/icons';
import {Text} from '../../../components/Text';
import type {SetColumn} from '../../../domain/session/setColumns';
import {getRowText, type SetRow} from '../../../domain/session/setRows';
import type {SetRowActions} from '../../../hooks/session/useSetLogger';
import {useFormatters} from '../../../hooks/useFormatters';
import type {SetLog} from '../../../models/target';
import {TEXT_STYLES} from '../../../themes/typography';
import {useTheme} from '../../../themes/useTheme';

export const MAX_TABLE_FONT_SCALE = 1.3;

/** Returns the width class of a column, which its header and its inputs share. */
export function getColumnClass({input}: SetColumn): string {
  return input === 'reps' ? 'w-[54px]' : 'w-[68px]';
}

interface SetRowViewProps {
  row: SetRow;
  /** From 1, among the sets of the same category. */
  setNumber: number;
  columns: readonly SetColumn[];
  lastSet: SetLog | undefined;
  isRecord: boolean;
  actions: SetRowActions;
  onOpenOptions(key: string): void;
}

export const SetRowView = memo(function SetRowContent({
  row,
  setNumber,
  columns,
  lastSet,
  isRecord,
  actions,
  onOpenOptions,
}: SetRowViewProps): ReactElement {
  const {t} = useTranslation(['session', 'training']);
  const {formatAmount, unitSystem} = useFormatters();
  const {key, set, isLogged, error} = row;
  const name = t(`sets.names.${set.kind}`, {number: setNumber});

  return (
    <View className={`rounded-row ${isLogged ? 'bg-success-tint' : ''}`}>
      <View className="min-h-[50px] flex-row items-center gap-1">
        <Pressable
          role="button"
          aria-label={t('sets.options', {name})}
          onPress={() => onOpenOptions(key)}
          className="min-h-11 flex-1 flex-row items-center active:opacity-60">
          <Text
            variant="rowTitle"
            color={set.kind === 'working' ? 'textPrimary' : 'warning'}
            maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
            className="w-10 text-center">
            {set.kind === 'working' ? setNumber : t(`sets.initials.${set.kind}`)}
          </Text>
          {isRecord ? (
            <View className="flex-1 flex-row items-center gap-1">
              <Icon icon={Trophy} size={15} color="warning" />
              <Text
                variant="tag"
                color="warning"
                maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
                className="shrink">
                {t('sets.record')}
              </Text>
            </View>
          ) : (
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
              className="flex-1">
              {lastSet ? formatAmount(lastSet) : '–'}
            </Text>
          )}
        </Pressable>
        {columns.map(column => (
          <SetInput
            key={column.field}
            column={column}
            label={t('sets.input', {name, column: t(`sets.spokenColumns.${column.input}`)})}
            text={getRowText(row, column, unitSystem)}
            isLogged={isLogged}
            hasError={error?.column.field === column.field}
            onChangeText={text => actions.changeText(key, column.field, text)}
            onBlur={() => actions.commitText(key)}
          />
        ))}
        <Checkbox
          isChecked={isLogged}
          accessibilityLabel={t('sets.done', {name})}
          onChange={() => actions.toggleRow(key)}
        />
      </View>
      {error && (
        <View className="items-end px-3 pb-1.5">
          <FieldError message={t(`training:errors.${error.reason}`, {max: error.max})} />
        </View>
      )}
    </View>
  );
});

interface SetInputProps {
  column: SetColumn;
  label: string;
  text: string;
  isLogged: boolean;
  hasError: boolean;
  onChangeText(text: string): void;
  onBlur(): void;
}

function SetInput({
  column,
  label,
  text,
  isLogged,
  hasError,
  onChangeText,
  onBlur,
}: SetInputProps): ReactElement {
  const {colors, colorScheme} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restingClass = isLogged ? 'border-success-tint' : 'border-surface-inset bg-surface-inset';
  const validClass = isFocused ? 'border-accent bg-surface-inset' : restingClass;
  return (
    <View
      className={`rounded-xl border-2 ${getColumnClass(column)} ${hasError ? 'border-danger bg-surface-inset' : validClass}`}>
      <TextInput
        aria-label={label}
        value={text}
        placeholder="–"
        placeholderTextColor={colors.textSecondary}
        inputMode={column.input === 'reps' || column.input === 'seconds' ? 'numeric' : 'decimal'}
        keyboardAppearance={colorScheme}
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur();
        }}
        style={[TEXT_STYLES.rowTitle, styles.input, {color: colors.textPrimary}]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The border of the container shows the focus. A line height would push the text off centre on iOS.
  input: {
    minHeight: 44,
    padding: 0,
    textAlign: 'center',
    lineHeight: undefined,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
