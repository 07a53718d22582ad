import { screen } from 'expo-router/testing-library';

import { launch, press, quit, renderApp, saveReceipt } from '../../../test/support/app';

const CODE = { x: 0.7, y: 0.1, width: 0.2, height: 0.2, kind: 'code', dismissed: false };

test('where the number may have been missed, Save counts as a look only once the screen has asked for one', async () => {
  const app = await launch();
  const { id } = await saveReceipt(app, { type: 'prescription' }, { facts: { idRegions: [CODE] } });
  await quit(app);
  renderApp(`/document/${id}`);

  await press('Mask ID numbers');
  await screen.findByRole('button', { name: 'Wrongly outlined?' });
  await press('Save');
  await screen.findByRole('button', { name: 'Mask ID numbers' });
  await press('Cover all');
  await screen.findByText('Check for ID numbers');

  await press('Mask ID numbers');
  await screen.findByText(/^There may be more/);
  expect(screen.queryByText('ID number masked')).toBeNull();
  await press('Save');
  await screen.findByText('ID number masked');
});
