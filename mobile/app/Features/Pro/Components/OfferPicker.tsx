import { AppText } from '@Components/AppText';
import { Icon } from '@Components/Icon';
import { Touchable } from '@Components/Touchable';
import { PRO_TEXT } from '@Constants/Text/pro';
import { COMPACT_FONT_SCALE, FONTS, RADIUS, SPACING } from '@Constants/Theme';
import type { StoreOffer } from '@Types/services';
import { createThemedStyles } from '@Utils/createThemedStyles';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { StoreOffers } from '../hooks/useStoreOffers';

/** Keeps a price on one line. With large system text the offers stack. */
const MIN_OFFER_WIDTH = 120;

/** An annual offer's saving over twelve monthly payments, rounded down so it is never overstated. */
function getSavingPercent(offer: StoreOffer, offers: readonly StoreOffer[]): number {
  const monthlyOffer = offers.find(({ period }) => period === 'month');
  if (offer.period !== 'year' || !monthlyOffer) return 0;
  return Math.max(0, Math.floor(100 - (100 * offer.price) / (12 * monthlyOffer.price)));
}

export function OfferPicker({
  offers,
  selectedOffer,
  selectOffer,
  disabled,
}: StoreOffers & { disabled: boolean }): ReactElement {
  const styles = useStyles();
  const minWidth = MIN_OFFER_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={PRO_TEXT.offersLabel} style={styles.offers}>
      {offers.length === 0 && <View style={styles.offer} />}
      {offers.map((offer) => {
        const { productId, period, priceText, trialDays } = offer;
        const isSelected = offer === selectedOffer;
        const savingPercent = getSavingPercent(offer, offers);
        return (
          <Touchable
            key={productId}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled && !isSelected}
            onPress={() => selectOffer(productId)}
            style={[styles.offer, { minWidth }, isSelected && styles.selectedOffer]}
          >
            <View style={styles.header}>
              <AppText variant="bodyStrong" style={styles.period}>
                {PRO_TEXT.periods[period]}
              </AppText>
              <Icon
                name={isSelected ? 'check-circle' : 'circle-outline'}
                color={isSelected ? 'primaryText' : 'textMuted'}
              />
            </View>
            <View style={styles.price}>
              <AppText variant="title" style={styles.strongText}>
                {priceText}
              </AppText>
              <AppText variant="caption" color="textMuted">
                {PRO_TEXT.perPeriod[period]}
              </AppText>
            </View>
            <AppText variant="caption" color={trialDays ? 'success' : 'textMuted'}>
              {trialDays ? PRO_TEXT.trial(trialDays) : PRO_TEXT.cancelAnyTime}
            </AppText>
            {savingPercent > 0 && (
              <View style={styles.badge}>
                <AppText
                  variant="caption"
                  color="onAccent"
                  maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                  style={styles.strongText}
                >
                  {PRO_TEXT.saving(savingPercent)}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, getTint }) => ({
  offers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.sm },
  offer: {
    flex: 1,
    minHeight: 108,
    justifyContent: 'space-between',
    gap: SPACING.xxs,
    padding: SPACING.md,
    paddingTop: SPACING.lg,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOffer: { borderColor: colors.primaryText, backgroundColor: getTint('primaryText') },
  header: { flexDirection: 'row', alignItems: 'center' },
  period: { flex: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  strongText: { fontFamily: FONTS.semiBold },
  badge: {
    position: 'absolute',
    top: -SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.success,
  },
}));
