import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {CatalogLoadState} from '../../components/CatalogLoadState';
import {Screen} from '../../components/Screen';
import {useRoutineLibrary} from '../../hooks/workouts/useRoutineLibrary';
import type {RootScreenProps} from '../../navigation/types';
import {MissingState} from './components/MissingState';
import {RoutineActions} from './components/RoutineActions';
import {RoutineCards} from './components/RoutineCards';

export function RoutineDetailScreen({route}: RootScreenProps<'RoutineDetail'>): ReactElement {
  const {t} = useTranslation('workouts');
  const {routines, ...state} = useRoutineLibrary();
  const isReady = state.status === 'ready';
  const routine = isReady ? routines.find(({id}) => id === route.params.routineId) : undefined;
  return (
    <Screen title={t('routine.title')} footer={routine && <RoutineActions routine={routine} />}>
      {routine ? (
        <RoutineCards routine={routine} />
      ) : (
        <Card>
          <CatalogLoadState
            state={state}
            offlineMessage={t('library.offline')}
            errorMessage={t('library.error')}
          />
          {isReady && <MissingState subject="routine" />}
        </Card>
      )}
    </Screen>
  );
}
