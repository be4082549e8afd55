import { html } from '@daylark/server/src/html/html.ts';

export type ConsentContent = {
  providerLabel: string;
  accentColor: string;
  defaultEmail: string;
  /** The user can withhold a scope that is `isOptional`. */
  permissions: { scope: string; label: string; isOptional: boolean }[];
};

const STYLES = `
  :root { color-scheme: light dark; --page: #f1f3f6; --card: #fff; --text: #1d2025;
    --muted: #565c66; --border: #c9ced6; --error: #b3261e; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #141518; --card: #212328; --text: #eceef1; --muted: #aab0ba;
      --border: #474b54; --error: #ffb4ab; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; place-items: center; min-height: 100vh; padding: 16px;
    background: var(--page); color: var(--text); font: 16px/1.4 system-ui, sans-serif; }
  main { width: 100%; max-width: 420px; padding: 24px; border-radius: 20px;
    border-top: 6px solid var(--accent); background: var(--card); }
  form { display: grid; gap: 20px; margin-top: 20px; }
  h1 { font-size: 24px; font-weight: 600; }
  p, .note { color: var(--muted); }
  .note { font-size: 13px; }
  [role=alert] { margin-top: 4px; color: var(--error); font-size: 14px; }
  fieldset { min-width: 0; padding: 0; border: 0; }
  legend, .field { display: grid; gap: 6px; padding: 0; font-weight: 600; }
  input[type=email] { width: 100%; height: 48px; padding: 0 12px; border: 1px solid var(--muted);
    border-radius: 8px; background: none; color: inherit; font: inherit; font-weight: 400; }
  .row { display: flex; align-items: center; gap: 12px; min-height: 48px; padding: 6px 0; }
  fieldset .row { border-bottom: 1px solid var(--border); }
  .row input, .row span { flex: none; width: 20px; height: 20px; accent-color: var(--accent); }
  .actions { display: flex; flex-direction: row-reverse; gap: 12px; }
  button { flex: 1; height: 48px; border: 1px solid var(--border); border-radius: 24px;
    background: none; color: inherit; font: inherit; font-weight: 600; cursor: pointer; }
  button[value=allow] { border: 0; background: var(--accent); color: #fff; }
  button:active { opacity: 0.7; }
`;

/** The form posts to the page's own URL, whose query is the authorization request. */
export function renderConsentPage(
  content: ConsentContent,
  email: string,
  errorText?: string,
): string {
  const heading = `Sign in to ${content.providerLabel}`;
  const permissionRows = content.permissions.map(({ scope, label, isOptional }) =>
    isOptional
      ? html`<label class="row"
          ><input type="checkbox" name="scope" value="${scope}" checked />${label}</label
        >`
      : html`<div class="row"><span aria-hidden="true">✓</span>${label}</div>`,
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${heading}</title>
        <link rel="icon" href="data:," />
        ${{ markup: `<style>${STYLES}</style>` }}
      </head>
      <body style="--accent: ${content.accentColor}">
        <main>
          <h1>${heading}</h1>
          <p>to continue to Daylark</p>
          <form method="post">
            <div>
              <label class="field"
                >Email<input type="email" name="email" value="${email}" required
              /></label>
              ${errorText && html`<p role="alert">${errorText}</p>`}
              <label class="row"
                ><input type="checkbox" name="seed" value="sample" checked />Fill a new account with
                sample events</label
              >
            </div>
            <fieldset>
              <legend>Daylark would like to</legend>
              ${permissionRows}
            </fieldset>
            <div class="actions">
              <button name="decision" value="allow">Allow</button>
              <button name="decision" value="deny" formnovalidate>Cancel</button>
            </div>
            <p class="note">
              A development stand-in. Any address works, and nothing is sent to
              ${content.providerLabel}.
            </p>
          </form>
        </main>
      </body>
    </html>`.markup;
}
