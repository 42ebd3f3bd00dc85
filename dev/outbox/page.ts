import * as z from 'zod';
import { html } from '../../backend/delivery/mail';

/** A text has no subject and no HTML. */
export const messageField = z.object({
  to: z.string(),
  text: z.string(),
  subject: z.string().optional(),
  html: z.string().optional(),
});
export type Sent = z.infer<typeof messageField> & { id: number; at: number };

const STYLE = `
  body { margin: 0; height: 100vh; display: grid; grid-template: auto 1fr / 340px 1fr; font: 15px/21px Inter, system-ui, sans-serif; color: #111827; background: #F3F4F6 }
  header { grid-column: 1 / -1; padding: 16px 20px; color: #FFF; background: #0F172A }
  h1 { margin: 0 0 4px; font-size: 20px }
  nav { overflow: auto; background: #FFF }
  nav a { display: grid; padding: 12px 20px; border-bottom: 1px solid #E5E7EB; color: inherit; text-decoration: none; overflow-wrap: anywhere }
  nav a[aria-current=true] { background: #DBEAFE }
  small { color: #4B5563 }
  iframe { display: block; width: 100%; height: 100%; border: 0 }
  main p { max-width: 360px; margin: 28px; padding: 16px; border-radius: 20px; background: #FFF; white-space: pre-wrap; overflow-wrap: anywhere }
  @media (max-width: 720px) { body { grid-template: auto 25vh 1fr / 1fr } }`;

const row = ({ id, to, subject, at }: Sent, shown: boolean) =>
  html`<a href="?id=${String(id)}" aria-current="${String(shown)}">
    <b>${subject ?? 'Text message'}</b>
    <small>${to} · ${new Date(at).toLocaleTimeString()}</small>
  </a>`;

const body = (message?: Sent) =>
  message?.html
    ? html`<iframe
        title="The mail"
        sandbox="allow-popups allow-popups-to-escape-sandbox"
        srcdoc="${message.html}<base target=_blank>"
      ></iframe>`
    : html`<p>${message?.text ?? 'Nothing has been sent yet.'}</p>`;

/** The list, newest first, beside the chosen message. It reloads when another arrives. */
export function outboxPage(sent: Sent[], chosenId: number) {
  const shown = sent.find(({ id }) => id === chosenId) ?? sent[0];
  return `<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Outbox · Overshoulder</title>
<style>${STYLE}</style>
<header><h1>Outbox</h1>Mails and texts from the local stack. None leaves this computer.</header>
<nav>${sent.map(message => row(message, message === shown)).join('')}</nav>
<main>${body(shown)}</main>
<script>
  setInterval(async () => {
    if (await (await fetch('/newest')).json() !== ${sent[0]?.id ?? 0}) location.replace('/');
  }, 1500);
</script>`;
}
