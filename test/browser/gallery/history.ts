import type {Scene} from '../support/scene';

export const scenes: Scene[] = [
  {
    name: 'month',
    user: {historyWeekCount: 8},
    today: '2026-12-17',
    async prepare(app) {
      await app.navigate('History');
      await app.page
        .getByRole('checkbox', {name: /trained/})
        .first()
        .waitFor();
    },
  },
  {
    name: 'empty',
    user: {},
    async prepare(app) {
      await app.navigate('History');
      await app.page.getByText(/Nothing logged in/).waitFor();
    },
  },
  {
    name: 'exercise',
    user: {historyWeekCount: 10},
    async prepare(app) {
      await app.navigate('ExerciseHistory', {exerciseId: 'bench_press'});
      await app.page.getByText('Heaviest weight').waitFor();
    },
  },
  {
    name: 'exercise-empty',
    user: {},
    async prepare(app) {
      await app.navigate('ExerciseHistory', {exerciseId: 'bench_press'});
      await app.page.getByText('No history yet').waitFor();
    },
  },
];
