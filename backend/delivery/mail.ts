export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Resolves once a mail server has taken the mail. */
export interface MailSender {
  send(mail: Mail): Promise<void>;
}

/** What a mail says. Every part is plain text. */
export interface Letter {
  subject: string;
  heading: string;
  message: string;
  button: { label: string; link: string };
  /** A call's code, as another way in. */
  code?: string;
  footnote: string;
}

const escapeHtml = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

/** A template whose values are escaped. */
export const html = (parts: TemplateStringsArray, ...values: string[]) =>
  String.raw({ raw: parts }, ...values.map(escapeHtml));

const CODE_LEAD = 'Or enter this code in Overshoulder:';

// Mail programs drop style sheets and block pictures, hence tables and inline styles.
function markUp({ subject, heading, message, button, code, footnote }: Letter) {
  // prettier-ignore
  return [
    html`<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1"><title>${subject}</title></head>
<body style="margin:0;padding:20px 12px;background:#F3F4F6">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:520px;table-layout:fixed;overflow-wrap:anywhere;font:15px/22px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;color:#111827">
<tr><td style="padding:20px 28px;border-radius:20px 20px 0 0;background:#2563EB;color:#FFFFFF;font-size:20px;font-weight:800">Overshoulder</td></tr>
<tr><td style="padding:28px;border-radius:0 0 20px 20px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:22px;line-height:28px">${heading}</h1>
<p style="margin:0 0 24px">${message}</p>
<table role="presentation" cellpadding="0" cellspacing="0"><tr><td style="border-radius:14px;background:#2563EB;mso-padding-alt:15px 28px">
<a href="${button.link}" style="display:block;padding:15px 28px;color:#FFFFFF;font-size:16px;font-weight:700;text-decoration:none">${button.label}</a>
</td></tr></table>`,
    code && html`<p style="margin:24px 0 0">${CODE_LEAD}</p>
<p style="margin:0;font-size:28px;line-height:40px;font-weight:800;letter-spacing:1px">${code}</p>`,
    html`<p style="margin:24px 0 0;font-size:13px;line-height:19px;color:#4B5563">If the button does not work, open this address:<br><span style="word-break:break-all">${button.link}</span></p>
</td></tr>
<tr><td style="padding:16px 28px;font-size:13px;line-height:19px;color:#4B5563">${footnote}</td></tr>
</table>
</body>
</html>`,
  ].join('\n');
}

/** The mail for a letter, as plain text and as HTML. */
export function composeMail(to: string, letter: Letter): Mail {
  const { subject, heading, message, button, code, footnote } = letter;
  const paragraphs = [
    heading,
    message,
    `${button.label}:\n${button.link}`,
    ...(code ? [`${CODE_LEAD} ${code}`] : []),
    footnote,
  ];
  return { to, subject, text: paragraphs.join('\n\n'), html: markUp(letter) };
}
