import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {IconComponent} from './icons';
import {SettingsRow} from './SettingsRow';
import {Sheet} from './Sheet';

export interface MenuAction {
  label: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress(): void;
}

interface ActionMenuProps {
  isOpen: boolean;
  onClose(): void;
  title: string;
  actions: readonly MenuAction[];
}

/** A sheet of actions. It calls `onClose` before the chosen action. */
export function ActionMenu({actions, ...sheetProps}: ActionMenuProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(action => (
          <SettingsRow
            key={action.label}
            {...action}
            hasChevron={false}
            onPress={() => {
              sheetProps.onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
