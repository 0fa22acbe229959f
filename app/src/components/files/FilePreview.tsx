import type { Attachment } from '@bulkhead/client';
import { safeFileName } from '@bulkhead/protocol/attachments';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, Platform, Pressable, ScrollView, View } from 'react-native';
import { useMembership } from '../../context/MembershipContext';
import { useTheme } from '../../context/ThemeContext';
import { PdfView } from '../../services/files/PdfView';
import { kindOf, type Preview } from '../../services/files/previews';
import { Banner } from '../Banner';
import { EmptyState } from '../States';
import { Text } from '../Text';
import { KIND_GLYPHS } from './glyphs';
import { sizeText } from './wording';

const ZOOM = 2.5;
const MONOSPACE = Platform.OS === 'ios' ? 'Menlo' : 'monospace';
/** Up to 80 lines, since one very tall text is more than a phone can draw. */
const PARAGRAPH = /(?:[^\n]{0,400}\n){1,80}|[^\n]{1,4000}\n?/g;

interface ImageProps {
  uri: string;
  name: string;
  onUnreadable: () => void;
}

function ZoomableImage({ uri, name, onUnreadable }: ImageProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [zoomed, setZoomed] = useState(false);
  const scale = zoomed ? ZOOM : 1;
  return (
    <View style={tw`flex-1`} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <ScrollView>
        <ScrollView horizontal>
          <Pressable
            role="button"
            aria-label={t(zoomed ? 'files.viewer.zoomOut' : 'files.viewer.zoomIn', { name })}
            onPress={() => setZoomed(!zoomed)}
          >
            {/* Out of the pointer's reach, so that a browser offers no "Save image". */}
            <View style={{ pointerEvents: 'none' }}>
              <Image
                source={{ uri }}
                resizeMode="contain"
                onError={onUnreadable}
                style={{ width: frame.width * scale, height: frame.height * scale }}
              />
            </View>
          </Pressable>
        </ScrollView>
      </ScrollView>
    </View>
  );
}

function PlainText({ text, isCut }: { text: string; isCut: boolean }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { allowExport } = useMembership().policy;
  const paragraphs = useMemo(() => text.replaceAll('\r\n', '\n').match(PARAGRAPH) ?? [], [text]);
  return (
    <FlatList
      data={paragraphs}
      contentContainerStyle={tw`p-5`}
      ListFooterComponent={
        isCut ? <Banner text={t('files.viewer.cut')} style={tw`mt-4`} /> : undefined
      }
      renderItem={({ item }) => (
        <Text
          variant="detail"
          selectable={allowExport}
          style={[tw`leading-5`, { fontFamily: MONOSPACE }]}
        >
          {item.replace(/\n$/, '')}
        </Text>
      )}
    />
  );
}

interface Props {
  attachment: Attachment;
  preview: Preview;
  uri: string | undefined;
}

export function FilePreview({ attachment, preview, uri }: Props): ReactElement {
  const { t } = useTranslation();
  const [unreadable, setUnreadable] = useState(false);
  const onUnreadable = useCallback(() => setUnreadable(true), []);
  if (preview.kind === 'text') return <PlainText {...preview} />;
  if (preview.kind === 'pdf' && !unreadable) {
    return <PdfView bytes={preview.bytes} onUnreadable={onUnreadable} />;
  }
  if (uri && !unreadable) {
    return (
      <ZoomableImage uri={uri} name={safeFileName(attachment.name)} onUnreadable={onUnreadable} />
    );
  }
  return (
    <EmptyState
      icon={KIND_GLYPHS[kindOf(attachment)]}
      title={t('files.viewer.noPreview')}
      text={t('files.viewer.noPreviewHint', { size: sizeText(attachment.sizeBytes) })}
    />
  );
}
