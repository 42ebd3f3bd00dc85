import { outboxUrl } from '../../dev/outbox/sender';
import { until } from './until';

/** The mails or texts that an address or a number has been sent, newest first. */
export const sentTo = async (to: string) =>
  (
    await fetch(`${outboxUrl()}/messages?${new URLSearchParams({ to })}`)
  ).json();

export const linkIn = ({ text }: { text: string }) =>
  new URL(/^http\S+|(?<= )http\S+/m.exec(text)[0]);

/** Runs `cause`, and waits for the message that it sends. `token` is the end of its link. */
export async function nextMessage(to: string, cause: () => Promise<unknown>) {
  const before = (await sentTo(to)).length;
  await cause();
  const message = await until(async () => (await sentTo(to)).at(-before - 1));
  const { pathname } = linkIn(message);
  return { ...message, path: pathname, token: pathname.split('/').pop() };
}
