import * as z from 'zod/mini';
import { id, moment, text } from './fields';

export const MAX_ATTACHMENTS = 5;

export const attachmentSchema = z.object({
  id,
  maintenanceId: id,
  filePath: text,
  mimeType: text,
  createdAt: moment,
});
