import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../lib/toast';

/** Returns a function that awaits a storage write, shows a failure, and resolves to its success. */
export function useReportedWrite(): (write: Promise<unknown>) => Promise<boolean> {
  const {t} = useTranslation();
  return useCallback(
    async write => {
      try {
        await write;
        return true;
      } catch (error) {
        console.warn('Storage write failed', error);
        showToast({message: t('errors.saveFailed'), tone: 'error'});
        return false;
      }
    },
    [t],
  );
}
