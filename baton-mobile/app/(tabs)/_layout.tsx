import { Tabs } from 'expo-router/js-tabs';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenPane } from '../../components/layout/ScreenPane';
import { Icon } from '../../components/ui/Icon';
import { MAX_ALERT_COUNT } from '../../constants/inbox';
import { FONT_FAMILIES, MAX_BAR_FONT_SCALE } from '../../constants/theme';
import { useDeletionRequestCount } from '../../hooks/useDeletionRequestCount';
import { useThemeColors } from '../../hooks/useThemeColors';
import { useUnreadNotificationCount } from '../../hooks/useUnreadNotificationCount';
import { formatCount } from '../../utils/inbox-rows';

const ICON_AREA_HEIGHT = 42;
const LABEL_LINE_HEIGHT = 14;

interface TabIconProps {
  name: 'chatbubbles' | 'notifications' | 'settings';
  isFocused: boolean;
}

function TabIcon({ name, isFocused }: TabIconProps): ReactElement {
  return isFocused ? (
    <Icon name={name} size={24} color="accent" />
  ) : (
    <Icon name={`${name}-outline`} size={24} color="secondary" />
  );
}

export default function TabsLayout(): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  const unreadCount = useUnreadNotificationCount();
  const badgeLabel = formatCount(unreadCount, MAX_ALERT_COUNT);
  const deletionRequestCount = useDeletionRequestCount();

  return (
    <Tabs
      screenLayout={({ children }) => <ScreenPane>{children}</ScreenPane>}
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondary,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: ICON_AREA_HEIGHT + LABEL_LINE_HEIGHT * fontScale + insets.bottom },
        // The tab bar has no option for a maximum scale, so the label's style applies `fontScale`.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontFamily: FONT_FAMILIES.medium,
          fontWeight: 'normal',
          fontSize: 11 * fontScale,
          lineHeight: LABEL_LINE_HEIGHT * fontScale,
        },
        tabBarBadgeStyle: {
          // Anchored at its start, so that a long count does not cover the icon.
          start: 16,
          end: 'auto',
          fontFamily: FONT_FAMILIES.semibold,
          fontSize: 11,
          color: colors['on-accent'],
          boxShadow: `0 0 0 2px ${colors.surface}`,
        },
      }}
    >
      <Tabs.Screen
        name="index"
        options={{
          title: t('tabs.inbox'),
          tabBarIcon: ({ focused }) => <TabIcon name="chatbubbles" isFocused={focused} />,
        }}
      />
      <Tabs.Screen
        name="notifications"
        options={{
          title: t('tabs.notifications'),
          tabBarIcon: ({ focused }) => <TabIcon name="notifications" isFocused={focused} />,
          ...(unreadCount > 0 && {
            tabBarBadge: badgeLabel,
            tabBarAccessibilityLabel: t('tabs.notificationsUnread', { unreadCount: badgeLabel }),
          }),
        }}
      />
      <Tabs.Screen
        name="settings"
        options={{
          title: t('tabs.settings'),
          tabBarIcon: ({ focused }) => <TabIcon name="settings" isFocused={focused} />,
          ...(deletionRequestCount > 0 && {
            tabBarBadge: formatCount(deletionRequestCount, MAX_ALERT_COUNT),
            tabBarAccessibilityLabel: t('tabs.settingsWithRequests', {
              count: deletionRequestCount,
            }),
          }),
        }}
      />
    </Tabs>
  );
}
