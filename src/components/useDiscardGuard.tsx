import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useRef, useState, type ReactElement} from 'react';
import {DiscardDialog} from './DiscardDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Lets later navigation remove the screen without the question. Call it after a save. */
  allowLeaving(): void;
}

/** Asks before the back button or gesture removes a screen that has unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({data}) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return {
    discardDialog: (
      <DiscardDialog
        isOpen={blockedAction !== null}
        onDiscard={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
