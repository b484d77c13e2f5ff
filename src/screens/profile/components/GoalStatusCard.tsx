import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {Archive, ArchiveRestore, Trash, Trophy} from '../../../components/icons';
import {SettingsRow} from '../../../components/SettingsRow';
import type {GoalStatus} from '../../../hooks/goals/useGoalActions';

interface GoalStatusCardProps {
  isActive: boolean;
  onChangeStatus(status: GoalStatus): void;
  onDelete(): void;
}

export function GoalStatusCard({
  isActive,
  onChangeStatus,
  onDelete,
}: GoalStatusCardProps): ReactElement {
  const {t} = useTranslation(['profile', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Card padding="list">
      {isActive ? (
        <>
          <SettingsRow
            icon={Trophy}
            label={t('goals.markAchieved')}
            hasChevron={false}
            onPress={() => onChangeStatus('achieved')}
          />
          <SettingsRow
            icon={Archive}
            label={t('goals.archive')}
            hasChevron={false}
            onPress={() => onChangeStatus('archived')}
          />
        </>
      ) : (
        <SettingsRow
          icon={ArchiveRestore}
          label={t('goals.reactivate')}
          hasChevron={false}
          onPress={() => onChangeStatus('active')}
        />
      )}
      <SettingsRow
        icon={Trash}
        label={t('goals.delete')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('goals.deleteTitle')}
        message={t('goals.deleteMessage')}
        confirmLabel={t('common:actions.delete')}
        onCancel={() => setIsConfirming(false)}
        onConfirm={() => {
          setIsConfirming(false);
          onDelete();
        }}
      />
    </Card>
  );
}
