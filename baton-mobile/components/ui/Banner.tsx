import { t } from 'i18next';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SCRIM_COLOR } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Avatar } from './Avatar';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VISIBLE_DURATION_MS = 4000;
const SHADOW_STYLE = { boxShadow: `0 8px 24px -4px ${SCRIM_COLOR}` };

interface Props {
  title: string;
  body: string;
  avatarName: string;
  onPress: () => void;
  onDismiss: () => void;
}

/** Floats below the status bar and calls `onDismiss` after `VISIBLE_DURATION_MS`. */
export function Banner({ title, body, avatarName, onPress, onDismiss }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const handleTimeout = useEffectEvent(onDismiss);

  useAnnouncement(`${title}. ${body}`);

  useEffect(() => {
    const timer = setTimeout(() => handleTimeout(), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [title, body]);

  return (
    <View role="alert" className="absolute inset-x-3 z-50 mt-3" style={{ top: insets.top }}>
      <Animated.View entering={FadeInUp}>
        <View
          className="flex-row items-center rounded-2xl border border-line bg-surface pr-1"
          style={SHADOW_STYLE}
        >
          <Touchable className="flex-1 flex-row items-center gap-3 py-3 pl-3" onPress={onPress}>
            <Avatar name={avatarName} />
            <View className="flex-1">
              <Text weight="semibold" numberOfLines={1}>
                {title}
              </Text>
              <Text variant="preview" color="secondary" numberOfLines={2}>
                {body}
              </Text>
            </View>
          </Touchable>
          <IconButton
            icon="close"
            color="secondary"
            label={t('common.close')}
            onPress={onDismiss}
          />
        </View>
      </Animated.View>
    </View>
  );
}
