import { FlexWidget, TextWidget } from 'react-native-android-widget';

import {
  buildEvent,
  buildInstantRange,
  buildRecords,
  buildTime,
} from '../../../../../core/test/builders';
import { buildWidgetSnapshot } from '../buildWidgetSnapshot';
import { createWidgetTaskHandler } from './createWidgetTaskHandler';

const SNAPSHOT = buildWidgetSnapshot(
  buildRecords({
    event: [
      buildEvent({ title: 'Review' }),
      buildEvent({ title: 'Lunch', ...buildInstantRange('13:00-14:00', '2027-05-12') }),
    ],
  }),
  { now: buildTime('09:00'), isLiveActivityEnabled: true },
);

/** Expands components by calling them, as the library does, and lists the resulting primitives. */
function listPrimitives({ type, props }) {
  if (type !== FlexWidget && type !== TextWidget) return listPrimitives(type(props));
  return [props, ...[props.children].flat().filter(Boolean).flatMap(listPrimitives)];
}

async function drawWidget({
  snapshot = SNAPSHOT,
  now = buildTime('10:30'),
  width = 320,
  height = 170,
} = {}) {
  const renderWidget = jest.fn();
  const handleTask = createWidgetTaskHandler(async () => snapshot, { now: () => now });
  await handleTask({ widgetAction: 'WIDGET_UPDATE', widgetInfo: { width, height }, renderWidget });
  const [representation] = renderWidget.mock.lastCall;
  const light = listPrimitives(representation.light);
  const texts = light.flatMap(({ text }) => text ?? []);
  return { light, dark: listPrimitives(representation.dark), texts };
}

test.each([
  [320, 170, ['Now', 'Review', 'Until 11:00', 'Tomorrow', 'Lunch', '13:00–14:00']],
  [160, 170, ['Now', 'Review', 'Until 11:00', 'Tomorrow', '13:00 Lunch']],
  [110, 110, ['Now', 'Review', 'Until 11:00']],
])('shows what fits in %i by %i dp', async (width, height, expected) => {
  expect((await drawWidget({ width, height })).texts).toEqual(expected);
});

test.each([
  ['Free until 10:00', { now: buildTime('08:00') }],
  ['You’re free', { now: buildTime('11:00') }],
  ['Done for today', { now: buildTime('17:00') }],
  ['Time to catch up', { now: buildTime('00:00', '2027-05-13') }],
  ['Time to catch up', { snapshot: { version: 0 } }],
  ['See your day here', { snapshot: null }],
])('draws "%s" from the stored snapshot alone (case %#)', async (title, options) => {
  expect((await drawWidget(options)).texts[1]).toBe(title);
});

test('opens the day of the tapped item', async () => {
  const { light } = await drawWidget();
  expect(light.filter(({ clickAction }) => clickAction === 'OPEN_URI')).toMatchObject([
    { clickActionData: { uri: 'daylark://calendar?date=2027-05-11' } },
    { clickActionData: { uri: 'daylark://calendar?date=2027-05-12' } },
  ]);
});

test('has a light and a dark variant', async () => {
  const { light, dark } = await drawWidget();
  expect([light[0].style.backgroundColor, dark[0].style.backgroundColor]).toEqual([
    '#FFFFFF',
    '#303334',
  ]);
});
