import { getElement } from './dom.ts';
import { type ApiFailure, createGuestApi, getFailureText } from './guestApi.ts';
import { type GuestDetails, mountGuestForm } from './guestForm.ts';
import type { Slot } from './guestTime.ts';
import { createSlotPicker } from './slotPicker.ts';
import { mountTimeSettings } from './timeSettings.ts';

const VIEWS = ['loading', 'empty', 'error', 'picker', 'form'] as const;

const { dataset } = getElement('booking');
const now = Number(dataset.now);
const slotTakenBanner = getElement('slot-taken');
const api = createGuestApi(dataset.slug ?? '');
const getFormat = mountTimeSettings(now, renderTimes);
const picker = createSlotPicker({
  now,
  isSingleUse: dataset.singleUse === 'true',
  onPick: pickSlot,
});
const form = mountGuestForm(submitBooking);

let slots: Slot[] = [];
let pickedSlot: Slot | undefined;

function showView(visibleView: (typeof VIEWS)[number]): void {
  for (const view of VIEWS) getElement(`${view}-view`).hidden = view !== visibleView;
}

function renderTimes(): void {
  picker.renderSlots(slots, getFormat());
  if (pickedSlot) form.renderSlot(pickedSlot, getFormat());
}

/** The form is a history entry whose state is its slot's start, so Back returns to the times. */
function showCurrentStep(): void {
  const previousSlot = pickedSlot;
  pickedSlot = slots.find(({ start }) => start === history.state);
  if (pickedSlot) {
    slotTakenBanner.hidden = true;
    form.renderSlot(pickedSlot, getFormat());
    showView('form');
    form.focusNextControl();
  } else {
    showView(slots.length > 0 ? 'picker' : 'empty');
    if (previousSlot) picker.focusSlot(previousSlot);
  }
}

function pickSlot({ start }: Slot): void {
  history.pushState(start, '');
  showCurrentStep();
}

/** The server renders the page of a link that has been closed or deleted. */
function isLinkUnavailable({ code }: ApiFailure): boolean {
  return code === 'link_inactive' || code === 'not_found';
}

async function loadSlots(): Promise<void> {
  showView('loading');
  const result = await api.fetchSlots();
  if ('slots' in result) {
    slots = result.slots;
    renderTimes();
    showCurrentStep();
  } else if (isLinkUnavailable(result.error)) {
    location.reload();
  } else {
    showView('error');
    getElement('load-error').textContent = getFailureText(result.error);
  }
}

async function submitBooking(details: GuestDetails): Promise<ApiFailure | undefined> {
  const result = await api.createBooking({
    start: pickedSlot?.start ?? '',
    end: pickedSlot?.end,
    ...details,
    ...getFormat(),
  });
  if ('confirmationPath' in result) return void location.replace(result.confirmationPath);
  if (isLinkUnavailable(result.error)) return void location.reload();
  if (result.error.field === 'end') {
    // The same start is still free, so the form returns with its new end.
    getElement('duration').hidden = true;
    await loadSlots();
  } else if (result.error.code === 'slot_taken') {
    history.replaceState(null, '');
    slotTakenBanner.hidden = false;
    slotTakenBanner.focus();
    await loadSlots();
  }
  return result.error;
}

addEventListener('popstate', showCurrentStep);
// A page restored from the back-forward cache has stale slots and a form that is still submitting.
addEventListener('pageshow', ({ persisted }) => persisted && location.reload());
getElement('change').addEventListener('click', () => history.back());
for (const id of ['refresh', 'retry']) {
  getElement(id).addEventListener('click', () => void loadSlots());
}
void loadSlots();
