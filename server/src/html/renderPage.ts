import { type Html, html } from './html.ts';
import type { Notice, NoticeAction, NoticeDetail } from './notice.ts';

const LARK_IMAGES = {
  default: '/assets/lark.png',
  celebrating: '/assets/lark-celebrating.svg',
  sleeping: '/assets/lark-sleeping.svg',
};

type Page = { title: string; head?: Html; content: Html };

/** `controls` go between the notice's two actions. */
type NoticePageOptions = { pose?: keyof typeof LARK_IMAGES; controls?: Html };

/** Wraps `content` in the branded document. `assets/page.css` defines the classes and tokens. */
export function renderPage({ title, head, content }: Page): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Daylark</title>
        <link rel="icon" href="/assets/lark.png" />
        <link rel="stylesheet" href="/assets/page.css" />
        ${head}
      </head>
      <body>
        <header class="wordmark">Daylark</header>
        ${content}
      </body>
    </html>`.markup;
}

function renderDetail({ label, lines }: NoticeDetail): Html {
  return html`<dt>${label}</dt>
    <dd>${lines.map((line) => html`<div>${line}</div>`)}</dd>`;
}

export function renderLinkButton({ label, url }: NoticeAction, className = ''): Html {
  return html`<a class="button ${className}" href="${url}">${label}</a>`;
}

export function renderNoticePage(
  { heading, paragraphs, details, action, secondaryAction, footnote }: Notice,
  { pose = 'default', controls }: NoticePageOptions = {},
): string {
  return renderPage({
    title: heading,
    content: html`<main class="notice">
      <img src="${LARK_IMAGES[pose]}" alt="" />
      <h1>${heading}</h1>
      ${paragraphs.map((text) => html`<p class="muted">${text}</p>`)}
      ${details && html`<dl class="details">${details.map(renderDetail)}</dl>`}
      <div class="actions">
        ${action && renderLinkButton(action)} ${controls}
        ${secondaryAction && renderLinkButton(secondaryAction, 'text')}
      </div>
      ${footnote && html`<p class="caption">${footnote}</p>`}
    </main>`,
  });
}
