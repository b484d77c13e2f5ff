import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {listBlockWeeks} from '../../domain/workouts/programWeeks';
import type {ProgramPlan} from '../../models/program';
import {Card} from '../Card';
import {Chip, ChipRow} from '../Chip';
import {Text} from '../Text';
import {ProgramSessionItem} from './ProgramSessionItem';

interface ProgramPlanViewProps {
  plan: ProgramPlan;
  /** The 1-based week whose block is selected at first. */
  initialWeekNumber?: number;
}

/** A card with one chip per block of weeks, and the sessions of the selected block. */
export const ProgramPlanView = memo(function ProgramPlanCard({
  plan,
  initialWeekNumber = 1,
}: ProgramPlanViewProps): ReactElement {
  const {t} = useTranslation('workouts');
  const [weekNumber, setWeekNumber] = useState(initialWeekNumber);
  const blocks = listBlockWeeks(plan);
  const selected = blocks.find(({lastWeek}) => weekNumber <= lastWeek) ?? blocks[0];
  return (
    <Card
      title={t('program.plan')}
      action={
        <Text variant="secondary" className="shrink text-right">
          {selected?.block.name}
        </Text>
      }
      className="gap-1.5 pb-1">
      <ChipRow isWrapping>
        {blocks.map(({firstWeek, lastWeek}) => (
          <Chip
            key={firstWeek}
            role="radio"
            label={t(firstWeek === lastWeek ? 'program.week' : 'program.weekRange', {
              firstWeek,
              lastWeek,
            })}
            isSelected={firstWeek === selected?.firstWeek}
            onPress={() => setWeekNumber(firstWeek)}
          />
        ))}
      </ChipRow>
      <View>
        {selected?.block.sessions.map((session, index) => (
          <ProgramSessionItem key={index} session={session} index={index} />
        ))}
      </View>
    </Card>
  );
});
