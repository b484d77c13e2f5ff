import {memo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {StickyNote} from '../../../components/icons';
import {Sheet, useSheetDiscardGuard} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {TextField} from '../../../components/TextField';
import {useUpdateTask} from '../../../hooks/tasks/useUpdateTask';
import {MAX_NOTE_LENGTH, type DailyTask} from '../../../models/dailyTask';

interface NoteCardProps {
  task: DailyTask;
  lastNote: string | undefined;
}

/** The note of this task, or else the note from last time. A tap edits this task's note. */
export const NoteCard = memo(function NoteCardView({task, lastNote}: NoteCardProps): ReactElement {
  const {t} = useTranslation('session');
  const [isEditing, setIsEditing] = useState(false);
  const note = task.note ?? lastNote;
  return (
    <Card padding="none">
      <Pressable
        role="button"
        onPress={() => setIsEditing(true)}
        className="min-h-11 flex-row items-center gap-2.5 px-3.5 py-2 active:opacity-60">
        <Icon icon={StickyNote} size={18} color="accent" />
        <View className="flex-1">
          {task.note === undefined && lastNote !== undefined && (
            <Text variant="caption">{t('note.lastTime')}</Text>
          )}
          {note === undefined ? (
            <Text variant="label" color="accent">
              {t('note.add')}
            </Text>
          ) : (
            <Text variant="bodySmall">{note}</Text>
          )}
        </View>
      </Pressable>
      <Sheet isOpen={isEditing} title={t('note.title')} onClose={() => setIsEditing(false)}>
        <NoteForm task={task} lastNote={lastNote} onSaved={() => setIsEditing(false)} />
      </Sheet>
    </Card>
  );
});

function NoteForm({task, lastNote, onSaved}: NoteCardProps & {onSaved(): void}): ReactElement {
  const {t} = useTranslation('session');
  const updateTask = useUpdateTask();
  const initialText = task.note ?? lastNote ?? '';
  const [text, setText] = useState(initialText);
  useSheetDiscardGuard(text !== initialText);

  async function saveNote(): Promise<void> {
    if (await updateTask(task, currentTask => ({...currentTask, note: text.trim() || undefined}))) {
      onSaved();
    }
  }

  return (
    <>
      <TextField
        autoFocus
        multiline
        isLabelHidden
        label={t('note.title')}
        placeholder={t('note.placeholder')}
        hint={t('note.hint')}
        maxLength={MAX_NOTE_LENGTH}
        value={text}
        onChangeText={setText}
      />
      <Button label={t('note.save')} onPress={saveNote} />
    </>
  );
}
