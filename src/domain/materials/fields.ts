import type { FieldsOf, Material } from '../records';
import { MAX_TAG_LENGTH, MAX_TITLE_LENGTH, webUrlSchema } from '../records/material';
import { normalizeSpacing } from '../text';
import { getMaterialType, splitFileName } from './fileTypes';

export interface MaterialFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
  thumbnail?: string;
}

export function hasFile(material: Pick<Material, 'localPath'>): boolean {
  return material.localPath !== null;
}

export function getFileName({ title, extension }: Material): string {
  return extension ? `${title}.${extension}` : title;
}

function toTitle(text: string): string {
  return normalizeSpacing(text).slice(0, MAX_TITLE_LENGTH);
}

export function buildFileFields(materialId: string, file: MaterialFile): FieldsOf<'materials'> {
  const { stem, extension } = splitFileName(file.name);
  return {
    title: toTitle(stem) || toTitle(file.name),
    type: getMaterialType(file),
    tags: [],
    localPath: materialId,
    remoteFileId: null,
    url: null,
    sizeBytes: file.bytes.length,
    mimeType: file.mimeType,
    extension,
    thumbnail: file.thumbnail ?? null,
  };
}

const ADDRESS_WITHOUT_SCHEME = /^[^\s/:@.]+(\.[^\s/:@.]+)+(:\d+)?([/?#]|$)/;

/** Returns an http or https URL, or `null`. An address typed without a scheme gets https. */
export function parseWebUrl(text: string): string | null {
  const address = text.trim();
  const url = ADDRESS_WITHOUT_SCHEME.test(address) ? `https://${address}` : address;
  if (!webUrlSchema.safeParse(url).success) return null;
  // Android matches schemes case-sensitively.
  return url.replace(/^https?/i, (scheme) => scheme.toLowerCase());
}

export function getHostName(url: string): string {
  return /^https?:\/\/(?:[^/?#]*@)?(?:www\.)?([^/?#]+)/i.exec(url)?.[1] ?? url;
}

export function buildLinkFields(url: string, title: string): FieldsOf<'materials'> {
  return {
    title: toTitle(title) || toTitle(getHostName(url)),
    type: 'link',
    tags: [],
    localPath: null,
    remoteFileId: null,
    url,
    sizeBytes: 0,
  };
}

/** Adds the comma-separated tags in `text`, in the spelling of a known tag that differs by case. */
export function addTags(
  tags: readonly string[],
  text: string,
  knownTags: readonly string[],
): string[] {
  const result = new Set(tags);
  for (const part of text.split(',')) {
    const tag = normalizeSpacing(part).slice(0, MAX_TAG_LENGTH);
    const isSameTag = (other: string): boolean => other.toLowerCase() === tag.toLowerCase();
    if (tag !== '') result.add([...result, ...knownTags].find(isSameTag) ?? tag);
  }
  return [...result];
}
