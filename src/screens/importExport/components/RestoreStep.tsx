import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {ArchiveRestore, Plus, ShieldCheck, UserRound} from '../../../components/icons';
import {formatLocalDate} from '../../../domain/dates';
import type {Backup} from '../../../domain/import/backup';
import {useFormatters} from '../../../hooks/useFormatters';
import {DetailLine} from './DetailLine';
import {FigureRow} from './FigureRow';
import {TransferStepScreen} from './TransferStepScreen';

interface RestoreStepProps {
  backup: Backup;
  onRestore(): void;
  onBack(): void;
}

export function RestoreStep({backup, onRestore, onBack}: RestoreStepProps): ReactElement {
  const {t} = useTranslation('importExport');
  const {formatDate} = useFormatters();
  const {dailyTasks, workouts, enrollments} = backup.records;
  const date = formatDate(formatLocalDate(new Date(backup.exportedAt)), 'withYear');
  const setCount = dailyTasks.reduce((count, {setLogs}) => count + setLogs.length, 0);

  return (
    <TransferStepScreen
      title={t('restore.title')}
      onBack={onBack}
      footer={<Button label={t('restore.confirm')} onPress={onRestore} />}>
      <Card className="gap-3">
        <EmptyState icon={ArchiveRestore} title={t('restore.savedOn', {date})} />
        <FigureRow
          counts={[
            ['sets', setCount],
            ['workouts', workouts.length],
            ['programs', enrollments.length],
          ]}
        />
        <DetailLine icon={Plus} text={t('restore.effects.adds')} />
        <DetailLine icon={ShieldCheck} text={t('restore.effects.keeps')} />
        <DetailLine icon={UserRound} text={t('restore.effects.replaces')} />
      </Card>
    </TransferStepScreen>
  );
}
