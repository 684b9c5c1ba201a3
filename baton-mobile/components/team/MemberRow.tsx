import { hasAccess, type Member } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../hooks/useSession';
import { getInlineName, getMemberLabel } from '../../utils/member-name';
import { Avatar } from '../ui/Avatar';
import { Badge } from '../ui/Badge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  member: Member;
  onPress: () => void;
}

export function MemberRow({ member, onPress }: Props): ReactElement {
  const { memberId } = useSession();
  const delivery = hasAccess(member) ? null : (member.invitation_delivery ?? 'sent');
  const presence = hasAccess(member) ? member.availability : undefined;

  const name = getMemberLabel(member);
  const title = member.id === memberId ? t('team.ownName', { name: getInlineName(name) }) : name;
  const subtitle = delivery ? t(`team.delivery.${delivery}`) : member.email;
  const roleLabel = t(`team.roles.${member.role}`);
  const presenceLabels = presence ? [t(`common.${presence}`)] : [];

  return (
    <Touchable
      aria-label={[title, roleLabel, subtitle, ...presenceLabels].join(', ')}
      className="flex-row items-center gap-3 border-hairline border-b-hair py-3 pl-4 pr-3"
      onPress={onPress}
    >
      <Avatar name={member.display_name} imageUrl={member.avatar_url} presence={presence} />
      <View className="flex-1 gap-0.5">
        {/* The role shares the line of a short name and wraps below a long one. */}
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-0.5">
          <Text variant="label" numberOfLines={1} className="max-w-full">
            {title}
          </Text>
          <Badge label={roleLabel} tone={member.role === 'admin' ? 'accent' : 'neutral'} />
        </View>
        <Text
          variant="preview"
          color={delivery === 'failed' ? 'error' : 'secondary'}
          numberOfLines={delivery ? undefined : 1}
        >
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
