import type { Request } from 'express';

import type { Config } from '../../config.ts';

/** Chrome on an Android tablet reports desktop Linux. */
const ANDROID_USER_AGENT = /Android|X11; Linux/;

/**
 * Returns a link to `path` in the app that no other app can receive, or undefined where the
 * request's browser has none. Any app can claim a custom scheme, and one that started the sign-in
 * holds its verifier. An Android intent names the package; on iOS, `intent:` is one more scheme.
 */
export function bindAppLink(
  { appUrl, androidPackageName }: Config,
  request: Request,
  path: string,
): string | undefined {
  const [scheme = '', prefix = ''] = appUrl.split('://');
  if (scheme === 'https' || scheme === 'http') return appUrl + path;
  if (!ANDROID_USER_AGENT.test(request.get('User-Agent') ?? '')) return undefined;
  return `intent://${prefix}${path}#Intent;scheme=${scheme};package=${androidPackageName};end`;
}
