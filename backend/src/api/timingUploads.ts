import { pipeline } from 'node:stream/promises';
import { recordIdSchema } from '@crossweight/core/records/fields';
import { timingUploadSchema } from '@crossweight/core/records/timingUpload';
import { TimingError } from '@crossweight/core/timing/failures';
import { buildFileKey } from '@crossweight/core/timing/fileFormats';
import { MAX_FILE_BYTES } from '@crossweight/core/timing/limits';
import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import multer from 'multer';
import { z } from 'zod';
import { BadRequestError } from '../errors';
import { getUserId } from '../middleware/authentication';
import type { TimingUploadService } from '../services/timingUploads';
import { buildUploadResponse, createTimingApiError } from './timingResponses';
import { parseInput } from './validation';

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;

const idSchema = z.object({ id: recordIdSchema });
const fieldsSchema = timingUploadSchema.pick({ sessionId: true, kind: true }).extend(idSchema.shape);
const parseMultipart = multer({ limits: { fileSize: MAX_FILE_BYTES, fields: 10, fieldSize: 1024 } }).single('file');

function receiveFile(request: Request, response: Response): Promise<Buffer> {
  if (Number(request.get('Content-Length')) > MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES) {
    throw new TimingError('file_too_large');
  }
  return new Promise((resolve, reject) => {
    void parseMultipart(request, response, (error: unknown) => {
      if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')
        reject(new TimingError('file_too_large'));
      else if (!error && request.file) resolve(request.file.buffer);
      else reject(new BadRequestError('Expected multipart/form-data with id, sessionId, kind and one part named file'));
    });
  });
}

const mapTimingError: ErrorRequestHandler = (error: unknown, _request, _response, next) => {
  next(error instanceof TimingError ? createTimingApiError(error.code) : error);
};

export function createTimingUploadRouter(service: TimingUploadService): Router {
  const router = Router();

  router.post('/', async (request, response) => {
    const userId = getUserId(response);
    await service.admitUpload(userId);
    const bytes = await receiveFile(request, response);
    const fields = parseInput(fieldsSchema, request.body);
    response.json(buildUploadResponse(fields.id, await service.saveUpload(userId, fields, bytes)));
  });

  router.get('/:id/file', async (request, response) => {
    const { id } = parseInput(idSchema, request.params);
    const { kind, chunks } = await service.openFile(getUserId(response), id);
    response.attachment(buildFileKey(id, kind));
    await pipeline(chunks, response);
  });

  return router.use(mapTimingError);
}
