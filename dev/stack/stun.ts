import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import type { StandIn } from './standIns';

const BINDING_REQUEST = 0x0001;
const BINDING_SUCCESS = 0x0101;
const XOR_MAPPED_ADDRESS = 0x0020;
const HEADER_BYTES = 20;
const IPV4 = 1;

/** Tells a peer its own address (RFC 8489), so that local calls need no outside STUN server. */
export const startStun: StandIn = async ({ ports, bind }) => {
  const socket = createSocket('udp4', (request, sender) => {
    if (
      request.length < HEADER_BYTES ||
      request.readUInt16BE(0) !== BINDING_REQUEST
    ) {
      return;
    }
    const reply = Buffer.alloc(HEADER_BYTES + 12);
    request.copy(reply, 0, 0, HEADER_BYTES);
    reply.writeUInt16BE(BINDING_SUCCESS, 0);
    reply.writeUInt16BE(12, 2);
    reply.writeUInt16BE(XOR_MAPPED_ADDRESS, 20);
    reply.writeUInt16BE(8, 22);
    reply.writeUInt16BE(IPV4, 24);
    // Port and address are masked with the request's magic cookie, at offset 4.
    reply.writeUInt16BE(sender.port ^ request.readUInt16BE(4), 26);
    sender.address
      .split('.')
      .forEach((part, index) =>
        reply.writeUInt8(Number(part) ^ request[4 + index], 28 + index),
      );
    socket.send(reply, sender.port, sender.address);
  });
  await once(socket.bind(ports.stun, bind), 'listening');
  return () => socket.close();
};
