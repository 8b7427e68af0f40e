import { PHOTO_MAX_BYTES } from '@binocle/common';
import type { RequestHandler } from 'express';
import multer from 'multer';
import { ApiError } from '../utils/ApiError.ts';

// In memory, so that a refused or aborted upload leaves nothing on the disk.
const readForm = multer({
  storage: multer.memoryStorage(),
  limits: { fileSize: PHOTO_MAX_BYTES, files: 1, fields: 8, fieldSize: 1024 },
}).single('photo');

export const photoUpload: RequestHandler = (request, response, next) => {
  readForm(request, response, (error: unknown) => next(error ? toApiError(error) : undefined));
};

function toApiError(error: unknown): ApiError {
  if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
    return new ApiError(
      'photo_too_large',
      `A photo may be at most ${PHOTO_MAX_BYTES / 2 ** 20} MB.`,
    );
  }
  return new ApiError('invalid_request', 'Send a whole form with one file, in the field "photo".');
}
