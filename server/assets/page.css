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
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #303334;
    --surface: #3f4145;
    --text: #ffffff;
    --text-muted: #c2c5c7;
    --primary-text: #aebbff;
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
  padding: 12px;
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
  border-radius: 25px;
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  text-decoration: none;
}

.button:hover,
.button:active {
  filter: brightness(0.9);
}
