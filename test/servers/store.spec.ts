import { expect, test } from '../support/browser/fixtures';
import { startSeaweed } from '../support/seaweed';
import { storeContract } from '../support/storeContract';

let seaweed: Awaited<ReturnType<typeof startSeaweed>>;

test.describe('the S3 adapter on SeaweedFS', () => {
  test.beforeAll(async () => {
    seaweed = await startSeaweed();
  });
  test.afterAll(() => seaweed?.stop());

  storeContract(test, expect, () => seaweed.store);

  test("the app's page can use its grants, across origins", async ({
    open,
  }) => {
    const { store } = seaweed;
    const file = { mime: 'application/octet-stream', sizeBytes: 10 };
    const grants = [
      await store.grantWrite('page', file, 60_000),
      await store.grantRead('page', 60_000),
    ];

    const seen = await (
      await open()
    ).evaluate(async ([write, read]) => {
      await fetch(write.url, {
        method: 'PUT',
        headers: write.headers,
        body: '0123456789',
      });
      const part = await fetch(read.url, {
        headers: { ...read.headers, range: 'bytes=4-' },
      });
      return [part.headers.get('content-range'), await part.text()];
    }, grants);
    expect(seen).toEqual(['bytes 4-9/10', '456789']);
  });
});
