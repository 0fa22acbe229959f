import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Text } from '../Text';

export const PROFILE_AVATAR_SIZE = 96;

interface Props {
  avatar: ReactNode;
  name: string;
  detail?: string;
}

export function ProfileHeading({ avatar, name, detail }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`items-center gap-1 px-6 pb-2 pt-6`}>
      {avatar}
      <Text role="heading" variant="headline" style={tw`mt-2 max-w-full text-center`}>
        {name}
      </Text>
      {detail && (
        <Text variant="detail" color="muted" style={tw`max-w-full text-center`}>
          {detail}
        </Text>
      )}
    </View>
  );
}
