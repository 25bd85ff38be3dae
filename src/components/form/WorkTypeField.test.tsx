import { render, screen, userEvent } from '@testing-library/react-native';
import { Formik } from 'formik';

import { WorkTypeField } from './WorkTypeField';

function renderField(trade) {
  render(
    <Formik initialValues={{ trade }} onSubmit={jest.fn()}>
      <WorkTypeField name="trade" label="Trade" />
    </Formik>,
  );
}

test('the type selected at mount is first in a scrolling row', () => {
  renderField('Gardening');

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName('Gardening');
});

test('the free-text field stays open when its text matches a suggestion', async () => {
  renderField('Lif');

  await userEvent.type(screen.getByLabelText('Other trade'), 't doors');

  expect(screen.getByLabelText('Other trade')).toHaveDisplayValue('Lift doors');
});
