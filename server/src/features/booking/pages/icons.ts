import { type Html, html } from '../../../html/html.ts';

const CIRCLE_PATH = 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18z';

const ICON_PATHS = {
  clock: `${CIRCLE_PATH}M12 7.5V12l3 2`,
  globe: `${CIRCLE_PATH}M3 12h18M12 3c-5 5-5 13 0 18M12 3c5 5 5 13 0 18`,
  previous: 'M14.5 6l-6 6 6 6',
  next: 'M9.5 6l6 6-6 6',
  expand: 'M7 10l5 5 5-5',
};

export function renderIcon(name: keyof typeof ICON_PATHS): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
