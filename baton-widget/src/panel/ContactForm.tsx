import type { VNode } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { Contact } from '../store/state';
import type { Store } from '../store/store';
import { validateEmail, validateName } from './validation';

interface Props {
  values: Contact;
  store: Store;
  onClose: () => void;
}

export function ContactForm({ values, store, onClose }: Props): VNode {
  const [isSubmitted, setIsSubmitted] = useState(false);
  const formRef = useRef<HTMLFormElement>(null);
  const contact = { name: values.name.trim(), email: values.email.trim() };
  const errors = { name: validateName(contact.name), email: validateEmail(contact.email) };

  useLayoutEffect(() => formRef.current?.querySelector('input')?.focus(), []);

  function handleSubmit(event: Event): void {
    event.preventDefault();
    setIsSubmitted(true);
    if (errors.name || errors.email) return;
    if (contact.name || contact.email) store.persist({ contact });
    onClose();
  }

  function renderField(field: keyof Contact, label: string): VNode {
    const error = isSubmitted && errors[field];
    return (
      <div>
        <label>
          {label}
          <input
            dir="auto"
            autocomplete={field}
            inputMode={field === 'email' ? 'email' : 'text'}
            value={values[field]}
            aria-invalid={Boolean(error)}
            aria-describedby={`${field}-error`}
            onInput={(event) =>
              store.update({ contactDraft: { ...values, [field]: event.currentTarget.value } })
            }
          />
        </label>
        <p id={`${field}-error`} class="error" role="alert">
          {error}
        </p>
      </div>
    );
  }

  return (
    <form ref={formRef} class="contact" onSubmit={handleSubmit}>
      <p>Optional, so the team can reach you if you leave.</p>
      {renderField('name', 'Name')}
      {renderField('email', 'Email')}
      <div class="actions">
        <button type="button" class="chip" onClick={onClose}>
          Cancel
        </button>
        <button class="chip primary">Save</button>
      </div>
    </form>
  );
}
