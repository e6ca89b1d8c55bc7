import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import Appearance from './src/components/Shell/Appearance';
import ErrorBoundary from './src/components/Shell/ErrorBoundary';
import StorageAlerts from './src/components/Shell/StorageAlerts';
import ToastProvider from './src/components/shared/ToastProvider';
import Navigation from './src/navigation/Navigation';
import StateProvider from './src/state/StateProvider';

/** `services` is everything outside JavaScript: index.js lists the real ones. */
const App = ({ services }) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <StateProvider services={services}>
        <Appearance>
          <ErrorBoundary>
            <ToastProvider>
              <Navigation />
              <StorageAlerts />
            </ToastProvider>
          </ErrorBoundary>
        </Appearance>
      </StateProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });

export default App;
