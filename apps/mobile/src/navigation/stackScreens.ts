import { NotFoundScreen } from './NotFoundScreen';
import type { StackScreenDefinitions } from './screenDefinitions';
import { DealerProfileScreen } from '../features/account/DealerProfileScreen';
import { DeleteAccountScreen } from '../features/account/DeleteAccountScreen';
import { EditProfileScreen } from '../features/account/EditProfileScreen';
import { NotificationSettingsScreen } from '../features/account/NotificationSettingsScreen';
import { PrivacyScreen } from '../features/account/PrivacyScreen';

export const stackScreens: StackScreenDefinitions = {
  NotFound: { component: NotFoundScreen, link: '*' },
  EditProfile: { component: EditProfileScreen, link: 'profile/details' },
  DealerProfile: { component: DealerProfileScreen, link: 'profile/dealer' },
  NotificationSettings: { component: NotificationSettingsScreen, link: 'profile/notifications' },
  Privacy: { component: PrivacyScreen, link: 'profile/privacy' },
  DeleteAccount: { component: DeleteAccountScreen, link: 'profile/delete' },
};
