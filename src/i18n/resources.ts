import account from './locales/en/account.json';
import coach from './locales/en/coach.json';
import common from './locales/en/common.json';
import exercises from './locales/en/exercises.json';
import health from './locales/en/health.json';
import history from './locales/en/history.json';
import importExport from './locales/en/importExport.json';
import learn from './locales/en/learn.json';
import legal from './locales/en/legal.json';
import onboarding from './locales/en/onboarding.json';
import paywall from './locales/en/paywall.json';
import profile from './locales/en/profile.json';
import progress from './locales/en/progress.json';
import session from './locales/en/session.json';
import today from './locales/en/today.json';
import training from './locales/en/training.json';
import workouts from './locales/en/workouts.json';

/** The English text, one namespace per area. */
export const resources = {
  account,
  coach,
  common,
  exercises,
  health,
  history,
  importExport,
  learn,
  legal,
  onboarding,
  paywall,
  profile,
  progress,
  session,
  today,
  training,
  workouts,
};
