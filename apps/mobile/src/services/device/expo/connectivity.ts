import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { reportError } from '../../crashReports';
import type { Connectivity } from '../connectivity';

// `isInternetReachable` is ignored: it is false on a network that reaches only a local server.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    let needsInitialState = true;
    const subscription = addNetworkStateListener((state) => {
      needsInitialState = false;
      listener(isOnline(state));
    });
    // expo-network sends no initial event.
    getNetworkStateAsync()
      .then((state) => needsInitialState && listener(isOnline(state)))
      .catch(reportError);

    return () => {
      needsInitialState = false;
      subscription.remove();
    };
  },
};
