import type { Mail } from '../adapters/smtp.ts';
import type { Config } from '../config.ts';
import { html } from './html.ts';
import type { Notice } from './notice.ts';

// Mail clients drop style sheets, so the layout is a table with inline styles.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#F1F1F0',
  table: "max-width:480px;margin:0 auto;font-family:'Familjen Grotesk',Helvetica,Arial,sans-serif",
  card: 'padding:32px 24px;border-radius:15px;background:#FFFFFF;color:#26282A',
  heading: 'margin:16px 0 12px;font-size:26px;line-height:32px',
  paragraph: 'margin:0 0 12px;font-size:16px;line-height:24px;color:#5F6365;word-break:break-word',
  button:
    'display:inline-block;margin-top:12px;padding:14px 36px;border-radius:25px;background:#405DF0;color:#FFFFFF;font-size:17px;font-weight:600;line-height:22px;text-decoration:none',
  footer: 'padding:8px 24px;font-size:13px;line-height:19px;color:#5F6365',
};

const SIGNATURE = 'Daylark · Time for what matters';

function renderText({ heading, paragraphs, action, footnote }: Notice): string {
  const actionText = action && `${action.label}:\n${action.url}`;
  return [heading, ...paragraphs, actionText, footnote, SIGNATURE].filter(Boolean).join('\n\n');
}

function renderHtml({ heading, paragraphs, action, footnote }: Notice, publicUrl: string): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" width="100%" cellspacing="0" style="${STYLES.table}">
          <tr>
            <td align="center" style="${STYLES.card}">
              <img src="${publicUrl}/assets/lark.png" width="88" height="88" alt="Daylark" />
              <h1 style="${STYLES.heading}">${heading}</h1>
              ${paragraphs.map((text) => html`<p style="${STYLES.paragraph}">${text}</p>`)}
              ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
            </td>
          </tr>
          <tr>
            <td align="center" style="${STYLES.footer}">
              ${footnote && html`<p>${footnote}</p>`}
              <p>${SIGNATURE}</p>
            </td>
          </tr>
        </table>
      </body>
    </html>`.markup;
}

/** Returns the branded HTML part and the matching text part of a mail. */
export function renderMail(
  notice: Notice,
  { publicUrl }: Pick<Config, 'publicUrl'>,
): Pick<Mail, 'html' | 'text'> {
  return { html: renderHtml(notice, publicUrl), text: renderText(notice) };
}
