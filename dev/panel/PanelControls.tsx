import {useState, type ReactElement, type ReactNode} from 'react';
import {Pressable, StyleSheet, Text, View} from 'react-native';

export function PanelSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <Text role="heading" style={styles.title}>
        {title}
      </Text>
      <View style={styles.row}>{children}</View>
    </View>
  );
}

interface PanelButtonProps {
  label: string;
  isSelected?: boolean;
  onPress(): void;
}

export function PanelButton({label, isSelected, onPress}: PanelButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-selected={isSelected}
      style={[styles.button, isSelected && styles.selectedButton]}
      onPress={onPress}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

interface PanelChoiceProps<T extends string> {
  title: string;
  options: readonly T[];
  getValue(): T;
  setValue(value: T): void;
}

/** A row of buttons that edits one setting of a stand-in. */
export function PanelChoice<T extends string>(props: PanelChoiceProps<T>): ReactElement {
  const [selectedOption, setSelectedOption] = useState(props.getValue);
  return (
    <PanelSection title={props.title}>
      {props.options.map(option => (
        <PanelButton
          key={option}
          label={option}
          isSelected={option === selectedOption}
          onPress={() => {
            props.setValue(option);
            setSelectedOption(option);
          }}
        />
      ))}
    </PanelSection>
  );
}

const styles = StyleSheet.create({
  section: {gap: 6},
  title: {color: '#CBD5E1', fontSize: 13},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  button: {
    minHeight: 44,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: 8,
    backgroundColor: '#334155',
  },
  selectedButton: {backgroundColor: '#1D4ED8'},
  label: {color: '#FFFFFF', fontSize: 14},
});
