import { expect, test } from 'vitest';

import { renderMail } from './renderMail.ts';
import { renderNoticePage } from './renderPage.ts';

test('text stays text in every part of a page and a mail', () => {
  const text = '"><b>Tom & Jo';
  const notice = {
    heading: text,
    paragraphs: [text],
    action: { label: text, url: text },
    footnote: text,
  };
  const mail = renderMail(notice, { publicUrl: 'https://daylark.test' });

  for (const markup of [renderNoticePage(notice), mail.html]) {
    expect(markup).toContain('&quot;&gt;&lt;b&gt;Tom &amp; Jo');
    expect(markup).not.toContain('<b>');
  }
  expect(mail.text).toContain(text);
});
