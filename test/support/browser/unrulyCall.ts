// Runs in the page: three meshes whose signals and rosters each arrive late, several times and in any order.
import { Mesh } from '../../../core/peer/mesh';

const IDS = ['a', 'b', 'c'];
const MAX_DELAY_MS = 400;

window.startUnrulyCall = (seed: number) => {
  const random = () => (seed = (seed * 48271) % 2147483647) / 2147483647;
  const later = (work: () => void) => setTimeout(work, random() * MAX_DELAY_MS);
  const roster = Object.fromEntries(
    IDS.map((uid, order) => [
      uid,
      { uid, standing: 'member', order, rank: order },
    ]),
  );

  const context = Object.assign(document.createElement('canvas'), {
    width: 64,
    height: 64,
  }).getContext('2d');
  const [video] = context.canvas.captureStream().getTracks();
  const filming = setInterval(() => context.fillRect(0, 0, 64, 64), 100);

  const connections: RTCPeerConnection[] = [];
  const errors = [];
  const newest = {};
  let sent = 0;
  let overtaken = 0;

  const meshes = IDS.map(
    from =>
      new Mesh(from, {
        connect: () =>
          connections[
            connections.push(
              new RTCPeerConnection({ bundlePolicy: 'max-bundle' }),
            ) - 1
          ],
        outgoing: () => ({
          audio: null,
          video,
          share: { role: 'thumbnail', receivers: 2, longSide: 64 },
        }),
        onError: error => errors.push(String(error)),
        async signal(to, signal) {
          const number = ++sent;
          const deliver = () => {
            overtaken += Number(number < newest[from + to.uid]);
            newest[from + to.uid] = number;
            meshes[to.order].receive(from, signal);
          };
          Array.from({ length: 1 + Math.floor(random() * 3) }, () =>
            later(deliver),
          );
        },
      }),
  );
  meshes.forEach(mesh => later(() => mesh.setRoster(roster)));

  window.unrulyCall = {
    async workingLinks() {
      const reports = await Promise.all(
        connections.map(connection => connection.getStats()),
      );
      const showing = reports.filter(report =>
        [...report.values()].some(stat => stat.framesDecoded > 1),
      );
      return Math.min(
        showing.length,
        meshes
          .flatMap(mesh => mesh.peers.get())
          .filter(peer => peer.channelsOpen).length,
      );
    },
    end() {
      clearInterval(filming);
      meshes.forEach(mesh => mesh.close());
      return { overtaken, errors };
    },
  };
};
