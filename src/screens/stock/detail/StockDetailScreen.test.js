import { screen } from '@testing-library/react-native';

import {
  pressAlertButton,
  pressButton,
  selectMenuItem,
} from '../../../../dev/testing/interactions';
import {
  buildFabric,
  buildMaterialUse,
  buildProject,
} from '../../../../dev/testing/recordBuilders';
import { renderApp } from '../../../../dev/testing/renderApp';

const fabric = buildFabric({
  name: 'Linen',
  purchasedM: '3',
  shopId: 'missing-shop',
  photoIds: ['missing-photo'],
});

function renderDetail(records) {
  return renderApp({
    records: { fabric: [fabric], ...records },
    route: { name: 'StockDetail', params: { kind: 'fabric', itemId: fabric.id } },
  });
}

function buildUseRecords(status) {
  const project = buildProject({ name: 'Wrap skirt', status });
  return {
    project: [project],
    materialUse: [buildMaterialUse({ itemId: fabric.id, projectId: project.id, quantity: '1.2' })],
  };
}

test('shows the remaining stock', async () => {
  await renderDetail(buildUseRecords('inProgress'));

  expect(screen.getByLabelText('Remaining: 1.8 m')).toBeOnTheScreen();
});

test('lists the projects that use the item', async () => {
  await renderDetail(buildUseRecords('inProgress'));

  expect(screen.getByRole('link', { name: /Wrap skirt/ })).toHaveTextContent(/In progress · 1.2 m/);
});

test('shows the placeholder for a missing photo', async () => {
  await renderDetail();

  expect(screen.getByTestId('photo-placeholder')).toBeOnTheScreen();
});

test('says so when the item was deleted elsewhere', async () => {
  await renderDetail({ fabric: [{ ...fabric, deleted: true }] });

  expect(screen.getByText('This fabric is gone')).toBeOnTheScreen();
});

test('"Duplicate" opens a prefilled form', async () => {
  await renderDetail();

  await selectMenuItem('More actions', 'Duplicate');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Linen');
});

describe('deleting', () => {
  test.each(['want', 'inProgress'])(
    'is blocked by a project with status %s, which is named',
    async (status) => {
      const { services } = await renderDetail(buildUseRecords(status));

      await selectMenuItem('More actions', 'Delete');

      expect(services.alerts.currentAlert).toMatchObject({
        message: expect.stringContaining('Wrap skirt'),
        buttons: [{ label: 'OK' }],
      });
    },
  );

  test('is allowed when the project is completed', async () => {
    const { services } = await renderDetail(buildUseRecords('completed'));

    await selectMenuItem('More actions', 'Delete');
    await pressAlertButton(services, 'Delete');

    expect(screen.getByText('No fabrics yet')).toBeOnTheScreen();
  });

  test('can be undone', async () => {
    const { services } = await renderDetail();
    await selectMenuItem('More actions', 'Delete');
    await pressAlertButton(services, 'Delete');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: /^Linen, 3 m left/ })).toBeOnTheScreen();
  });

  test('offers to mark the item used up instead', async () => {
    const { services } = await renderDetail();

    await selectMenuItem('More actions', 'Delete');
    await pressAlertButton(services, 'Mark used up');

    expect(screen.getByLabelText('Remaining: 0 m')).toBeOnTheScreen();
  });
});
