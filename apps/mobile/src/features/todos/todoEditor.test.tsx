import { aRepeat, aTodo } from '@mistleaf/almanac/testing/records';
import { screen } from '@testing-library/react-native';

import { choose, fillIn, goToDay, tap } from '../../testing/actions';
import { launchApp } from '../../testing/launchApp';
import { savedRows } from '../../testing/queries';

const tickBox = () => screen.getByRole('checkbox', { name: 'Bins' });

describe('a new to-do', () => {
  async function startNewTodo(title = 'Bins') {
    const phone = await launchApp();
    await goToDay(phone, '2027-01-08');
    await tap('Add to-do');
    await fillIn('Title', title);
    return phone;
  }

  it('is saved with its due date, repeat and priority', async () => {
    const phone = await startNewTodo();
    await choose('Priority', 'High');
    await choose('Repeat', 'Monthly');
    await tap('Save');
    expect(await savedRows(phone, 'todos')).toMatchObject([
      { title: 'Bins', due: '2027-01-08', priority: 'high', repeat: { type: 'monthly' } },
    ]);
  });

  it('waits on today when it has no due date', async () => {
    const phone = await startNewTodo();
    await tap('Due date', 'switch');
    await tap('Save');
    await goToDay(phone, '2027-01-04');
    expect(tickBox()).not.toBeChecked();
  });

  it('is shown on the day that it is due', async () => {
    await startNewTodo();
    await choose('Due', /January 12/);
    await tap('Save');
    expect(tickBox()).toBeOnTheScreen();
  });

  it('needs a title', async () => {
    await startNewTodo('');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Give it a title.');
  });

  it('needs a weekday to repeat on', async () => {
    await startNewTodo();
    await choose('Repeat', 'On chosen weekdays');
    await tap('Friday', 'checkbox');
    await tap('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one day.');
  });
});

describe('a repeating to-do', () => {
  async function openSecondDate(repeat = aRepeat()) {
    const todos = [aTodo({ title: 'Bins', due: '2027-03-01', repeat })];
    const phone = await launchApp({ todos });
    await goToDay(phone, '2027-03-08');
    await tap(/Bins/);
    return phone;
  }

  it('is done for the date that was opened, and no other', async () => {
    const phone = await openSecondDate();
    await tap(/^Done/, 'switch');
    await tap('Save');
    expect(tickBox()).toBeChecked();
    await goToDay(phone, '2027-03-01');
    expect(tickBox()).not.toBeChecked();
  });

  it('can be ended before the date that was opened', async () => {
    const phone = await openSecondDate(aRepeat({ until: '2027-03-29' }));
    await choose('Until', /March 3,/);
    await tap('Save');
    expect(await savedRows(phone, 'todos')).toMatchObject([{ repeat: { until: '2027-03-03' } }]);
  });

  it('is deleted whole, after a question that says so', async () => {
    const phone = await openSecondDate();
    await tap('Delete to-do');
    expect(screen.getByText('Delete this to-do and all its dates?')).toBeOnTheScreen();
    await tap('Delete');
    expect(await savedRows(phone, 'todos')).toEqual([]);
  });
});
