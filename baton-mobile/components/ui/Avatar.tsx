import type { Member } from '@baton/core/models/member';
import { getInitials } from '@baton/core/text/initials';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { PALETTE } from '../../constants/theme';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getTintColors } from '../../utils/color';

const RADIUS_RATIO = 0.38;
const FONT_SIZE_RATIO = 0.36;
const MIN_FONT_SIZE = 9;
const PRESENCE_SIZE_RATIO = 0.26;
const PRESENCE_RING_WIDTH = 2;

function getNameColor(name: string): string {
  const colors = Object.values(PALETTE);
  const hash = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return colors[hash % colors.length] ?? PALETTE.blue;
}

interface Props {
  name: string;
  imageUrl?: string | null;
  size?: number;
  presence?: Member['availability'];
}

/** Decorative: the enclosing row states the name and the presence. */
export function Avatar({ name, imageUrl, size = 40, presence }: Props): ReactElement {
  const { surface } = useThemeColors();
  const tint = getTintColors(getNameColor(name), surface);
  const borderRadius = size * RADIUS_RATIO;
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(size * FONT_SIZE_RATIO));
  const presenceSize = Math.round(size * PRESENCE_SIZE_RATIO) + 2 * PRESENCE_RING_WIDTH;

  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius, backgroundColor: tint.background }}
    >
      <Text
        allowFontScaling={false}
        className="font-semibold"
        style={{ color: tint.text, fontSize }}
      >
        {getInitials(name)}
      </Text>
      {imageUrl ? (
        <Image
          source={{ uri: imageUrl }}
          accessibilityLabel=""
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
      ) : null}
      {presence && (
        <View
          className={`absolute -bottom-0.5 -right-0.5 rounded-full border-surface ${presence === 'online' ? 'bg-online' : 'bg-away'}`}
          style={{ width: presenceSize, height: presenceSize, borderWidth: PRESENCE_RING_WIDTH }}
        />
      )}
    </View>
  );
}
