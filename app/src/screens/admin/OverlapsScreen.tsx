import { getOverlaps, type OverlapPicture } from '@bulkhead/protocol/adminGroups';
import Blend from 'lucide-react-native/icons/blend';
import BrickWall from 'lucide-react-native/icons/brick-wall';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipBar, FilterChip } from '../../components/admin/ChipBar';
import { OverlapChart } from '../../components/admin/OverlapChart';
import { graphOf, touches, type GroupLink } from '../../components/admin/overlapGraph';
import { GroupSheet } from '../../components/admin/pickers';
import { groupsText, peopleText } from '../../components/admin/wording';
import { IconDisc } from '../../components/Icon';
import { Loaded } from '../../components/Loaded';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { EmptyState } from '../../components/States';
import { useTheme } from '../../context/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useEndpoint } from '../../hooks/useEndpoint';
import type { AdminScreenProps } from './routes';

function Overlaps({ picture }: { picture: OverlapPicture }): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'admin' });
  const { push } = useAppNavigation();
  const [selectedId, select] = useState<string | null>(null);
  const graph = graphOf(picture);
  const walls = graph.walls.filter((link) => touches(link, selectedId));
  const overlaps = graph.overlaps.filter((link) => touches(link, selectedId));
  const rowOf = ({ first, second }: GroupLink): { label: string; onPress: () => void } => ({
    label: t('pair', { first: first.name, second: second.name }),
    onPress: () => push('AdminGroup', { groupId: first.id }),
  });
  const leftOut = picture.groupsLeftOut;
  if (graph.groups.length === 0) {
    return (
      <EmptyState icon={Blend} title={t('groups.empty.all.title')} text={t('overlaps.empty')} />
    );
  }
  return (
    <>
      <Section note={leftOut > 0 ? t('overlaps.leftOut', { count: leftOut }) : undefined}>
        <OverlapChart graph={graph} selectedId={selectedId} onSelect={select} />
      </Section>
      {walls.length > 0 && (
        <Section title={t('group.separations')}>
          {walls.map((wall) => (
            <Row
              key={wall.key}
              {...rowOf(wall)}
              hint={
                wall.spannedBy.length > 0
                  ? t('overlaps.spanned', { groups: groupsText(wall.spannedBy) })
                  : t('overlaps.notSpanned')
              }
              leading={<IconDisc glyph={BrickWall} tone="danger" />}
            />
          ))}
        </Section>
      )}
      <Section title={t('overlaps.shared')}>
        {overlaps.length === 0 && <Row label={t('overlaps.none')} />}
        {overlaps.map((overlap) => (
          <Row
            key={overlap.key}
            {...rowOf(overlap)}
            hint={t('overlaps.through', { people: peopleText(overlap.people, overlap.total) })}
            leading={<IconDisc glyph={Blend} />}
          />
        ))}
      </Section>
    </>
  );
}

export function OverlapsScreen({ route }: AdminScreenProps<'AdminOverlaps'>): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [around, setAround] = useState(route.params?.around);
  const [picking, setPicking] = useState(false);
  const query = useEndpoint(getOverlaps, { query: { groupId: around?.id } });
  const label = t('admin.overlaps.around');
  return (
    <Screen title={t('admin.home.links.AdminOverlaps.label')} layout="sections">
      <View style={tw`-mx-2 -mb-3 mt-1`}>
        <ChipBar>
          <FilterChip
            label={label}
            value={around?.name}
            onOpen={() => setPicking(true)}
            onClear={() => setAround(undefined)}
          />
        </ChipBar>
      </View>
      <Loaded query={query}>{(picture) => <Overlaps key={around?.id} picture={picture} />}</Loaded>
      {picking && <GroupSheet title={label} onPick={setAround} onClose={() => setPicking(false)} />}
    </Screen>
  );
}
