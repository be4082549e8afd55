import type { TimeFormatOptions } from '@daylark/core';

import { getElement } from './dom.ts';
import { type ApiFailure, getFailureText } from './guestApi.ts';
import { createTimeConverter, formatLongDate, type Slot } from './guestTime.ts';

export type GuestDetails = { guestName: string; guestEmail: string };

export type GuestForm = {
  renderSlot: (slot: Slot, format: TimeFormatOptions) => void;
  focusNextControl: () => void;
};

/** Resolves to the failure, or to undefined when the page is navigating away. */
type SubmitHandler = (details: GuestDetails) => Promise<ApiFailure | undefined>;

const FIELD_ERRORS: Record<string, string> = {
  guestName: 'Enter your name.',
  guestEmail: 'Enter a valid e-mail address, like name@example.com.',
};

const LENGTH_CHANGED_TEXT =
  'The length of this booking has changed. Check the new time above, and confirm if it still suits you.';

function setFieldValidity(input: HTMLInputElement, isValid: boolean): void {
  input.setAttribute('aria-invalid', String(!isValid));
  getElement(`${input.id}-error`).textContent = isValid ? '' : (FIELD_ERRORS[input.id] ?? '');
}

export function mountGuestForm(onSubmit: SubmitHandler): GuestForm {
  const nameInput = getElement<HTMLInputElement>('guestName');
  const emailInput = getElement<HTMLInputElement>('guestEmail');
  const inputs = [nameInput, emailInput];
  const submitButton = getElement('submit');
  const submitLabel = submitButton.textContent;
  const formError = getElement('form-error');
  let isSubmitting = false;

  function setSubmitting(value: boolean): void {
    isSubmitting = value;
    submitButton.setAttribute('aria-disabled', String(value));
    submitButton.textContent = value ? 'Booking…' : submitLabel;
  }

  function showInvalidInputs(invalidInputs: HTMLInputElement[]): void {
    for (const input of inputs) setFieldValidity(input, !invalidInputs.includes(input));
    invalidInputs[0]?.focus();
  }

  async function submitForm(): Promise<void> {
    formError.textContent = '';
    const invalidInputs = inputs.filter(({ value, validity }) => !value.trim() || !validity.valid);
    showInvalidInputs(invalidInputs);
    if (invalidInputs.length > 0) return;

    setSubmitting(true);
    const failure = await onSubmit({ guestName: nameInput.value, guestEmail: emailInput.value });
    if (!failure) return;
    setSubmitting(false);
    const rejectedInputs = inputs.filter(({ id }) => id === failure.field);
    if (rejectedInputs.length > 0) showInvalidInputs(rejectedInputs);
    else if (failure.field === 'end') formError.textContent = LENGTH_CHANGED_TEXT;
    else if (failure.code !== 'slot_taken') formError.textContent = getFailureText(failure);
  }

  getElement('form-view').addEventListener('submit', (event) => {
    event.preventDefault();
    if (!isSubmitting) void submitForm();
  });
  for (const input of inputs) input.addEventListener('input', () => setFieldValidity(input, true));

  return {
    renderSlot(slot, format) {
      const toLocalTime = createTimeConverter(format);
      const { date, label, offset } = toLocalTime(slot.start);
      getElement('selected-date').textContent = formatLongDate(date);
      getElement('selected-time').textContent =
        `${label}–${toLocalTime(slot.end).label} (${offset})`;
      formError.textContent = '';
    },
    focusNextControl() {
      (inputs.find(({ value }) => !value) ?? submitButton).focus();
    },
  };
}
