import type { DrawerScreenDefinitions } from './screenDefinitions';
import { HomeScreen } from '../features/home/HomeScreen';

/** The drawer lists each section's screens in this order. */
export const drawerScreens: DrawerScreenDefinitions = {
  Home: { component: HomeScreen, link: '', label: 'Home', icon: 'home-outline', section: 'buying' },
};
