import { listTemplates } from '@crossweight/core/templates/templates';
import { Router } from 'express';

export function createTemplateRouter(): Router {
  const body = JSON.stringify({ templates: listTemplates() });
  return Router().get('/', (_request, response) => {
    response.set('Cache-Control', 'public, max-age=3600').type('json').send(body);
  });
}
