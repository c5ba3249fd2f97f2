import type { DrawerScreenDefinitions } from './screenDefinitions';
import { ProfileScreen } from '../features/account/ProfileScreen';
import { HomeScreen } from '../features/home/HomeScreen';

/** The drawer lists each section's screens in this order. */
export const drawerScreens: DrawerScreenDefinitions = {
  Home: { component: HomeScreen, link: '', label: 'Home', icon: 'home-outline', section: 'buying' },
  Profile: {
    component: ProfileScreen,
    link: 'profile',
    label: 'Profile',
    icon: 'person-outline',
    section: 'account',
  },
};
