import { buildReferenceCard } from '@test/factories';

import { buildCardListing, searchCards } from '../utils/search-cards';

const LISTINGS = [
  buildReferenceCard({
    id: 'ards',
    title: 'ARDS',
    category: 'Diseases',
    body: 'Oxygen by P/F ratio.',
  }),
  buildReferenceCard(),
].map(buildCardListing);

it.each([
  ['fio2', ['oxygen-devices']],
  ['  VARIABLE   cannula ', ['oxygen-devices']],
  ['P/F', ['ards']],
  ['100%', []],
  ['_', []],
  ['oxygen', ['oxygen-devices', 'ards']],
])('returns for "%s" the cards %j, title matches first', (query, expectedIds) => {
  const matches = searchCards(LISTINGS, query);

  expect(matches.map((card) => card.id)).toEqual(expectedIds);
});
