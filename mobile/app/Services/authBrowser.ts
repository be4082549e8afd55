import { APP_URL } from '@Constants/links';
import type { AuthBrowser } from '@Types/services';
import { parse } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

export function createAuthBrowser(): AuthBrowser {
  return {
    async openAuthorization(url) {
      const result = await openAuthSessionAsync(url, `${APP_URL}calendar-connected`);
      if (result.type !== 'success') return null;
      const { code, error } = parse(result.url).queryParams ?? {};
      return { code: code?.toString(), error: error?.toString() };
    },
  };
}
