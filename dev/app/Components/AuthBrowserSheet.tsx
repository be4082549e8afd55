import { AppText } from '@Components/AppText';
import { IconButton } from '@Components/IconButton';
import { RADIUS, SIZES, SPACING } from '@Constants/Theme';
import type { AuthorizationResult } from '@Types/services';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { authRequest } from '../browser/browserAuthBrowser';
import { useObservable } from '../state/observable';

const IFRAME_STYLE: CSSProperties = { flex: 1, minHeight: 0, border: 0, background: 'white' };

/** `contentDocument` is null until the frame is redirected to the app's own origin. */
function readRedirect({ contentDocument }: HTMLIFrameElement): AuthorizationResult | null {
  if (contentDocument?.location.pathname !== '/calendar-connected') return null;
  return Object.fromEntries(new URLSearchParams(contentDocument.location.search));
}

/** Stands in for the system's sign-in browser. The sandbox keeps a second app from starting. */
export function AuthBrowserSheet(): ReactElement | null {
  const styles = useStyles();
  const request = useObservable(authRequest);
  if (!request) return null;

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View role="dialog" aria-modal aria-label="Browser" style={styles.sheet}>
        <View style={styles.addressBar}>
          <IconButton
            icon="close"
            variant="plain"
            label="Close browser"
            onPress={() => request.closeBrowser(null)}
          />
          <AppText variant="label" color="textMuted" style={styles.host}>
            {new URL(request.url).host}
          </AppText>
        </View>
        <iframe
          title="Consent page"
          src={request.url}
          sandbox="allow-forms allow-same-origin"
          style={IFRAME_STYLE}
          onLoad={({ currentTarget }) => {
            const result = readRedirect(currentTarget);
            if (result) request.closeBrowser(result);
          }}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { paddingTop: SPACING.xl, backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.sheet,
  },
  addressBar: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  host: { flex: 1, marginRight: SIZES.touchTarget, textAlign: 'center' },
}));
