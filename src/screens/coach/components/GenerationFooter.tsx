import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {OfflineNotice} from '../../../components/OfflineNotice';
import {Text} from '../../../components/Text';
import type {CoachFailure} from '../../../hooks/coach/useCoachRequest';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {DAILY_GENERATION_LIMIT, type CoachStatus} from '../../../models/coach';

interface GenerationFooterProps {
  status: CoachStatus | undefined;
  failure: CoachFailure | undefined;
  /** Shown here because the field may be scrolled out of view. */
  fieldError?: string;
  /** The buttons. */
  children: ReactNode;
}

export function GenerationFooter({
  status,
  failure,
  fieldError,
  children,
}: GenerationFooterProps): ReactElement {
  const {t} = useTranslation('coach');
  const isOnline = useIsOnline();
  const limit = DAILY_GENERATION_LIMIT;
  const count = status?.remainingGenerationCount;
  const problem =
    fieldError ?? (failure && count !== 0 ? t(`generate.failure.${failure}`, {limit}) : undefined);
  return (
    <>
      <OfflineNotice message={t('generate.offline')} />
      {isOnline && problem !== undefined && <Banner tone="danger" message={problem} />}
      {children}
      {count !== undefined && (
        <Text variant="secondary" className="text-center" maxFontSizeMultiplier={1.4}>
          {count === 0
            ? t('generate.failure.quota_exceeded', {limit})
            : t('generate.remaining', {remaining: count, limit})}
        </Text>
      )}
    </>
  );
}
