import { aRepeat, aSlot, aTimetable, aTodo } from '@mistleaf/almanac/testing/records';
import { act, screen } from '@testing-library/react-native';

import { fakeWeather } from '../../../../dev/standIns/fakeWeather';
import { nodesIn } from '../../../../dev/standIns/widgetTree';
import { phoneHomeScreen } from '../phone/phoneHomeScreen';
import { tap } from '../testing/actions';
import { launchApp, launchOn, passTime, restartApp, SEOUL } from '../testing/launchApp';
import { placeWidget, wakeUp } from './testing/closedApp';

const todos = [
  aTodo({ id: 'plants', title: 'Plants', due: '2027-01-04' }),
  aTodo({ id: 'books', title: 'Books' }),
];

const checkbox = (name) => screen.getByRole('checkbox', { name });
const labelsOf = (widget) => nodesIn(widget.tree).map(({ props }) => props.accessibilityLabel);

async function openAppWith(widgetName) {
  const phone = await launchApp({ todos });
  const widget = await act(() => phone.homeScreen.place(widgetName));
  widget.drawCount = 0;
  return { phone, widget };
}

describe('a to-do ticked on the widget', () => {
  it.each(['Plants', 'Books'])('is saved with the app closed (%s)', async (title) => {
    const { phone, widget } = await placeWidget('PlansWidget', { todos });
    wakeUp(phone);
    await widget.tap(title);
    await launchOn(phone);
    expect(checkbox(title)).toBeChecked();
  });

  it('shows at once in the open app', async () => {
    const { widget } = await openAppWith('PlansWidget');
    await act(() => widget.tap('Plants'));
    expect(checkbox('Plants')).toBeChecked();
  });

  it('is kept along with one just ticked in the app', async () => {
    const { phone, widget } = await openAppWith('PlansWidget');
    await tap('Books', 'checkbox');
    await act(() => widget.tap('Plants'));
    await restartApp(phone);
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  });

  it('stays done if it is tapped twice before the widget redraws', async () => {
    const { widget } = await placeWidget('PlansWidget', { todos });
    await Promise.all([widget.tap('Plants'), widget.tap('Plants')]);
    expect(labelsOf(widget)).toContain('Mark not done: Plants');
  });

  it('can be unticked', async () => {
    const { widget } = await placeWidget('PlansWidget', { todos });
    await widget.tap('Plants');
    await widget.tap('Plants');
    expect(labelsOf(widget)).toContain('Mark done: Plants');
  });

  it('is done for the day that was drawn, though midnight has passed', async () => {
    const repeat = aRepeat({ type: 'weekdays', weekdays: [1, 2] });
    const { widget } = await placeWidget('PlansWidget', { todos: [{ ...todos[0], repeat }] });
    jest.setSystemTime(new Date('2027-01-05T00:10'));
    await widget.tap('Plants');
    expect(labelsOf(widget)).toContain('Mark done: Plants');
  });

  it('is shown as not saved when the disk is full', async () => {
    const { phone, widget } = await placeWidget('PlansWidget', { todos });
    phone.storage.writesLeft = 0;
    await widget.tap('Plants');
    expect(widget.texts()).toContain('Not saved. Free some space.');
  });
});

describe('redrawing', () => {
  it('happens once for a burst of changes', async () => {
    const { widget } = await openAppWith('PlansWidget');
    await tap('Plants', 'checkbox');
    await tap('Books', 'checkbox');
    await passTime(5000);
    expect(widget.drawCount).toBe(1);
  });

  it('spares a widget that does not show what changed', async () => {
    const { widget } = await openAppWith('SunWidget');
    await tap('Plants', 'checkbox');
    await passTime(5000);
    expect(widget.drawCount).toBe(0);
  });

  it('does not wait once the app is left', async () => {
    const { phone, widget } = await openAppWith('PlansWidget');
    await tap('Plants', 'checkbox');
    act(() => phone.foreground.set(false));
    expect(labelsOf(widget)).toContain('Mark not done: Plants');
  });

  it('turns to the new day on the system’s timer', async () => {
    const { widget } = await placeWidget('DateWidget');
    jest.setSystemTime(new Date('2027-01-05T00:10'));
    await widget.send('WIDGET_UPDATE');
    expect(widget.texts()).toContain('Tuesday');
  });

  it('brings the painting the weather, with the app closed', async () => {
    const services = { weather: fakeWeather({ now: () => new Date() }, 'rain') };
    const options = { now: '2027-10-27T21:00', settings: { location: SEOUL }, services };
    const { widget } = await placeWidget('PaintingWidget', options);
    expect(widget.tree.props.accessibilityLabel).toContain('autumn, rain, night');
  });

  it('finds nothing to draw on iOS, with the real library', async () => {
    const draw = jest.fn();
    await launchApp({ services: { homeScreen: phoneHomeScreen } });
    await phoneHomeScreen.redraw('DateWidget', draw);
    expect(draw).not.toHaveBeenCalled();
  });
});

describe('when the saved data cannot be read', () => {
  async function tapOnBrokenPhone() {
    const { phone, widget } = await placeWidget('PlansWidget', { todos });
    const saved = new Map(phone.storage.contents);
    wakeUp(phone).storage.failReads = true;
    await widget.tap('Plants');
    return { phone, widget, saved };
  }

  it('the widget says so', async () => {
    const { widget } = await tapOnBrokenPhone();
    expect(widget.texts()).toContain('Your calendar could not be read');
  });

  it('nothing is written', async () => {
    const { phone, saved } = await tapOnBrokenPhone();
    expect(phone.storage.contents).toEqual(saved);
  });

  it('the next task tries again', async () => {
    const { phone, widget } = await tapOnBrokenPhone();
    phone.storage.failReads = false;
    await widget.send('WIDGET_UPDATE');
    expect(widget.texts()).toContain('Plants');
  });
});

describe('the timetable chosen for a widget', () => {
  async function chooseClubs() {
    const placed = await placeWidget('TimetableWidget', {
      timetables: [aTimetable(), aTimetable({ id: 'clubs', name: 'Clubs', order: 1 })],
      slots: [aSlot(), aSlot({ id: 'chess', timetableId: 'clubs', subject: 'Chess' })],
    });
    await placed.widget.tap('School');
    return placed;
  }

  it('is remembered', async () => {
    const { phone, widget } = await chooseClubs();
    wakeUp(phone);
    await widget.send('WIDGET_UPDATE');
    expect(widget.texts()).toContain('Chess');
  });

  it('belongs to that widget alone', async () => {
    const { phone } = await chooseClubs();
    expect((await phone.homeScreen.place('TimetableWidget')).texts()).toContain('Maths');
  });

  it('is forgotten when the widget is removed', async () => {
    const { phone, widget } = await chooseClubs();
    await widget.send('WIDGET_DELETED');
    expect((await phone.storage.keys()).join()).not.toContain('widgetChoices');
  });
});
