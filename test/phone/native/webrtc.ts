// The native half of react-native-webrtc's connections. Two of them find each other by their descriptions.
import { randomUUID } from 'node:crypto';
import { DeviceEventEmitter } from 'react-native';
import { spies } from './system';
import { trackKey, trackMethods, tracks } from './tracks';

export const connections = new Map();

const emit = (name: string, event: object) =>
  setImmediate(() => DeviceEventEmitter.emit(name, event));

const PARAMETERS = { codecs: [], headerExtensions: [], rtcp: {} };

function addTransceiver(pcId: number, kind: string, direction: string) {
  const part = () => ({ peerConnectionId: pcId, id: randomUUID() });
  const transceiver = {
    ...part(),
    direction,
    sender: {
      ...part(),
      rtpParameters: { ...PARAMETERS, encodings: [{ active: true }] },
    },
    receiver: {
      ...part(),
      rtpParameters: PARAMETERS,
      track: { ...part(), kind, remote: true, enabled: true },
    },
  };
  const transceiverOrder = connections.get(pcId).transceivers.push(transceiver);
  return { transceiverOrder, transceiver };
}

const transceiverOf = (pcId: number, senderId: string) =>
  connections
    .get(pcId)
    .transceivers.find(({ sender }) => sender.id === senderId);

const describe = (type: string) => async (pcId: number) => ({
  sdpInfo: { type, sdp: `v=0\r\no=- ${pcId} 1 IN IP4 127.0.0.1\r\n` },
  transceiversInfo: [],
});

const channelInfo = (pcId: number, label: string, readyState: string) => ({
  peerConnectionId: pcId,
  reactTag: `${pcId}/${label}`,
  label,
  readyState,
});

function connect(offerer: number, answerer: number) {
  for (const pcId of [offerer, answerer]) {
    emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
  }
  for (const label of connections.get(offerer).unopened.splice(0)) {
    emit('dataChannelStateChanged', {
      reactTag: `${offerer}/${label}`,
      state: 'open',
    });
    emit('peerConnectionDidOpenDataChannel', {
      pcId: answerer,
      dataChannel: channelInfo(answerer, label, 'open'),
    });
  }
}

const WebRTCModule = {
  ...spies('peerConnectionDispose'),
  ...trackMethods,
  peerConnectionInit: (_, pcId) =>
    !!connections.set(pcId, { transceivers: [], unopened: [] }),
  peerConnectionAddTransceiver: (pcId, { type, init }) =>
    addTransceiver(pcId, type, init.direction),
  peerConnectionCreateOffer: describe('offer'),
  peerConnectionCreateAnswer: describe('answer'),
  async peerConnectionSetLocalDescription(pcId, sdp) {
    const candidate = { candidate: 'candidate:1', sdpMid: '0' };
    emit('peerConnectionGotICECandidate', { pcId, sdp, candidate });
    return { sdpInfo: sdp, transceiversInfo: [] };
  },
  async peerConnectionSetRemoteDescription(pcId, sdpInfo) {
    const connection = Object.assign(connections.get(pcId), {
      sdpInfo,
      peer: Number(/o=- (\d+)/.exec(sdpInfo.sdp)[1]),
    });
    const newTransceivers = connection.transceivers.length
      ? []
      : ['audio', 'video'].map(kind => addTransceiver(pcId, kind, 'recvonly'));
    for (const { receiver } of connection.transceivers) {
      tracks.set(trackKey(pcId, receiver.track.id), receiver.track);
    }
    if (sdpInfo.type === 'answer') {
      connect(pcId, connection.peer);
    }
    return { sdpInfo, newTransceivers, transceiversInfo: [] };
  },
  peerConnectionAddICECandidate: async pcId => connections.get(pcId).sdpInfo,
  peerConnectionGetStats: async () => '[]',
  peerConnectionClose(pcId) {
    for (const { receiver } of connections.get(pcId).transceivers) {
      tracks.delete(trackKey(pcId, receiver.track.id));
    }
    connections.delete(pcId);
    emit('peerConnectionStateChanged', { pcId, connectionState: 'closed' });
    emit('peerConnectionSignalingStateChanged', {
      pcId,
      signalingState: 'closed',
    });
  },
  transceiverSetDirection: async (pcId, senderId, direction) =>
    (transceiverOf(pcId, senderId).direction = direction),
  senderReplaceTrack: async (pcId, senderId, trackId) =>
    (transceiverOf(pcId, senderId).sentTrackId = trackId),
  senderSetParameters: async (pcId, senderId, parameters) =>
    (transceiverOf(pcId, senderId).sender.rtpParameters = parameters),
  createDataChannel(pcId, label) {
    connections.get(pcId).unopened.push(label);
    return channelInfo(pcId, label, 'connecting');
  },
  dataChannelSend: (pcId, tag, data, type) =>
    emit('dataChannelReceiveMessage', {
      reactTag: tag.replace(/^\d+/, connections.get(pcId)?.peer),
      data,
      type,
    }),
};

export const modules = { WebRTCModule };

// The library logs its every step.
const { log } = console;
console.log = (...parts) => /rn-webrtc/.test(parts[0]) || log(...parts);
