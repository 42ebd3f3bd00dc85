import { iceServersFor, type RelaySettings } from '../../backend/calls/relay';
import { createPeer } from '../../backend/recording/capture/peer';
import type { IceServer } from '../../core/peer/rtc';
import { pause } from '../../core/serial';

const TIMEOUT_MS = 8000;

async function grantsAddress(iceServers: IceServer[]) {
  const peer = createPeer({ iceServers, iceTransportPolicy: 'relay' });
  let granted = false;
  peer.onIceCandidate.subscribe(found => {
    granted ||= !!found?.candidate.includes('typ relay');
  });
  peer.addTransceiver('audio', { direction: 'recvonly' });
  await Promise.race([
    peer.setLocalDescription(await peer.createOffer()),
    pause(TIMEOUT_MS),
  ]);
  await peer.close();
  return granted;
}

/** Asks each TURN address for a relay, with the credentials that a call would get. */
export async function checkRelay(settings: RelaySettings) {
  const servers = iceServersFor('check', settings);
  const stun = servers.filter(server => !server.credential);
  const relays = servers.filter(server => server.credential);
  if (relays.length === 0) {
    throw new Error(
      'ICE_URLS has no turn: address, so calls behind strict firewalls and recordings will fail.',
    );
  }
  const granted = await Promise.all(
    relays.map(relay => grantsAddress([...stun, relay])),
  );
  const silent = relays
    .filter((_, index) => !granted[index])
    .flatMap(relay => relay.urls);
  if (silent.length > 0) {
    throw new Error(
      `No relay from ${silent.join(', ')}. Check TURN_SECRET and the firewall.`,
    );
  }
  return 'every TURN address grants a relay';
}
