button,
input,
textarea,
select {
  min-height: 44px;
  border-radius: 12px;
  color: inherit;
  font: inherit;
}

button {
  padding: 0 16px;
  border: 1px solid var(--muted);
  background: none;
  font-size: 14px;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}

button:active {
  opacity: 0.75;
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

button.primary {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-accent);
}

button.danger {
  border-color: var(--danger);
  color: var(--danger);
}

button.plain {
  padding: 0 12px;
  border: 0;
  color: var(--link);
}

button.chip {
  border-radius: 22px;
}

button.chip[aria-pressed='true'] {
  border-color: transparent;
  background: var(--primary);
  color: var(--on-accent);
}

.field {
  display: flex;
  flex-direction: column;
  gap: 4px;
}

.field label {
  font-size: 14px;
  font-weight: 500;
}

.field input,
.field textarea,
.field select {
  width: 100%;
  padding: 0 12px;
  border: 1px solid var(--border);
  background: var(--field);
}

/* The field colour is lost against the page's. */
.field:not(.card *) :is(input, select) {
  background: var(--card);
}

.field textarea {
  padding: 12px;
  resize: vertical;
}

.field [aria-invalid='true'] {
  border-color: var(--danger);
}

input[type='checkbox'] {
  width: 20px;
  accent-color: var(--primary);
}

.tag {
  padding: 0 8px;
  border: 1px solid;
  border-radius: 4px;
  color: var(--link);
  font-size: 12px;
  font-weight: 600;
  white-space: nowrap;
}

.tag.good {
  color: var(--primary);
}

.tag.waiting {
  color: var(--warning);
}

.tag.bad {
  color: var(--danger);
}

dialog {
  width: min(100% - 32px, 560px);
  max-width: none;
  margin: auto;
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
  color: inherit;
}

dialog::backdrop {
  background: var(--backdrop);
}

.buttons {
  display: grid;
  grid-auto-columns: 1fr;
  grid-auto-flow: column;
  gap: 12px;
  margin-top: 8px;
}
