/** Must match `scheme` in app.json. */
export const APP_URL = 'daylark://';
