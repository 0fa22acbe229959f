/** An arc diagram. Each group keeps a row, so that names never collide however many there are. */
import BrickWall from 'lucide-react-native/icons/brick-wall';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { touches, type GroupLink, type OverlapGraph } from './overlapGraph';
import { layOut } from './overlapLayout';

/** Beyond this many links, overlaps recede and lose their counts until a group is selected. */
const MOST_MARKED_LINKS = 24;
const FADED = 0.12;
const RECEDED = 0.4;
const WALL_DASHES = '6 5';

function Legend(): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const keys = [
    { label: t('admin.overlaps.legendShared'), stroke: colors['brand-ink'] },
    { label: t('admin.overlaps.legendWall'), stroke: colors.ink, dashes: WALL_DASHES },
  ];
  return (
    <View aria-hidden style={tw`flex-row flex-wrap justify-center gap-x-5 gap-y-1 px-4`}>
      {keys.map(({ label, stroke, dashes }) => (
        <View key={label} style={tw`flex-row items-center gap-2`}>
          <Svg width={28} height={4}>
            <Path d="M0 2H28" stroke={stroke} strokeWidth={3} strokeDasharray={dashes} />
          </Svg>
          <Text variant="hint" color="muted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface Props {
  graph: OverlapGraph;
  selectedId: string | null;
  onSelect: (groupId: string | null) => void;
}

export function OverlapChart({ graph, selectedId, onSelect }: Props): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const layout = layOut(graph, width, useWindowDimensions().fontScale);
  const { groups, overlaps, walls } = graph;
  const links = [...overlaps, ...walls];
  const arc = (link: GroupLink): { d: string; opacity: number } => ({
    d: layout.pathOf(link),
    opacity: touches(link, selectedId) ? 1 : FADED,
  });
  const crowded = selectedId === null && links.length > MOST_MARKED_LINKS;
  const marked = crowded ? walls : links.filter((link) => touches(link, selectedId));

  return (
    <View style={tw`py-3`}>
      <Legend />
      <Text variant="hint" color="muted" style={tw`px-4 pb-2 pt-1 text-center`}>
        {t('admin.overlaps.howTo')}
      </Text>
      <View style={tw`flex-row`}>
        <View style={tw`w-2/5 pl-2`}>
          {groups.map(({ id, name, kind, memberCount }) => (
            <Touchable
              key={id}
              role="radio"
              aria-label={name}
              aria-checked={id === selectedId}
              onPress={() => onSelect(id === selectedId ? null : id)}
              style={[
                tw`items-end justify-center rounded-xl px-2 ${id === selectedId ? 'bg-brand-tint' : ''}`,
                { height: layout.rowHeight },
              ]}
            >
              <Text variant="caption" numberOfLines={2} style={tw`max-w-full text-right`}>
                {name}
              </Text>
              <Text variant="hint" color="muted" numberOfLines={1}>
                {kind === 'announcement'
                  ? t('admin.groups.kinds.announcement')
                  : t('common.people', { count: memberCount })}
              </Text>
            </Touchable>
          ))}
        </View>
        <View
          accessible
          role="img"
          aria-label={t('admin.overlaps.picture')}
          style={tw`flex-1`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width={width} height={groups.length * layout.rowHeight}>
            <G fill="none">
              {overlaps.map((link) => (
                <Path
                  key={link.key}
                  {...arc(link)}
                  stroke={colors['brand-ink']}
                  strokeOpacity={crowded ? RECEDED : 1}
                  strokeWidth={layout.thicknessOf(link)}
                />
              ))}
              {walls.map((link) => (
                <Path
                  key={link.key}
                  {...arc(link)}
                  stroke={colors.ink}
                  strokeWidth={2}
                  strokeDasharray={WALL_DASHES}
                />
              ))}
            </G>
            {groups.map((group) => (
              <Circle
                key={group.id}
                {...layout.nodeOf(group)}
                fill={group.kind === 'ordinary' ? colors['brand-ink'] : colors.card}
                stroke={group.kind === 'ordinary' ? colors.card : colors['brand-ink']}
                strokeWidth={2}
              />
            ))}
          </Svg>
          {marked.map((link) => (
            <View
              key={link.key}
              style={[
                tw`absolute h-6 min-w-6 items-center justify-center rounded-full px-1 ${'total' in link ? 'border border-brand-ink bg-card' : 'bg-destroy'}`,
                layout.markOf(link),
              ]}
            >
              {'total' in link ? (
                <Text variant="stamp" allowFontScaling={false} style={tw`font-bold`}>
                  {link.total}
                </Text>
              ) : (
                <Icon glyph={BrickWall} size={14} color="white" />
              )}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
