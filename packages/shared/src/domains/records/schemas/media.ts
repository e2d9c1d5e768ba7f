import { z } from "zod";

export const localFileSchema = z.object({
  id: z.string(),
  fileName: z.string().nullable(),
  mimeType: z.string(),
  sizeBytes: z.number(),
});
