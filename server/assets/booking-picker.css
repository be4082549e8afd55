/* The zone, day and time controls of a booking link's page. */
.time-settings {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  font-size: 0.9375rem;
}

.zone {
  position: relative;
  flex: 1 1 10rem;
}

.zone select {
  width: 100%;
  min-height: 44px;
  padding: 0 30px 0 38px;
  border-radius: 22px;
  background: var(--surface);
  text-overflow: ellipsis;
  appearance: none;
  cursor: pointer;
}

.zone .icon {
  position: absolute;
  top: calc(50% - 10px);
  right: 10px;
  pointer-events: none;
}

.zone .icon:first-child {
  left: 12px;
}

.segments {
  display: flex;
  border-radius: 22px;
  background: var(--surface);
}

/* The native radio covers its label, so the whole cell is the target and arrow keys work. */
.segments label,
.day {
  position: relative;
  display: grid;
  padding: 3px;
}

input[type='radio'] {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.segments span {
  display: grid;
  place-content: center;
  min-width: 2.625rem;
  min-height: 38px;
  border-radius: 19px;
}

.picker,
.times {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  align-content: start;
}

.section-header {
  display: flex;
  gap: 8px;
  align-items: center;
  min-height: 44px;
}

.section-header h2 {
  flex: 1;
}

.icon-button {
  display: grid;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 12px;
  background: var(--surface);
  cursor: pointer;
}

.icon-button[aria-disabled='true'] {
  opacity: 0.4;
  cursor: default;
}

.week {
  display: grid;
  grid-template-columns: repeat(7, minmax(0, 1fr));
  margin: 4px -3px 0;
  text-align: center;
  white-space: nowrap;
}

.day span {
  display: grid;
  place-content: center;
  min-height: 44px;
  border-radius: 12px;
  color: var(--text-muted);
  line-height: 1.1;
}

.day small,
.slot small {
  display: block;
  font-size: 0.6875rem;
  font-weight: 400;
}

label.day span {
  background: var(--primary-tint);
  color: var(--primary-text);
  font-weight: 600;
}

input[type='radio']:checked + span {
  background: var(--primary);
  color: #ffffff;
  font-weight: 600;
  forced-color-adjust: none;
}

input[type='radio']:focus-visible + span {
  outline: 3px solid var(--primary-text);
  outline-offset: 2px;
}

input[type='radio']:active + span,
.icon-button:active {
  filter: brightness(0.9);
}

.times h3 {
  margin-bottom: 6px;
  font-weight: 400;
}

.slots + h3 {
  margin-top: 14px;
}

.slots {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(4.75rem, 1fr));
  gap: 8px;
}

#calendar[hidden] + .times .slots {
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
}

.slot {
  min-height: 46px;
  padding: 4px 0;
  border: 1px solid var(--divider);
  border-radius: 12px;
  outline-offset: 1px;
  background: none;
  font-size: 1rem;
  font-weight: 600;
  cursor: pointer;
}

@media (hover: hover) {
  .slot:hover {
    border-color: var(--primary-text);
    background: var(--primary-tint);
  }

  label.day:hover span {
    box-shadow: inset 0 0 0 1px var(--primary-text);
  }
}

.slot:active {
  border-color: var(--primary);
  background: var(--primary);
  color: #ffffff;
}

/* Seven 44-point targets need 308 of a 320-point screen. */
@media (max-width: 340px) {
  .week {
    margin-inline: -10px;
  }
}

@media (min-width: 60rem) {
  .picker {
    grid-auto-columns: minmax(0, 1fr);
    grid-auto-flow: column;
    gap: 32px;
  }

  /* The padding keeps focus rings inside the scrolling area. */
  .times {
    max-height: 30.75rem;
    margin: 0 -6px;
    padding: 0 6px 6px;
    overflow-y: auto;
    scrollbar-width: thin;
  }
}
