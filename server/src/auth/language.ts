import { LANGUAGES, type Language } from '@bringsel/core';
import type { FastifyRequest } from 'fastify';

export const languageOf = ({ headers }: Pick<FastifyRequest, 'headers'>): Language =>
  LANGUAGES.find((language) => headers['accept-language']?.startsWith(language)) ?? 'en';
