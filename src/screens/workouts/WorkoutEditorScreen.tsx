import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Screen} from '../../components/Screen';
import {useStore} from '../../contexts/StoreContext';
import type {RootScreenProps} from '../../navigation/types';
import {MissingState} from './components/MissingState';
import {WorkoutEditor} from './editor/WorkoutEditor';

export function WorkoutEditorScreen({route}: RootScreenProps<'WorkoutEditor'>): ReactElement {
  const {t} = useTranslation('workouts');
  const store = useStore();
  const workoutId = route.params?.workoutId;
  // Read once, so that a deletion on another device does not discard the edits in progress.
  const [workout] = useState(() => store.getSnapshot().workouts.find(({id}) => id === workoutId));

  if (workoutId !== undefined && !workout) {
    return (
      <Screen title={t('editor.editTitle')}>
        <Card>
          <MissingState subject="editor" />
        </Card>
      </Screen>
    );
  }
  return <WorkoutEditor workout={workout} />;
}
