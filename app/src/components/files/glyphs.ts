import FileGlyph from 'lucide-react-native/icons/file';
import FileImage from 'lucide-react-native/icons/file-image';
import FileText from 'lucide-react-native/icons/file-text';
import type { Kind } from '../../services/files/previews';
import type { Glyph } from '../Icon';

export const KIND_GLYPHS: Record<Kind, Glyph> = {
  image: FileImage,
  pdf: FileText,
  text: FileText,
  other: FileGlyph,
};
