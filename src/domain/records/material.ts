import { z } from 'zod';

export const materialSchema = z.object({
  title: z.string().trim().min(1),
  type: z.enum(['worksheet', 'image', 'pdf', 'link', 'other']),
  tags: z.array(z.string()),
  localPath: z.string().nullable(),
  remoteFileId: z.string().nullable(),
  url: z.string().nullable(),
  sizeBytes: z.int().min(0),
});
