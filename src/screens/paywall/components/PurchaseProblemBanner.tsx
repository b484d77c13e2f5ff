import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import type {PurchaseProblem} from '../../../hooks/entitlement/usePurchaseFlow';
import {useStoreName} from '../useStoreName';

export function PurchaseProblemBanner({problem}: {problem: PurchaseProblem}): ReactElement {
  const {t} = useTranslation('paywall');
  const store = useStoreName();
  const isFailure = problem === 'purchaseFailed' || problem === 'restoreFailed';
  return (
    <Banner tone={isFailure ? 'danger' : 'warning'} message={t(`problems.${problem}`, {store})} />
  );
}
