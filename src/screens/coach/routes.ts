import type {ScreenLoader, StackRoute} from '../../navigation/types';

export const getCoachTab: ScreenLoader = () => require('./CoachScreen').CoachScreen;

export const coachRoutes: StackRoute[] = [
  {
    name: 'GenerateProgram',
    getComponent: () => require('./GenerateProgramScreen').GenerateProgramScreen,
  },
];
