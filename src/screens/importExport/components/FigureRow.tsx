import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StatTiles} from '../../../components/StatTiles';

type FigureName = 'workouts' | 'sets' | 'exercises' | 'programs';

export function FigureRow({
  counts,
}: {
  counts: readonly (readonly [FigureName, number])[];
}): ReactElement {
  const {t} = useTranslation('importExport');
  const stats = counts.map(([name, count]) => ({
    value: t('figures.value', {count}),
    label: t(`figures.${name}`, {count}),
  }));
  return <StatTiles stats={stats} />;
}
