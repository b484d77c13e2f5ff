import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {useWorkoutLabels} from '../../hooks/workouts/useWorkoutLabels';
import type {ProgramSession} from '../../models/program';
import {Icon} from '../Icon';
import {ChevronDown, ChevronUp} from '../icons';
import {Tag} from '../Tag';
import {Text} from '../Text';
import {TaskTemplateList} from './TaskTemplateList';

/** One session of a program week. The first one starts expanded. */
export function ProgramSessionItem({
  session,
  index,
}: {
  session: ProgramSession;
  index: number;
}): ReactElement {
  const {t} = useTranslation('workouts');
  const {formatSize} = useWorkoutLabels();
  const [isExpanded, setIsExpanded] = useState(index === 0);
  return (
    <View className="border-t border-border">
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="min-h-[60px] flex-row items-center gap-2.5 py-2 active:opacity-60">
        <Tag label={t('program.sessionNumber', {number: index + 1})} tone="accent" />
        <View className="flex-1">
          <Text variant="rowTitle">{session.name}</Text>
          <Text variant="secondary">{formatSize(session.tasks)}</Text>
        </View>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={18} color="textSecondary" />
      </Pressable>
      {isExpanded && (
        <View className="pb-3">
          <TaskTemplateList tasks={session.tasks} />
        </View>
      )}
    </View>
  );
}
