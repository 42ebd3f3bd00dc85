import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';
import { LOOPBACK } from '../../dev/addresses';
import { findProgram, SetupProblem } from '../../dev/stack/prerequisites';
import { relayFile } from '../../dev/stack/relay';
import { currentStack } from '../../dev/stack/stack';
import { freePorts } from './ports';
import { until } from './until';

async function accepts(port: number) {
  const socket = connect(port, LOOPBACK);
  await once(socket, 'connect');
  return socket.destroy();
}

/**
 * Starts a real coturn on loopback. Until `stop`, the stack's functions hand out
 * credentials for it, over the given transport only.
 */
export async function startCoturn(transport: 'udp' | 'tcp') {
  const program = findProgram('turnserver');
  if (!program) {
    throw new SetupProblem("This test needs coturn's turnserver on PATH.");
  }
  const stack = currentStack();
  const [port] = await freePorts(1);
  const secret = randomUUID();
  const file = (ending: string) => path.join(stack.folder, `coturn.${ending}`);
  const server = spawn(
    program,
    [
      '-n',
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=overshoulder.test',
      `--listening-ip=${LOOPBACK}`,
      `--listening-port=${port}`,
      `--relay-ip=${LOOPBACK}`,
      '--relay-threads=1',
      '--allow-loopback-peers',
      '--denied-peer-ip=0.0.0.0-255.255.255.255',
      `--allowed-peer-ip=${LOOPBACK}`,
      '--no-cli',
      '--no-tls',
      '--no-dtls',
      '--no-rfc5780',
      '--simple-log',
      `--log-file=${file('log')}`,
      `--pidfile=${file('pid')}`,
      `--userdb=${file('db')}`,
    ],
    { stdio: 'ignore' },
  );
  const exited = once(server, 'exit');
  const release = () => {
    rmSync(relayFile(stack), { force: true });
    server.kill('SIGKILL');
  };
  process.once('exit', release);
  await until(() => accepts(port));

  const address = `${LOOPBACK}:${port}`;
  const urls = [`stun:${address}`, `turn:${address}?transport=${transport}`];
  writeFileSync(
    relayFile(stack),
    JSON.stringify({ ICE_URLS: urls.join(), TURN_SECRET: secret }),
  );
  return {
    urls,
    secret,
    async stop() {
      process.off('exit', release);
      release();
      await exited;
    },
  };
}
