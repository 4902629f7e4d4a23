.field {
  position: relative;
  margin: 20px 0 16px;
}

.field label {
  position: absolute;
  top: -0.6rem;
  left: 12px;
  padding: 0 4px;
  background: var(--card);
  color: var(--supporting-text);
  font-size: 0.75rem;
  font-weight: 700;
}

.field p {
  margin: 4px 16px 0;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}

input,
button {
  width: 100%;
  min-height: 56px;
  padding: 0 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
  background: none;
  color: inherit;
  font: inherit;
}

input::placeholder {
  color: var(--supporting-text);
}

input:focus {
  border: 2px solid var(--brand-stroke);
  outline: none;
}

input[aria-invalid] {
  border: 2px solid var(--danger);
}

.field:has([aria-invalid]) label {
  color: var(--danger);
}

form + form {
  margin-top: 12px;
}

button {
  border-color: var(--text);
  font-weight: 700;
  cursor: pointer;
}

button:active {
  transform: scale(0.98);
}

button.filled {
  border: 0;
  background: var(--brand);
  color: var(--brand-label);
}

button.destructive {
  border: 0;
  background: var(--danger-fill);
  color: #ffffff;
}
