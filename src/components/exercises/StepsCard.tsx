import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../Button';
import {Card} from '../Card';
import {Text} from '../Text';
import type {Exercise} from '../../models/exercise';
import {StepList} from './StepList';

interface StepsCardProps {
  exercise: Exercise;
  onEdit(): void;
}

export function StepsCard({exercise, onEdit}: StepsCardProps): ReactElement | null {
  const {t} = useTranslation('exercises');
  const steps = exercise.instructions.split('\n').filter(line => line.trim() !== '');
  if (steps.length === 0 && !exercise.isCustom) {
    return null;
  }
  return (
    <Card title={t('detail.steps')} className="gap-2.5">
      {steps.length > 0 ? (
        <StepList steps={steps} />
      ) : (
        <>
          <Text color="textSecondary">{t('detail.noSteps')}</Text>
          <Button label={t('detail.addSteps')} variant="tinted" size="medium" onPress={onEdit} />
        </>
      )}
    </Card>
  );
}
