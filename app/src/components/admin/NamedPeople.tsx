import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { Avatar } from '../Avatar';
import { Row } from '../Row';
import { Caption } from '../Section';
import { Text } from '../Text';

interface Props {
  title: string;
  lines: { key: string; name: string; text: string }[];
  total: number;
}

/** The first few of `total` people, each with a line about them. */
export function NamedPeople({ title, lines, total }: Props): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (total === 0) return null;
  return (
    <View>
      <Caption text={title} />
      {lines.map(({ key, name, text }) => (
        <Row key={key} label={name} hint={text} leading={<Avatar name={name} size={36} />} />
      ))}
      {total > lines.length && (
        <Text variant="detail" color="muted" style={tw`px-5 py-2`}>
          {t('admin.preview.notNamed', { count: total - lines.length })}
        </Text>
      )}
    </View>
  );
}
