import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK } from '../../dev/addresses';

/** Different loopback ports that nothing listens on. */
export async function freePorts(count: number) {
  const probes = Array.from({ length: count }, () =>
    createServer().listen(0, LOOPBACK),
  );
  await Promise.all(probes.map(probe => once(probe, 'listening')));
  const ports = probes.map(probe => (probe.address() as AddressInfo).port);
  await Promise.all(probes.map(probe => once(probe.close(), 'close')));
  return ports;
}
