import type { Member } from '@baton/core/models/member';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { Avatar } from '../ui/Avatar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MAX_SUGGESTION_COUNT = 20;

interface Props {
  members: Member[];
  onSelect: (member: Member) => void;
}

export function MentionSuggestions({ members, onSelect }: Props): ReactElement | null {
  if (members.length === 0) return null;
  // It shrinks, so that on a small phone it cannot push the input under the keyboard.
  return (
    <View
      role="group"
      aria-label={t('composer.teammates')}
      className="shrink border-hairline border-b-hair bg-surface"
    >
      <ScrollView keyboardShouldPersistTaps="always" className="max-h-[140px]">
        {members.slice(0, MAX_SUGGESTION_COUNT).map((member) => (
          <Touchable
            key={member.id}
            className="min-h-14 flex-row items-center gap-3 px-4 py-1.5"
            onPress={() => onSelect(member)}
          >
            <Avatar
              name={member.display_name}
              imageUrl={member.avatar_url}
              size={32}
              presence={member.availability}
            />
            <View className="flex-1">
              <Text weight="semibold" numberOfLines={1}>
                {member.display_name}
              </Text>
              <Text variant="caption" color="secondary" numberOfLines={1}>
                {`${t(`common.${member.availability}`)} · ${member.email}`}
              </Text>
            </View>
          </Touchable>
        ))}
      </ScrollView>
    </View>
  );
}
