import { IDENTIFICATIONS_PER_HOUR } from '@binocle/common';
import { Router, type RequestHandler } from 'express';
import type { Context } from '../context.ts';
import { postPhoto, postText } from '../controllers/identifyController.ts';
import { jsonBody } from '../middleware/jsonBody.ts';
import { admitPhotos } from '../middleware/photoAdmission.ts';
import { photoUpload } from '../middleware/photoUpload.ts';
import { limitPerHour } from '../middleware/rateLimit.ts';

const onlyForms: RequestHandler = (request, _response, next) => {
  next(request.is('multipart/form-data') ? undefined : 'route');
};

export function identifyRoutes(context: Context): Router {
  const limits = {
    perDevice: IDENTIFICATIONS_PER_HOUR,
    perAddress: context.settings.addressLimitPerHour,
  };
  return Router()
    .post('/identify', limitPerHour(limits, context.clock))
    .post('/identify', onlyForms, admitPhotos(), photoUpload, postPhoto(context))
    .post('/identify', jsonBody, postText(context));
}
