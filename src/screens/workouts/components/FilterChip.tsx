import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {ChevronDown} from '../../../components/icons';
import {RadioRow} from '../../../components/RadioRow';
import type {ChoiceOption} from '../../../components/SegmentedControl';
import {Sheet} from '../../../components/Sheet';

interface FilterChipProps<T> {
  title: string;
  options: readonly ChoiceOption<T>[];
  /** Undefined means any. */
  value: T | undefined;
  onChange(value: T | undefined): void;
}

/** A chip that shows one criterion, and opens a sheet of its options. */
export function FilterChip<T extends string>({
  title,
  options,
  value,
  onChange,
}: FilterChipProps<T>): ReactElement {
  const {t} = useTranslation('workouts');
  const [isOpen, setIsOpen] = useState(false);
  const anyOption = {value: undefined, label: t('library.any')};
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        accessibilityLabel={t('library.filterLabel', {
          filter: title,
          value: selectedLabel ?? anyOption.label,
        })}
        isSelected={value !== undefined}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" className="gap-[7px]">
          {[anyOption, ...options].map(option => (
            <RadioRow
              key={option.label}
              title={option.label}
              isSelected={option.value === value}
              onPress={() => {
                setIsOpen(false);
                onChange(option.value);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
