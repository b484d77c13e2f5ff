import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {EmptyState} from '../../../components/EmptyState';
import {CalendarDays, CircleCheck, FileText, Scale} from '../../../components/icons';
import {Text} from '../../../components/Text';
import type {ImportPlan} from '../../../domain/import/importPlan';
import type {ImportDraft} from '../../../hooks/importExport/importDraft';
import {useFormatters} from '../../../hooks/useFormatters';
import {DetailLine} from './DetailLine';
import {FigureRow} from './FigureRow';

export function ImportSummaryCard({
  draft,
  plan,
}: {
  draft: ImportDraft;
  plan: ImportPlan;
}): ReactElement {
  const {t} = useTranslation('importExport');
  const {formatDate} = useFormatters();
  const {sourceApp, usesDefaultUnits} = draft.parsedExport;

  if (!plan.dateRange) {
    const reason = plan.existingSetCount > 0 ? 'upToDate' : 'noWorkouts';
    return (
      <Card>
        <EmptyState
          icon={reason === 'upToDate' ? CircleCheck : FileText}
          title={t(`preview.${reason}.title`)}
          message={t(`preview.${reason}.message`)}
        />
      </Card>
    );
  }
  const startDate = formatDate(plan.dateRange.startDate, 'withYear');
  const endDate = formatDate(plan.dateRange.endDate, 'withYear');
  return (
    <Card className="gap-2.5">
      <View>
        <Text variant="headline" role="heading">
          {t('preview.source', {app: t(`sourceApps.${sourceApp}`)})}
        </Text>
        <Text variant="secondary" numberOfLines={1} ellipsizeMode="middle">
          {draft.file.name}
        </Text>
      </View>
      <FigureRow
        counts={[
          ['workouts', plan.workoutCount],
          ['sets', plan.setCount],
          ['exercises', plan.exercises.length],
        ]}
      />
      <DetailLine
        icon={CalendarDays}
        text={startDate === endDate ? startDate : t('preview.dateRange', {startDate, endDate})}
      />
      {usesDefaultUnits && (
        <DetailLine icon={Scale} text={t(`preview.units.${draft.unitSystem}`)} />
      )}
      {plan.existingSetCount > 0 && (
        <DetailLine
          icon={CircleCheck}
          text={t('preview.existing', {count: plan.existingSetCount})}
        />
      )}
    </Card>
  );
}
