import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useDiscardGuard} from '../../components/useDiscardGuard';

interface SaveAndLeave {
  discardDialog: ReactElement;
  /** Goes back if `save` resolves to true. Otherwise the screen keeps what was typed. */
  leaveAfter(save: Promise<boolean>): Promise<void>;
}

/** The exits of an editor screen: a guarded back button, and leaving after a save. */
export function useSaveAndLeave(hasUnsavedChanges: boolean): SaveAndLeave {
  const navigation = useNavigation();
  const {discardDialog, allowLeaving} = useDiscardGuard(hasUnsavedChanges);
  return {
    discardDialog,
    async leaveAfter(save) {
      if ((await save) && navigation.isFocused()) {
        allowLeaving();
        navigation.goBack();
      }
    },
  };
}
