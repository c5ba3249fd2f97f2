import { NotFoundScreen } from './NotFoundScreen';
import type { StackScreenDefinitions } from './screenDefinitions';

export const stackScreens: StackScreenDefinitions = {
  NotFound: { component: NotFoundScreen, link: '*' },
};
