import { HEARTBEAT_MS, RECONNECT_LIMIT_MS } from '../../../core/calls/limits';
import type { Unsubscribe } from '../../../core/fields';
import type { Mesh, Peer } from '../../../core/peer/mesh';
import type { CallSeat } from '../../types/call';
import { device } from '../environment';
import { reconnectNow } from '../network';
import { sendHeartbeat } from './sessionDocuments';

/** A heartbeat that is not confirmed in this time means that the server is out of reach. */
const ANSWER_LIMIT_MS = 5000;
const REDIAL_MS = 6000;

interface Listener {
  onReconnecting(reconnecting: boolean): void;
  onGiveUp(): void;
}

const countLinks = (peers: Peer[]) => ({
  connected: peers.filter(peer => peer.state === 'connected').length,
  interrupted: peers.filter(peer => peer.state === 'interrupted').length,
});

/**
 * Sends heartbeats, and tells this device's own loss of connection from someone else's:
 * it is cut off if the server is silent, and it has no network or reaches no peer either.
 */
export function keepLifeline(
  seat: CallSeat,
  mesh: Mesh,
  listener: Listener,
): Unsubscribe {
  let online = true;
  let serverAnswers = true;
  let cutOff = false;
  let links = countLinks(mesh.peers.get());
  let stopped = false;
  let overdue: ReturnType<typeof setTimeout> | undefined;
  let giveUp: ReturnType<typeof setTimeout> | undefined;

  function review() {
    // The system can be wrong about being offline, so an answer from the server overrules it.
    const now = !serverAnswers && (!online || links.connected === 0);
    if (stopped || now === cutOff) {
      return;
    }
    cutOff = now;
    clearTimeout(giveUp);
    if (cutOff) {
      giveUp = setTimeout(listener.onGiveUp, RECONNECT_LIMIT_MS);
    } else {
      mesh.forEachLink(link => link.retryNow());
    }
    listener.onReconnecting(cutOff);
  }

  async function beat() {
    if (overdue) {
      return;
    }
    overdue = setTimeout(() => {
      serverAnswers = false;
      review();
    }, ANSWER_LIMIT_MS);
    // A refusal is an answer too. The session's listener tells why the seat is gone.
    await Promise.allSettled([sendHeartbeat(seat)]);
    clearTimeout(overdue);
    overdue = undefined;
    serverAnswers = true;
    review();
  }

  const timers = [
    setInterval(beat, HEARTBEAT_MS),
    setInterval(() => cutOff && online && reconnectNow(), REDIAL_MS),
  ];
  const stopNetwork = device().watchOnline(now => {
    online = now;
    serverAnswers &&= online;
    review();
    if (!serverAnswers) {
      void beat();
    }
  });
  const stopPeers = mesh.peers.subscribe(peers => {
    const before = links;
    links = countLinks(peers);
    if (links.interrupted > before.interrupted) {
      void beat();
    } else if (links.connected > before.connected && cutOff) {
      // After a cut that the system never noticed, a peer's return is the first sign of a network.
      void reconnectNow();
    }
    review();
  });

  return () => {
    stopped = true;
    timers.forEach(timer => clearInterval(timer));
    clearTimeout(overdue);
    clearTimeout(giveUp);
    stopNetwork();
    stopPeers();
  };
}
