import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import { buildQuestion, buildReferenceCard, CORRECT_OPTION } from '@test/factories';
import { renderApp } from '@test/render-app';
import { fillField, pressButton } from '@test/user-actions';

const CARDS = [
  buildReferenceCard({
    id: 'ards',
    title: 'ARDS',
    category: 'A new category',
    body: 'Oxygen by P/F ratio.',
  }),
  buildReferenceCard(),
  buildReferenceCard({ id: 'retired', title: 'Retired card', isRetired: true, body: 'Old.' }),
  buildReferenceCard({
    id: 'pacing',
    kind: 'tip',
    title: 'Pace yourself',
    category: 'Exam day',
    body: 'Go.',
  }),
];

function renderLibrary(url: string, referenceCards = CARDS) {
  return renderApp({ url, isPaid: true, content: { referenceCards } });
}

function renderCardBody(body: string) {
  return renderLibrary('/library/oxygen-devices', [buildReferenceCard({ body })]);
}

describe('card lists', () => {
  it('lists a category that the app does not know', async () => {
    await renderLibrary('/library');

    expect(screen.getByRole('heading', { name: 'A new category' })).toBeOnTheScreen();
  });

  it('omits retired cards and tips from the library', async () => {
    await renderLibrary('/library');

    expect(screen.getByText('Oxygen devices')).toBeOnTheScreen();
    expect(screen.queryByText(/Retired card|Pace yourself/)).toBeNull();
  });

  it('keeps the search after a card is closed', async () => {
    await renderLibrary('/library');
    await fillField('Search reference cards', 'fio2');

    await pressButton(/^Oxygen devices/);
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: '1 result' })).toBeOnTheScreen();
  });

  it('offers the whole list when nothing matches', async () => {
    await renderLibrary('/tips');
    await fillField('Search tips', 'cannula');

    await pressButton('Show all');

    expect(screen.getByText('Pace yourself')).toBeOnTheScreen();
  });

  it.each(['/library', '/tips', '/library/ards'])(
    'shows a free account the paywall at %s',
    async (url) => {
      await renderApp({ url, content: { referenceCards: CARDS } });

      expect(screen.getByText('Everything you need for exam day')).toBeOnTheScreen();
    },
  );

  it.each(['/library', '/library/oxygen-devices'])(
    'offers a download at %s for a preview',
    async (url) => {
      const { summary, body, ...preview } = buildReferenceCard();

      await renderApp({
        url,
        isPaid: true,
        content: { referenceCards: [{ ...preview, isLocked: true }] },
      });

      expect(screen.getByRole('button', { name: 'Download now' })).toBeOnTheScreen();
    },
  );
});

describe('card', () => {
  it('labels each table cell with its column header', async () => {
    await renderCardBody('| Type | SVR |\n| --- | --- |\n| **Cardiogenic** | High |');

    expect(screen.getByLabelText('Type: Cardiogenic. SVR: High')).toBeOnTheScreen();
  });

  it('exposes Markdown headings as headings', async () => {
    await renderCardBody('## Worked example');

    expect(screen.getByRole('heading', { name: 'Worked example' })).toBeOnTheScreen();
  });

  it('joins wrapped lines', async () => {
    await renderCardBody('Check the\ncuff.');

    expect(screen.getByText('Check the cuff.')).toBeOnTheScreen();
  });

  it('makes no typographic replacements', async () => {
    await renderCardBody('Choose (c) first.');

    expect(screen.getByText('Choose (c) first.')).toBeOnTheScreen();
  });

  it('renders no images', async () => {
    await renderCardBody('![Mask](https://images.test/mask.png)');

    expect(screen.UNSAFE_queryByType(Image)).toBeNull();
  });

  it('replaces itself with the next card, so that Back returns to the list', async () => {
    await renderLibrary('/library', [
      buildReferenceCard(),
      buildReferenceCard({ id: 'humidity', title: 'Humidity', body: 'Warm the gas.' }),
    ]);
    await pressButton(/^Oxygen devices/);
    await pressButton(/^Humidity/);
    expect(screen.getByText('Warm the gas.')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByLabelText('Search reference cards')).toBeOnTheScreen();
  });

  it('does not show a retired card', async () => {
    await renderLibrary('/library/retired');

    expect(screen.getByText('We couldn’t find that card')).toBeOnTheScreen();
  });

  it('returns to the question whose rationale opened it', async () => {
    const questions = [buildQuestion({ referenceCardId: 'oxygen-devices' })];
    await renderApp({
      url: '/modules/oxygen-therapy',
      isPaid: true,
      content: { questions, referenceCards: CARDS },
    });
    await pressButton(/^Start/);
    await pressButton(CORRECT_OPTION);
    await pressButton(/Oxygen devices/);
    expect(screen.getByText('A cannula gives a variable FiO₂.')).toBeOnTheScreen();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Rationale' })).toBeOnTheScreen();
  });
});
