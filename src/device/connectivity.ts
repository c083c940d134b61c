import NetInfo from '@react-native-community/netinfo';

/** Calls `listener` when the connection comes or goes. It only prompts a sync: no request is ever refused by it. */
export function subscribeToConnectivity(serverUrl: string, listener: () => void): () => void {
  // The defaults probe a Google address and accept only status 204.
  NetInfo.configure({ reachabilityUrl: `${serverUrl}/health`, reachabilityTest: async (response) => response.ok });

  let wasReachable: boolean | null = null;
  // NetInfo also reports every change of signal strength.
  return NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable !== wasReachable) listener();
    wasReachable = isInternetReachable;
  });
}
