import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

import { reportError } from '../../crashReports';
import type { Connectivity } from '../connectivity';

// `isInternetReachable` is ignored: it is false on a network that reaches only a local server.
const isOnline = (state: NetworkState) => state.isConnected !== false;

export const expoConnectivity: Connectivity = {
  subscribe(listener) {
    let isReadCurrent = false;
    const readState = () => {
      isReadCurrent = true;
      getNetworkStateAsync()
        .then((state) => isReadCurrent && listener(isOnline(state)))
        .catch(reportError);
    };

    const subscriptions = [
      addNetworkStateListener((state) => {
        isReadCurrent = false;
        listener(isOnline(state));
      }),
      // A suspended app may miss the event that ends an outage.
      AppState.addEventListener('change', (appState) => appState === 'active' && readState()),
    ];
    // expo-network sends no initial event.
    readState();

    return () => {
      isReadCurrent = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};
