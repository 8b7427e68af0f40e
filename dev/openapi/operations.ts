import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import {
  countrySchema,
  dropOffPointSchema,
  dropOffQuerySchema,
  feedbackSchema,
  identificationSchema,
  identifyContextSchema,
  identifyTextSchema,
  lookupQuerySchema,
  lookupReplySchema,
  postcodeReplySchema,
  regionSchema,
  regionsQuerySchema,
  ruleSetQuerySchema,
  ruleSetSchema,
  type ErrorCode,
} from '@binocle/common';
import { z } from 'zod';

export type Operation = RouteConfig & { errors: ErrorCode[] };

export const json = (schema: z.ZodType): Record<string, { schema: z.ZodType }> => ({
  'application/json': { schema },
});

const photoFormSchema = identifyContextSchema.extend({
  photo: z.string().meta({
    format: 'binary',
    description: 'JPEG, PNG or WebP, of at most 5 MB and 16 megapixels',
  }),
});

export const OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/health',
    summary: 'Whether photos can be identified',
    security: [],
    responses: {
      200: { description: 'They can', content: json(z.object({ status: z.literal('ok') })) },
    },
    errors: ['model_unavailable'],
  },
  {
    method: 'get',
    path: '/countries',
    summary: 'The countries covered',
    responses: { 200: { description: 'By name', content: json(countrySchema.array()) } },
    errors: ['invalid_device_id'],
  },
  {
    method: 'get',
    path: '/regions',
    summary: "A country's regions",
    request: { query: regionsQuerySchema },
    responses: { 200: { description: 'All of them', content: json(regionSchema.array()) } },
    errors: ['invalid_device_id', 'invalid_request'],
  },
  {
    method: 'get',
    path: '/regions/lookup',
    summary: "The region at a position or, with none, the country of the caller's address",
    request: { query: lookupQuerySchema },
    responses: {
      200: {
        description: 'countryCode and region are null outside coverage',
        content: json(lookupReplySchema),
      },
    },
    errors: ['invalid_device_id', 'invalid_request'],
  },
  {
    method: 'get',
    path: '/regions/postcode/{postcode}',
    summary: 'The councils that a UK postcode or outcode could be in',
    request: { params: z.object({ postcode: z.string() }) },
    responses: {
      200: {
        description: 'Likeliest first, and one when certain',
        content: json(postcodeReplySchema),
      },
    },
    errors: ['invalid_device_id', 'invalid_postcode', 'postcode_unlisted'],
  },
  {
    method: 'get',
    path: '/rulesets/{id}',
    summary: "A region's bins and the rule for every item",
    request: { params: z.object({ id: z.string() }), query: ruleSetQuerySchema },
    responses: {
      200: { description: 'The rule set, flattened', content: json(ruleSetSchema) },
      304: { description: 'The version is no higher than `since`' },
    },
    errors: ['invalid_device_id', 'invalid_request', 'not_found'],
  },
  {
    method: 'post',
    path: '/identify',
    summary: 'Names the item in a photo, or in a description of 2 to 120 characters',
    request: {
      body: {
        required: true,
        content: {
          ...json(identifyTextSchema),
          'multipart/form-data': { schema: photoFormSchema },
        },
      },
    },
    responses: {
      200: {
        description: 'itemKey is `none` when there is no item',
        content: json(identificationSchema),
      },
    },
    errors: [
      'invalid_device_id',
      'invalid_request',
      'invalid_text',
      'unknown_region',
      'photo_missing',
      'photo_unreadable',
      'request_too_large',
      'photo_too_large',
      'photo_format_unsupported',
      'rate_limited',
      'model_unavailable',
      'busy',
    ],
  },
  {
    method: 'get',
    path: '/dropoff',
    summary: 'Drop-off points within `radius` km',
    request: { query: dropOffQuerySchema },
    responses: {
      200: {
        description: 'The nearest 1,000 at most, nearest first',
        content: json(dropOffPointSchema.array()),
      },
    },
    errors: ['invalid_device_id', 'invalid_request'],
  },
  {
    method: 'post',
    path: '/feedback',
    summary: 'Reports an answer as incorrect',
    request: { body: { required: true, content: json(feedbackSchema) } },
    responses: {
      201: {
        description: 'Stored. The same id twice stores one report',
        content: json(feedbackSchema.pick({ id: true })),
      },
    },
    errors: [
      'invalid_device_id',
      'invalid_request',
      'unknown_region',
      'request_too_large',
      'rate_limited',
      'busy',
    ],
  },
];
