import { useEffect, useState, type ReactElement } from 'react';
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

/** A square logo fills the disc. Any other shrinks, or the disc would cut off its corners. */
function Logo({ uri, box }: { uri: string; box: string }): ReactElement {
  const { tw } = useTheme();
  const [oblong, setOblong] = useState(false);
  useEffect(() => {
    // A logo that does not load leaves the disc empty.
    Image.getSize(
      uri,
      (width, height) => setOblong(width !== height),
      () => undefined,
    );
  }, [uri]);
  return (
    <View aria-hidden style={tw`${box} items-center justify-center overflow-hidden bg-white`}>
      <Image
        testID="logo"
        source={{ uri }}
        resizeMode="contain"
        style={tw`${oblong ? 'h-4/5 w-4/5' : 'h-full w-full'}`}
      />
    </View>
  );
}

export function Avatar({ name, size = 44, icon, imageUrl, ringed }: Props): ReactElement {
  const { tw } = useTheme();
  const box = `h-[${size}px] w-[${size}px] rounded-full`;
  if (imageUrl) return <Logo uri={imageUrl} box={box} />;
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
