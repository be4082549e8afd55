/** The key in `Services.storage` of the id by which one installation owns its device calendars. */
export const INSTALLATION_ID_KEY = 'installationId';
