import type { PathConfig } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import type {
  DrawerParamList,
  DrawerScreenProps,
  StackParamList,
  StackScreenProps,
} from './routes';
import type { IconName } from '../components/ui/Icon';

/** The deep link's path, such as `listings/:listingId`. */
type Link = string | Pick<PathConfig<object>, 'path' | 'alias' | 'parse' | 'stringify'>;

export type StackScreenDefinitions = {
  [Name in Exclude<keyof StackParamList, 'Main'>]: {
    component: ComponentType<StackScreenProps<Name>>;
    link?: Link;
    options?: NativeStackNavigationOptions;
  };
};

export type DrawerItem = {
  label: string;
  icon: IconName;
  section: 'buying' | 'selling' | 'account';
  /** A hook that returns the number shown beside the label. */
  useBadgeCount?: () => number;
  /** A hook that hides the item by returning false. */
  useIsVisible?: () => boolean;
};

export type DrawerScreenDefinitions = {
  [Name in keyof DrawerParamList]: DrawerItem & {
    component: ComponentType<DrawerScreenProps<Name>>;
    link: Link;
  };
};
