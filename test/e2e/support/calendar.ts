import type { Locator, Page } from '@playwright/test';

import { getButton } from './buttons.ts';
import type { TestAccount } from './index.ts';

export type Point = { x: number; y: number };

const LONG_PRESS_MS = 700;
const MOVE_STEP_COUNT = 8;

export function getColumn(page: Page, name: string) {
  return page.getByRole('group', { name });
}

/** The date picker's button, which names the visible dates. */
export function getPeriodButton(page: Page) {
  return getButton(page, /^Pick a date/);
}

export function selectView(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true }).click();
}

export function seedEvents(...events: [title: string, start: string, end: string][]) {
  return (account: TestAccount) =>
    Promise.all(events.map(([title, start, end]) => account.createEvent({ title, start, end })));
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box.`);
  return box;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const { x, y, width, height } = await getBox(locator);
  return { x: x + width / 2, y: y + height / 2 };
}

export async function getHourLineY(page: Page, time: string) {
  return (await getCenter(page.getByText(time, { exact: true }).filter({ visible: true }))).y;
}

/** Long-presses with the mouse and moves to `end`, leaving the button down. */
export async function startMouseDrag(page: Page, start: Point, end: Point) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
}

export async function dragWithMouse(page: Page, start: Point, end = start) {
  await startMouseDrag(page, start, end);
  await page.mouse.up();
}

async function moveTouch(page: Page, start: Point, end: Point, delayMs: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  if (delayMs > 0) await page.waitForTimeout(delayMs);
  for (let index = 1; index <= MOVE_STEP_COUNT; index += 1) {
    const x = start.x + ((end.x - start.x) * index) / MOVE_STEP_COUNT;
    const y = start.y + ((end.y - start.y) * index) / MOVE_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

export function dragWithTouch(page: Page, start: Point, end: Point) {
  return moveTouch(page, start, end, LONG_PRESS_MS);
}

export function swipePage(page: Page, direction: 'next' | 'previous', y = 500) {
  const [startX, endX] = direction === 'next' ? [340, 100] : [100, 340];
  return moveTouch(page, { x: startX, y }, { x: endX, y }, 0);
}
