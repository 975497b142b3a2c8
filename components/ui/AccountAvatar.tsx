import brandFontFile from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/FontAwesome6_Brands.ttf';
import glyphMap from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/FontAwesome6Free.json';
import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { getPlainLabel } from '@/oath/labelText';
import { findBrand } from '@/theme/brands';
import { AVATAR_SIZE } from '@/theme/metrics';
import type { AccountLabel } from '@/types/account';

import { AppText } from './AppText';

// The package's FontAwesome6 component would also bundle the Solid and Regular fonts.
const BrandIcon = createIconSet<string, string>(glyphMap, 'FontAwesome6Brands', brandFontFile);

export const BRAND_FONT = BrandIcon.font;

interface AccountAvatarProps {
  label: AccountLabel;
  size?: number;
  isDimmed?: boolean;
}

function getMonogram(label: AccountLabel): string {
  return /[\p{L}\p{N}]/u.exec(getPlainLabel(label).title)?.[0].toUpperCase() ?? '#';
}

export function AccountAvatar({
  label,
  size = AVATAR_SIZE,
  isDimmed = false,
}: AccountAvatarProps): ReactElement {
  const colors = useColors();
  const brand = findBrand(label.issuer);
  const brandColor = isDimmed ? colors.outline : brand?.color;
  const backgroundColor = brand ? brandColor : colors.accentContainer;

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size * 0.32, backgroundColor },
      ]}
    >
      {brand ? (
        <BrandIcon name={brand.glyph} size={size * 0.52} color={colors.onBrand} />
      ) : (
        <AppText
          variant="header"
          color={isDimmed ? 'secondaryText' : 'accent'}
          allowFontScaling={false}
          style={styles.monogram}
        >
          {getMonogram(label)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    // Separates a near-black brand color from the dark background.
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.1)',
  },
  monogram: { fontWeight: '700' },
});
