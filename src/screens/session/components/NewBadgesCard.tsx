import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {CelebrationIcon} from '../../../components/CelebrationIcon';
import {Award} from '../../../components/icons';
import {InsetRow} from '../../../components/InsetRow';
import {findBadgesEarnedIn} from '../../../domain/badges';
import type {WorkoutTotals} from '../../../domain/session/workoutTotals';
import {useBadges} from '../../../hooks/catalog/useBadges';
import {useStoreSelector} from '../../../hooks/store/useStoreSelector';

export function NewBadgesCard({period}: Pick<WorkoutTotals, 'period'>): ReactElement | null {
  const {t} = useTranslation('session');
  const userBadges = useStoreSelector(snapshot => snapshot.userBadges);
  const earnedCodes = period ? findBadgesEarnedIn(period, userBadges) : [];
  const badges = useBadges().badges.filter(({code}) => earnedCodes.includes(code));
  if (badges.length === 0) {
    return null;
  }
  return (
    <Card title={t('summary.badges')} className="gap-[7px]">
      {badges.map(({code, title, rule}) => (
        <InsetRow
          key={code}
          title={title}
          subtitle={rule}
          leading={<CelebrationIcon icon={Award} />}
        />
      ))}
    </Card>
  );
}
