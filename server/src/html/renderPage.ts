import { type Html, html } from './html.ts';
import type { Notice } from './notice.ts';

/** Wraps `content` in the branded document. `assets/page.css` defines the classes and tokens. */
export function renderPage({ title, content }: { title: string; content: Html }): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Daylark</title>
        <link rel="icon" href="/assets/lark.png" />
        <link rel="stylesheet" href="/assets/page.css" />
      </head>
      <body>
        <header class="wordmark">Daylark</header>
        ${content}
      </body>
    </html>`.markup;
}

export function renderNoticePage({ heading, paragraphs, action, footnote }: Notice): string {
  return renderPage({
    title: heading,
    content: html`<main class="notice">
      <img src="/assets/lark.png" alt="" />
      <h1>${heading}</h1>
      ${paragraphs.map((text) => html`<p class="muted">${text}</p>`)}
      ${action && html`<a class="button" href="${action.url}">${action.label}</a>`}
      ${footnote && html`<p class="caption">${footnote}</p>`}
    </main>`,
  });
}
