import { Image, type ImageProps } from 'react-native';
import { useThumbnail } from '@/hooks/useThumbnail';
import type { DocumentInfo } from '@/notebook/document/details';

interface DocumentThumbnailProps extends Pick<ImageProps, 'style' | 'testID'> {
  document: Pick<DocumentInfo, 'id' | 'updatedAt'>;
}

/** A component of its own, so that an editor that opens or closes renders no card again. */
export function DocumentThumbnail({ document, ...image }: DocumentThumbnailProps) {
  const uri = useThumbnail(document);
  return uri ? <Image aria-hidden source={{ uri }} {...image} /> : null;
}
