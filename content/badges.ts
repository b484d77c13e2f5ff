import type {Badge} from '../src/models/badge';

export const badges: Badge[] = [
  {code: 'first_task', title: 'First tick', rule: 'Finish your first task.'},
  {code: 'streak_7', title: '7-day streak', rule: 'Finish a task 7 days in a row.'},
  {code: 'streak_30', title: '30-day streak', rule: 'Finish a task 30 days in a row.'},
  {code: 'tasks_100', title: '100 tasks', rule: 'Finish 100 tasks.'},
  {
    code: 'program_completed',
    title: 'Program finisher',
    rule: 'Follow a program to its last session.',
  },
];
