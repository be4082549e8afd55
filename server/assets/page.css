@font-face {
  font-family: 'Familjen Grotesk';
  src: url('fonts/regular.ttf');
  font-weight: 400;
  font-display: swap;
}

@font-face {
  font-family: 'Familjen Grotesk';
  src: url('fonts/semibold.ttf');
  font-weight: 600;
  font-display: swap;
}

/* The tokens of LOOK.md. */
:root {
  color-scheme: light dark;
  --background: #ffffff;
  --surface: #f1f1f0;
  --text: #26282a;
  --text-muted: #5f6365;
  --primary: #405df0;
  --primary-text: #3350e0;
  --warning: #8a5600;
  --error: #c22f2b;
  --outline: #85898b;
  --divider: #dcdddd;
  --primary-tint: #e9ecfe;
  --warning-tint: #f8f1e3;
  --error-tint: #faeceb;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #303334;
    --surface: #3f4145;
    --text: #ffffff;
    --text-muted: #c2c5c7;
    --primary-text: #aebbff;
    --warning: #ffc25c;
    --error: #ff9e96;
    --outline: #8d9194;
    --divider: #55585c;
    --primary-tint: #3a4160;
    --warning-tint: #4b4639;
    --error-tint: #4b4141;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  display: flex;
  flex-direction: column;
  max-width: 440px;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 16px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem/1.45 'Familjen Grotesk',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

:focus-visible {
  outline: 3px solid var(--primary-text);
  outline-offset: 3px;
}

h1 {
  font-size: 1.875rem;
  font-weight: 600;
  line-height: 1.15;
}

.wordmark {
  padding-bottom: 12px;
  font-size: 1.25rem;
  font-weight: 600;
  text-align: center;
}

.notice {
  display: grid;
  gap: 16px;
  justify-items: center;
  margin: auto 0;
  padding-bottom: 72px;
  text-wrap: balance;
  text-align: center;
}

.notice img {
  width: 148px;
  height: 148px;
  margin-bottom: 8px;
  padding: 22px;
  border-radius: 50%;
  background: var(--surface);
  overflow: visible;
}

.document {
  display: grid;
  gap: 12px;
  padding: 12px 0 48px;
}

.document h2 {
  margin-top: 16px;
  font-size: 1.25rem;
  font-weight: 600;
}

.document ul {
  display: grid;
  gap: 8px;
  padding-left: 20px;
  color: var(--text-muted);
}

.document a {
  color: var(--primary-text);
}

.details {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 12px 16px;
  align-items: baseline;
  width: 100%;
  padding: 16px;
  border-radius: 15px;
  background: var(--surface);
  text-align: left;
  text-wrap: wrap;
}

.details dt,
.details dd > * + * {
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.details dd > :first-child {
  font-weight: 600;
}

.notice:has(.details) {
  gap: 12px;
  padding-bottom: 16px;
}

.notice:has(.details) img {
  width: 112px;
  height: 112px;
  margin: 0;
  padding: 14px;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  column-gap: 8px;
  width: 100%;
}

.actions .half {
  flex: 1 1 6rem;
  padding-inline: 12px;
}

.muted {
  color: var(--text-muted);
}

.caption {
  color: var(--text-muted);
  font-size: 0.875rem;
}

.button {
  display: grid;
  place-items: center;
  width: 100%;
  min-height: 50px;
  margin-top: 8px;
  padding: 8px 24px;
  border: 0;
  border-radius: 25px;
  background: var(--primary);
  color: #ffffff;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.button.secondary {
  background: var(--surface);
  color: var(--text);
}

.button.danger {
  background: var(--error-tint);
  color: var(--error);
}

.button.text {
  min-height: 44px;
  background: none;
  color: var(--primary-text);
}

.button:hover,
.button:active {
  filter: brightness(0.9);
}
