import { findChapter } from '@/book/contents';
import type { Destination } from '@/book/places';

// Every address is relative, so the folder works wherever it is put.
export const linkTo = (href: string) => ({ role: 'link', href }) as const;

/** A chapter's folder shows its main arrangement, and holds a folder for each other one. */
export function folderOf(chapterId: string, arrangementId?: string): string {
  const mainId = findChapter(chapterId)!.structure?.arrangements[0].id;
  return (arrangementId ?? mainId) === mainId ? `${chapterId}/` : `${chapterId}/${arrangementId}/`;
}

export const addressOf = ({ chapterId, arrangementId, place }: Destination) =>
  `${folderOf(chapterId, arrangementId)}#${place}`;
