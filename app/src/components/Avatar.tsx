import type { ReactElement } from 'react';
import { Image, Text, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { Icon, type Glyph } from './Icon';

interface Props {
  name: string;
  size?: number;
  /** Shown in place of the initial, for a group or a channel. */
  icon?: Glyph;
  /** A workspace's logo. */
  imageUrl?: string | null;
  /** For an avatar that stands on the brand colour. */
  ringed?: boolean;
}

const initialOf = (name: string): string => ([...name.trim()][0] ?? '').toUpperCase();

export function Avatar({ name, size = 44, icon, imageUrl, ringed }: Props): ReactElement {
  const { tw } = useTheme();
  const box = `h-[${size}px] w-[${size}px] rounded-full`;
  if (imageUrl) {
    return (
      <Image
        aria-hidden
        testID="logo"
        source={{ uri: imageUrl }}
        resizeMode="contain"
        style={tw`${box} bg-white`}
      />
    );
  }
  const fill = ringed ? 'border-2 border-on-brand bg-brand-inset' : 'bg-brand';
  return (
    <View aria-hidden testID="avatar" style={tw`${box} items-center justify-center ${fill}`}>
      {icon ? (
        <Icon glyph={icon} size={Math.round(size * 0.46)} color="on-brand" />
      ) : (
        <Text
          allowFontScaling={false}
          selectable={false}
          style={tw`font-bold text-on-brand text-[${Math.max(10, Math.round(size * 0.4))}px]`}
        >
          {initialOf(name)}
        </Text>
      )}
    </View>
  );
}
