import { subscribeToResyncs } from '../lib/firestore';
import { subscribeToFailedListenerCount } from '../lib/listener-recovery';
import { subscribeToCallFailures } from '../services/command.service';
import { probeServer, resetConnection } from '../services/connection.service';
import { listenToForegroundState, listenToNetworkState } from '../services/device.service';
import { useConnectionStore } from '../store/connection.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';
import { ConnectionMonitor } from './connection-monitor';

export function startConnectionSync(session: Session): Unsubscribe {
  const monitor = new ConnectionMonitor({
    probeServer: () => probeServer(session),
    resetConnection,
    onStatus: (status) => {
      if (status !== useConnectionStore.getState().status) useConnectionStore.setState({ status });
    },
  });
  monitor.start();

  return combineUnsubscribes([
    listenToNetworkState((hasNetwork) => monitor.setHasNetwork(hasNetwork)),
    listenToForegroundState((isForeground) => monitor.setIsForeground(isForeground)),
    subscribeToFailedListenerCount((count) => monitor.setHasFailedListeners(count > 0)),
    subscribeToResyncs(() => monitor.handleServerResponse()),
    subscribeToCallFailures(() => monitor.checkConnection()),
    () => monitor.stop(),
    () => useConnectionStore.setState(useConnectionStore.getInitialState()),
  ]);
}
