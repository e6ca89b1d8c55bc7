import NetInfo from '@react-native-community/netinfo';

// The reachability probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity = {
  // An unknown state counts as online: the request itself will tell.
  subscribe: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
