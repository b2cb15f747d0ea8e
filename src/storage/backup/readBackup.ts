import { str as crc32 } from 'crc-32';
import { sameBytes } from '@/platform/bytes';
import type { Pause } from '@/platform/scheduling/timeSlices';
import type { IncomingFile } from '@/platform/sharing/pickFileContract';
import { inSlices, mapping, type Steps } from '@/work/steps';
import { StorageError } from '../errors';
import { framed, HEADER_SIZE, readHeader } from '../format/frames';
import { newItem, type Item } from '../format/item';
import { utf8 } from '../format/json';
import { isId, withCleanName, type ItemDetails } from '../format/metadata';
import { unpackRemains } from '../format/unpack';
import { unknownEntry } from '../library/entry';
import {
  BACKUP_LIMITS,
  ENDING,
  ITEM_LABEL,
  MANIFEST_LABEL,
  manifestJson,
  OPENING,
  type Progress,
} from './backupFormat';
import { framesIn } from './readFrames';
import { areOfOneItem, checkingWhole, FEWEST_FRAMES, isUnderLabel, type Section } from './sections';

/** An item of a backup. `item` is null if none of its writing could be read. */
export interface FoundItem {
  id: string;
  details: ItemDetails;
  item: Item | null;
  isWhole: boolean;
}

/** What reading learns of the file as a whole. */
export interface Survey {
  /** How many documents its list names. */
  documentCount?: number;
  /** Whole items may be gone, and there is no list to name them. */
  mayLackOthers?: boolean;
}

/** Refuses a wrong, newer or oversized file from its size and its two ends alone. */
export async function checkBackup(file: IncomingFile, limits = BACKUP_LIMITS): Promise<void> {
  const resembles = async (offset: number, body: Uint8Array) => {
    const expected = framed([body]);
    const bytes = await file.read(Math.max(offset, 0), expected.length);
    // Throws for a newer format, whatever its frames hold.
    readHeader(bytes);
    return expected.filter((byte, at) => byte === bytes[at]).length > expected.length / 2;
  };
  const endingAt = file.size - HEADER_SIZE - ENDING.length;
  if (!(await resembles(0, OPENING)) && !(await resembles(endingAt, ENDING)))
    throw new StorageError('notABackup');
  if (file.size > limits.file) throw new StorageError('tooLarge');
}

const bytesAfter = (label: string, body: Uint8Array) =>
  sameBytes(body.subarray(0, label.length), utf8(label)) ? body.subarray(label.length) : null;

function* readingManifest(json: Uint8Array): Steps<Map<string, ItemDetails> | null> {
  try {
    const list = yield* manifestJson(json);
    return new Map(
      yield* mapping(list, ({ id, details }) => [id, withCleanName(details)] as const),
    );
  } catch {
    return null;
  }
}

/** For an item whose label is lost: the listed id, or else one that is the same on every try. */
function idByDetails(details: ItemDetails, awaited: ReadonlyMap<string, ItemDetails>): string {
  const json = JSON.stringify(details);
  for (const [id, listed] of awaited) if (JSON.stringify(listed) === json) return id;
  return `${(crc32(json) >>> 0).toString(16).padStart(8, '0')}-0000-4000-8000-000000000000`;
}

/** A folder is no more than its details, so the list is enough to bring it back. */
function fromDetailsAlone(id: string, details: ItemDetails): FoundItem {
  const item = details.kind === 'folder' ? newItem(details, details.createdAt) : null;
  return { id, details, item, isWhole: item !== null };
}

async function readSection(
  section: Section,
  awaited: ReadonlyMap<string, ItemDetails>,
  pause: Pause,
): Promise<FoundItem> {
  const labeledId = section.label?.id;
  const presumed = awaited.get(labeledId ?? '') ?? unknownEntry('', 0).details;
  const isWhole = await inSlices(checkingWhole(section), pause);
  const item = await unpackRemains(section.frames, presumed, isWhole, pause);
  const details = item?.details ?? presumed;
  const id = labeledId ?? idByDetails(details, awaited);
  const hasWriting = !!item && item.draft.ink.chunks.length + item.draft.text.layouts.length > 0;
  return item && (isWhole || hasWriting)
    ? { id, details, item, isWhole }
    : fromDetailsAlone(id, details);
}

/**
 * The items of a backup, each read as it is asked for, and then those that only its list names.
 * Throws a `StorageError` if the file is no backup, is of a newer format or is past the limits.
 */
export async function* itemsIn(
  file: IncomingFile,
  progress: Progress,
  limits = BACKUP_LIMITS,
  survey: Survey = {},
): AsyncGenerator<FoundItem> {
  await checkBackup(file, limits);
  /** The listed items that have yet to turn up. */
  let awaited = new Map<string, ItemDetails>();
  let section: Section = { frames: [] };
  let [lastNumber, mayHaveLostItem, hasEnded] = [0, false, false];

  async function* finishSection(nextLabel?: number) {
    const finished = { ...section, nextLabel };
    section = { frames: [] };
    if (finished.frames.length === 0) {
      mayHaveLostItem ||= !!finished.label;
      return;
    }
    const found = await readSection(finished, awaited, progress.pause);
    awaited.delete(found.id);
    yield found;
  }

  for await (const frame of framesIn(file, progress, limits.item)) {
    const { number, body } = frame;
    mayHaveLostItem ||= number - lastNumber > FEWEST_FRAMES;
    lastNumber = number;
    hasEnded = sameBytes(body, ENDING);
    const [label, manifest] = [bytesAfter(ITEM_LABEL, body), bytesAfter(MANIFEST_LABEL, body)];
    const id = label && new TextDecoder().decode(label);
    if (hasEnded || id !== null) {
      yield* finishSection(number);
      if (id === null) break;
      if (isId(id)) section.label = { id, number };
    } else if (manifest !== null) {
      const listed = await inSlices(readingManifest(manifest), progress.pause);
      if (!listed) continue;
      awaited = listed;
      survey.documentCount = [...listed.values()].filter(({ kind }) => kind === 'document').length;
    } else if (number > 0) {
      const last = section.frames.at(-1);
      const isLabeled = section.label && isUnderLabel(section.label.number, frame);
      if (!(last ? areOfOneItem(last, frame) : isLabeled)) yield* finishSection();
      if (number > (section.frames.at(-1)?.number ?? 0)) section.frames.push(frame);
    }
  }
  yield* finishSection();
  survey.mayLackOthers = survey.documentCount === undefined && (mayHaveLostItem || !hasEnded);
  for (const [id, details] of awaited) yield fromDetailsAlone(id, details);
}
