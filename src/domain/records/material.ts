import { z } from 'zod';

export const MATERIAL_TYPES = ['worksheet', 'image', 'pdf', 'link', 'other'] as const;
export const MAX_MATERIAL_BYTES = 25 * 1024 * 1024;
export const MAX_TITLE_LENGTH = 200;
export const MAX_TAG_LENGTH = 40;

export type MaterialType = (typeof MATERIAL_TYPES)[number];

export const webUrlSchema = z
  .string()
  .max(4000)
  .regex(/^https?:\/\/[^\s/?#]\S*$/i);

export const materialSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  type: z.enum(MATERIAL_TYPES),
  tags: z.array(z.string().min(1).max(MAX_TAG_LENGTH)),
  /** The file's name in a device's file store, which is the material's id. `null` for a link. */
  localPath: z.string().nullable(),
  /** Set to the material's id once every chunk of the file is on the server. */
  remoteFileId: z.string().nullable(),
  url: webUrlSchema.nullable(),
  sizeBytes: z.int().min(0).max(MAX_MATERIAL_BYTES),
  mimeType: z.string().nullish(),
  /** In lower case, without the dot. */
  extension: z.string().nullish(),
  /** A small JPEG in base64. It is part of the record so that it shows before the file is there. */
  thumbnail: z.string().nullish(),
});
