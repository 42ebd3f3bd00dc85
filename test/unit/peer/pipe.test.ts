import { Pipe } from '../../../core/peer/pipe';

/** Two pipes on one channel, which drops what is sent while it is handed over, if told to. */
function joinedPipes({ dropsAtFirst = false } = {}) {
  const heard: unknown[] = [];
  let dropping = dropsAtFirst;
  const ends = [0, 1].map(side => ({
    readyState: 'open',
    send: data => dropping || ends[1 - side].onmessage({ data }),
  }));
  const [maker, taker] = ends.map(
    () => new Pipe(data => heard.push(data), jest.fn()),
  );
  maker.use(ends[0], true);
  const sentEarly = maker.send('early');
  taker.use(ends[1], false);
  dropping = false;
  return { maker, taker, heard, sentEarly };
}

test('the maker of a channel sends nothing until the other side listens', () => {
  const { maker, taker, heard, sentEarly } = joinedPipes();
  maker.send('there');
  taker.send('back');
  expect(sentEarly).toBe(false);
  expect(heard).toEqual(['there', 'back']);
});

test('a greeting that was dropped is asked for again', () => {
  const { maker, heard } = joinedPipes({ dropsAtFirst: true });
  expect(maker.open).toBe(false);
  maker.askAgainIfUngreeted();
  maker.send('there');
  expect(heard).toEqual(['there']);
});
