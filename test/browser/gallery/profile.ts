import type {UserSeed} from '../../../dev/seed/seedUser';
import {addDays} from '../../../src/domain/dates';
import type {Scene} from '../support/scene';

const USER: UserSeed = {
  historyWeekCount: 8,
  isPro: true,
  records: ({today}) => ({
    goals: [
      {
        id: 'a',
        type: 'strength',
        exerciseId: 'back_squat',
        targetValue: 120,
        startDate: today,
        active: true,
      },
      {
        id: 'b',
        type: 'muscle',
        targetValue: 60,
        targetDate: addDays(today, 80),
        startDate: today,
        active: true,
      },
      {id: 'c', type: 'cardio', targetValue: 90, startDate: today, active: false, achievedAt: 1},
    ],
    notificationSlots: [
      ...[1, 3, 5].map(weekday => ({
        id: `evening-${weekday}`,
        weekday,
        time: '18:00',
        enabled: true,
      })),
      {id: 'morning', weekday: 1, time: '07:30', enabled: true},
    ],
  }),
};

/** Returns a scene that opens the Profile tab and presses `buttonNames` in turn. */
function createScene(name: string, buttonNames: (string | RegExp)[], user = USER): Scene {
  return {
    name,
    user,
    async prepare(app) {
      await app.page.getByRole('tab', {name: 'Profile'}).click();
      for (const buttonName of buttonNames) {
        await app.pressButton(buttonName);
      }
    },
  };
}

export const scenes: Scene[] = [
  createScene('tab', []),
  createScene('tab-new-user', [], {profile: {displayName: undefined}}),
  createScene('edit', ['Edit profile']),
  createScene('training', ['Equipment and schedule'], {}),
  createScene('discard', ['Equipment and schedule', 'Increase Session length', 'Back'], {}),
  createScene('goal-achieved', [/Back squat/, 'Mark as achieved']),
  createScene('workout-settings', ['Rest and bar weight'], {}),
  createScene('goal-editor', [/Back squat/]),
  createScene('goal-date', ['Add a goal', /Target date/], {}),
  createScene('past-goals', ['Past goals']),
  createScene('reminders-empty', ['Reminders'], {}),
  createScene('reminders-blocked', ['Reminders']),
  createScene('reminders-sheet', ['Reminders', 'Open settings', /Friday at/]),
  createScene('appearance', ['Appearance'], {}),
  createScene('about', ['About'], {}),
  createScene('privacy', ['About', 'Privacy policy'], {}),
  createScene('license', ['About', 'Licences', /google-fonts/], {}),
];
