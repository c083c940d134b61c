import { buildExcerpt } from './excerpt';
import { splitSearchTerms } from './searchTerms';

test('marks the words that contain a term and keeps their spelling', () => {
  const excerpt = buildExcerpt('Très glissant, slicked over', splitSearchTerms('tres slick'));
  expect(excerpt.filter(({ isMatch }) => isMatch).map(({ text }) => text)).toEqual(['Très', 'slicked']);
});

test('starts shortly before a match that is deep in the text', () => {
  const excerpt = buildExcerpt(`${'lap '.repeat(200)}cushion`, splitSearchTerms('cushion'));
  expect(excerpt.map(({ text }) => text).join(' ')).toBe('… lap lap lap lap lap cushion');
});
