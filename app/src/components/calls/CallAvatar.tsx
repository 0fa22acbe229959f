import Users from 'lucide-react-native/icons/users';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Avatar } from '../Avatar';

interface Props {
  title: string;
  conference: boolean;
  size?: number;
}

/** The rim keeps it apart from the call's ground, which a dark brand matches exactly. */
export function CallAvatar({ title, conference, size = 110 }: Props): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`rounded-full bg-white/25 p-0.5`}>
      <Avatar name={title} icon={conference ? Users : undefined} size={size - 4} />
    </View>
  );
}

export function SpeakingRing(props: { speaking: boolean; children: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const ring = props.speaking ? 'border-white' : 'border-white/0';
  return <View style={tw`rounded-full border-[3px] p-0.5 ${ring}`}>{props.children}</View>;
}
