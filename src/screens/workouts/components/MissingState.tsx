import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {Search} from '../../../components/icons';

/** Says that the subject of a screen no longer exists. */
export function MissingState({subject}: {subject: 'editor' | 'routine' | 'program'}): ReactElement {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={Search}
      title={t(`${subject}.missingTitle`)}
      message={t(`${subject}.missingMessage`)}>
      <Button label={t('actions.goBack')} variant="tinted" onPress={navigation.goBack} />
    </EmptyState>
  );
}
