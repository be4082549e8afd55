/* The layout, states and form of a booking link's page. */
[hidden],
.banner:empty,
.field-error:empty {
  display: none !important;
}

body {
  max-width: 480px;
}

button,
input,
select {
  border: 0;
  color: inherit;
  font: inherit;
  touch-action: manipulation;
}

h2,
strong {
  font-size: 1.125rem;
  font-weight: 600;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.booking,
.summary,
.content,
.form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  align-content: start;
}

.host {
  display: flex;
  gap: 14px;
  align-items: center;
  padding: 16px;
  border-radius: 15px;
  background: var(--primary);
  color: #ffffff;
  font-size: 0.9375rem;
}

.host img {
  flex: none;
  width: 60px;
  height: 60px;
}

.host h1 {
  margin: 2px 0 6px;
  font-size: 1.5rem;
}

.host h1.long {
  font-size: 1rem;
}

.duration {
  display: flex;
  gap: 6px;
  align-items: center;
}

.banner {
  padding: 12px 16px;
  border-radius: 15px;
  outline: 0;
  background: var(--warning-tint);
  font-size: 0.9375rem;
}

.banner strong {
  display: block;
  color: var(--warning);
}

.banner.error {
  background: var(--error-tint);
}

.skeleton {
  display: grid;
  place-items: center;
  height: 320px;
  border-radius: 15px;
  background: var(--surface);
}

.state {
  display: grid;
  gap: 8px;
  justify-items: center;
  max-width: 320px;
  margin: 32px auto;
  text-align: center;
  text-wrap: balance;
}

.state img {
  width: 104px;
  height: 104px;
}

.form {
  gap: 16px;
}

.form > .caption {
  text-align: center;
}

.selection {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 12px 4px 12px 16px;
  border: 1px dashed var(--primary-text);
  border-radius: 15px;
  background: var(--primary-tint);
}

.selection span {
  display: block;
  font-size: 0.9375rem;
}

.selection .button {
  flex: none;
  width: auto;
  margin: 0;
  padding: 8px 12px;
}

.field {
  display: grid;
  gap: 6px;
}

.field label {
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.field input {
  width: 100%;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--outline);
  border-radius: 15px;
  outline-width: 2px;
  outline-offset: -1px;
  background: var(--surface);
}

.field input[aria-invalid='true'] {
  border-color: var(--error);
  outline-color: var(--error);
}

.field-error {
  color: var(--error);
  font-size: 0.9375rem;
}

.button[aria-disabled='true'] {
  filter: brightness(0.9);
  cursor: progress;
}

@media (min-width: 60rem) {
  body {
    max-width: 70rem;
    padding: 6vh 32px 32px;
  }

  .booking {
    grid-template-columns: 19rem minmax(0, 1fr);
    gap: 32px;
    min-height: 34rem;
    margin-top: 12px;
    padding: 24px;
    border: 1px solid var(--divider);
    border-radius: 28px;
  }

  .summary {
    grid-template-rows: 1fr auto;
  }

  .content:has(> .form:not([hidden])) {
    align-content: center;
  }

  .host {
    flex-direction: column;
    align-items: start;
    justify-content: space-between;
    padding: 24px;
  }

  .host img {
    width: 104px;
    height: 104px;
  }

  .host h1 {
    margin: 4px 0 12px;
    font-size: 1.875rem;
  }

  .form {
    width: 26rem;
    margin: 0 auto;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .content > * {
    animation: fade-in 180ms ease-out;
  }

  .content > .skeleton {
    animation: fade-in 800ms ease-in-out infinite alternate;
  }
}

@keyframes fade-in {
  from {
    opacity: 0.3;
  }
}
