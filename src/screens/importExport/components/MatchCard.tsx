import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ExerciseRow} from '../../../components/exercises/ExerciseRow';
import {IconButton} from '../../../components/IconButton';
import {Unlink} from '../../../components/icons';
import {Tag} from '../../../components/Tag';
import {Text} from '../../../components/Text';
import type {PlannedExercise} from '../../../domain/import/importPlan';
import {PagedRows} from './PagedRows';

interface MatchCardProps {
  kind: 'matched' | 'custom';
  matches: readonly PlannedExercise[];
  onChange(match: PlannedExercise): void;
  onUnmatch(match: PlannedExercise): void;
}

export function MatchCard({
  kind,
  matches,
  onChange,
  onUnmatch,
}: MatchCardProps): ReactElement | null {
  const {t} = useTranslation('importExport');
  if (matches.length === 0) {
    return null;
  }

  function renderRow(match: PlannedExercise): ReactElement {
    const {key, name, exercise, customExerciseId, setCount} = match;
    const sets = t('setCount', {count: setCount});
    const canUnmatch = exercise !== undefined && exercise.id !== customExerciseId;
    return (
      <ExerciseRow
        key={key}
        exerciseId={exercise?.id ?? customExerciseId}
        name={exercise?.name ?? name}
        subtitle={exercise ? t('matches.matchedRow', {name, sets}) : sets}
        accessibilityLabel={
          exercise
            ? t('matches.changeLabel', {name, exerciseName: exercise.name})
            : t('matches.matchLabel', {name})
        }
        hasChevron={!canUnmatch}
        trailing={
          canUnmatch && (
            <IconButton
              icon={Unlink}
              variant="plain"
              accessibilityLabel={t('matches.unmatchLabel', {name})}
              onPress={() => onUnmatch(match)}
            />
          )
        }
        onPress={() => onChange(match)}
      />
    );
  }

  return (
    <Card
      title={t(`matches.${kind}.title`)}
      action={
        <Tag label={String(matches.length)} tone={kind === 'matched' ? 'success' : 'accent'} />
      }
      className="gap-1">
      <Text variant="secondary" className="mb-1.5">
        {t(`matches.${kind}.message`)}
      </Text>
      <PagedRows items={matches} initialCount={6} renderRow={renderRow} />
    </Card>
  );
}
