import type { Mail } from '../adapters/smtp.ts';
import type { Config } from '../config.ts';
import { type Html, html } from './html.ts';
import type { Notice, NoticeDetail } from './notice.ts';

// Mail clients drop style sheets, so the layout is a table with inline styles.
const STYLES = {
  body: 'margin:0;padding:32px 16px;background:#F1F1F0',
  table: "max-width:480px;margin:0 auto;font-family:'Familjen Grotesk',Helvetica,Arial,sans-serif",
  card: 'padding:32px 24px;border-radius:15px;background:#FFFFFF;color:#26282A',
  heading: 'margin:16px 0 12px;font-size:26px;line-height:32px',
  paragraph: 'margin:0 0 12px;font-size:16px;line-height:24px;color:#5F6365;word-break:break-word',
  code: 'margin:8px 0;padding:16px 8px;border-radius:15px;background:#F1F1F0;font-size:30px;line-height:36px;font-weight:600;letter-spacing:3px;white-space:nowrap',
  button:
    'display:inline-block;margin-top:12px;padding:14px 36px;border-radius:25px;background:#405DF0;color:#FFFFFF;font-size:17px;font-weight:600;line-height:22px;text-decoration:none',
  details: 'margin:8px 0;padding:8px 16px;border-radius:15px;background:#F1F1F0;text-align:left',
  label: 'padding:8px 16px 8px 0;font-size:14px;line-height:22px;font-weight:400;color:#5F6365',
  value: 'padding:8px 0;font-size:16px;line-height:22px;color:#26282A;word-break:break-word',
  link: 'display:inline-block;margin-top:8px;padding:12px;font-size:16px;color:#3350E0',
  footer: 'padding:8px 24px;font-size:13px;line-height:19px;color:#5F6365',
};

const SIGNATURE = 'Daylark · Time for what matters';

function renderText(notice: Notice): string {
  const { heading, paragraphs, code, details, action, secondaryAction, footnote } = notice;
  const detailText = details?.map(({ label, lines }) => `${label}: ${lines.join(', ')}`).join('\n');
  const actionTexts = [action, secondaryAction].map(
    (link) => link && `${link.label}:\n${link.url}`,
  );
  return [heading, ...paragraphs, code, detailText, ...actionTexts, footnote, SIGNATURE]
    .filter(Boolean)
    .join('\n\n');
}

function renderDetails(details: NoticeDetail[]): Html {
  const rows = details.map(
    ({ label, lines }) =>
      html`<tr>
        <th scope="row" align="left" valign="top" style="${STYLES.label}">${label}</th>
        <td width="100%" style="${STYLES.value}">
          ${lines.map((line) => html`<div>${line}</div>`)}
        </td>
      </tr>`,
  );
  return html`<table width="100%" cellspacing="0" style="${STYLES.details}">
    ${rows}
  </table>`;
}

function renderHtml(notice: Notice, publicUrl: string): string {
  const { heading, paragraphs, code, details, action, secondaryAction, footnote } = notice;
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
              ${code && html`<p style="${STYLES.code}">${code}</p>`}
              ${details && renderDetails(details)}
              ${action && html`<a href="${action.url}" style="${STYLES.button}">${action.label}</a>`}
              ${secondaryAction && html`<div><a href="${secondaryAction.url}" style="${STYLES.link}">${secondaryAction.label}</a></div>`}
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
